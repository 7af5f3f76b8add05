import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { buildingQuerySchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { getCaretakerSnapshot } from './get-snapshot.ts';
import { caretakerSnapshotSchema } from './snapshot-schemas.ts';
import { syncItems } from './sync-items.ts';
import { syncRequestSchema, syncResponseSchema } from './sync-schemas.ts';

const tags = ['caretaker'];

export const caretakerRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/caretaker/snapshot',
    {
      config: { access: ['caretaker'] },
      schema: {
        operationId: 'getCaretakerSnapshot',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: caretakerSnapshotSchema },
      },
    },
    ({ member }) => getCaretakerSnapshot(database, member, clock.getNow()),
  );

  app.post(
    '/caretaker/sync',
    {
      config: { access: ['caretaker'] },
      schema: {
        operationId: 'syncCaretakerItems',
        tags,
        querystring: buildingQuerySchema,
        body: syncRequestSchema,
        response: { 200: syncResponseSchema },
      },
    },
    async request => ({
      results: await runBuildingWrite(request, context => syncItems(context, request.body)),
    }),
  );
};
