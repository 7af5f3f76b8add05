import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getUser } from './queries.ts';
import { profileChangesSchema, profileSchema } from './schemas.ts';
import { updateProfile } from './update-profile.ts';

const tags = ['profile'];

export const profileRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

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
};
