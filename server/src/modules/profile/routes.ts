import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../common/schemas.ts';
import { deleteAccount } from './delete-account.ts';
import { getUser } from './queries.ts';
import { profileChangesSchema, profileSchema } from './schemas.ts';
import { updateProfile } from './update-profile.ts';

const tags = ['profile'];

export const profileRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/me',
    {
      config: { access: 'user' },
      schema: { operationId: 'getProfile', tags, response: { 200: profileSchema } },
    },
    request => getUser(database, request.user.id),
  );

  app.patch(
    '/me',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'updateProfile',
        tags,
        body: profileChangesSchema,
        response: { 200: profileSchema },
      },
    },
    ({ user, body }) =>
      database.transaction(transaction => updateProfile(transaction, user.id, body)),
  );

  app.delete(
    '/me',
    {
      config: { access: 'user' },
      schema: { operationId: 'deleteAccount', tags, response: { 204: noContentSchema } },
    },
    async ({ user }, reply) => {
      await database.transaction(transaction =>
        deleteAccount(transaction, user.id, clock.getNow()),
      );
      return reply.code(204).send();
    },
  );
};
