import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { buildingQuerySchema, noContentSchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { grantAdminRole, revokeAdminRole } from './admin-role.ts';
import { userParamsSchema } from './schemas.ts';

const schema = {
  tags: ['members'],
  params: userParamsSchema,
  querystring: buildingQuerySchema,
  response: { 204: noContentSchema },
};

export const adminRoleRoutes: FastifyPluginCallbackZod = app => {
  app.put(
    '/admins/:userId',
    { config: { access: ['admin'] }, schema: { ...schema, operationId: 'grantAdminRole' } },
    async (request, reply) => {
      await runBuildingWrite(request, context => grantAdminRole(context, request.params.userId));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/admins/:userId',
    { config: { access: ['admin'] }, schema: { ...schema, operationId: 'revokeAdminRole' } },
    async (request, reply) => {
      await runBuildingWrite(request, context => revokeAdminRole(context, request.params.userId));
      return reply.code(204).send();
    },
  );
};
