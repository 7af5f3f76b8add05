import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createListSchema, idempotencyHeadersSchema } from '../../common/schemas.ts';
import { runIdempotentWrite } from '../../plugins/idempotency.ts';
import { createBuilding } from './create-building.ts';
import { listUserBuildings } from './queries.ts';
import { buildingSchema, newBuildingSchema } from './schemas.ts';

const tags = ['buildings'];

export const buildingRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/buildings',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'listBuildings',
        tags,
        response: { 200: createListSchema(buildingSchema) },
      },
    },
    async request => ({ items: await listUserBuildings(database, request.user.id) }),
  );

  app.post(
    '/buildings',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'createBuilding',
        tags,
        headers: idempotencyHeadersSchema,
        body: newBuildingSchema,
        response: { 201: buildingSchema },
      },
    },
    async (request, reply) => {
      const building = await database.transaction(transaction => {
        const context = { transaction, actorId: request.user.id, now: clock.getNow() };
        return runIdempotentWrite(request, transaction, () =>
          createBuilding(context, request.body),
        );
      });
      return reply.code(201).send(building);
    },
  );
};
