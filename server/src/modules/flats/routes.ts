import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  buildingQuerySchema,
  createdRecordSchema,
  createListSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { addFlats } from './add-flats.ts';
import { getFlatDetail } from './get-flat-detail.ts';
import { listFlats } from './queries.ts';
import { removeFlat } from './remove-flats.ts';
import { restoreFlat } from './restore-flat.ts';
import {
  flatChangesSchema,
  flatDetailSchema,
  flatSchema,
  newFlatsSchema,
  removalResultSchema,
} from './schemas.ts';
import { updateFlat } from './update-flat.ts';

const tags = ['flats'];

export const flatRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/flats',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listFlats',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(flatSchema) },
      },
    },
    async request => ({ items: await listFlats(database, request.query.buildingId) }),
  );

  app.get(
    '/flats/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getFlat',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: flatDetailSchema },
      },
    },
    ({ query, params }) =>
      getFlatDetail(database, { ...query, flatId: params.id, now: clock.getNow() }),
  );

  app.post(
    '/flats',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'addFlats',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newFlatsSchema,
        response: { 201: createListSchema(createdRecordSchema) },
      },
    },
    async (request, reply) => {
      const flatIds = await runBuildingWrite(request, context => addFlats(context, request.body));
      return reply.code(201).send({ items: flatIds.map(id => ({ id })) });
    },
  );

  app.patch(
    '/flats/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateFlat',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        body: flatChangesSchema,
        response: { 200: flatSchema },
      },
    },
    request =>
      runBuildingWrite(request, context => updateFlat(context, request.params.id, request.body)),
  );

  app.delete(
    '/flats/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'removeFlat',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: removalResultSchema },
      },
    },
    request => runBuildingWrite(request, context => removeFlat(context, request.params.id)),
  );

  app.post(
    '/flats/:id/restore',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'restoreFlat',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: flatSchema },
      },
    },
    request => runBuildingWrite(request, context => restoreFlat(context, request.params.id)),
  );
};
