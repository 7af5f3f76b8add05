import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { buildingQuerySchema, noContentSchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { BUILDING_ROLES } from './access.ts';
import { leaveBuilding, removeFlatResident, removeMember } from './remove-member.ts';
import { flatResidentParamsSchema, userParamsSchema } from './schemas.ts';

const schema = {
  tags: ['members'],
  querystring: buildingQuerySchema,
  response: { 204: noContentSchema },
};

export const memberRemovalRoutes: FastifyPluginCallbackZod = app => {
  app.delete(
    '/members/:userId',
    {
      config: { access: ['admin'] },
      schema: { ...schema, operationId: 'removeMember', params: userParamsSchema },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => removeMember(context, request.params.userId));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/flats/:id/residents/:userId',
    {
      config: { access: ['admin', 'resident'] },
      schema: { ...schema, operationId: 'removeFlatResident', params: flatResidentParamsSchema },
    },
    async (request, reply) => {
      const { id: flatId, userId } = request.params;
      await runBuildingWrite(request, context => removeFlatResident(context, { flatId, userId }));
      return reply.code(204).send();
    },
  );

  app.post(
    '/leave',
    { config: { access: BUILDING_ROLES }, schema: { ...schema, operationId: 'leaveBuilding' } },
    async (request, reply) => {
      await runBuildingWrite(request, leaveBuilding);
      return reply.code(204).send();
    },
  );
};
