import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarMonth } from '../../common/calendar.ts';
import { buildingQuerySchema, idempotencyHeadersSchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { registerUploads, UPLOAD_SCHEMA } from '../../plugins/upload.ts';
import { importFlats } from './flat-list/import-flats.ts';
import { listStoredFlats } from './flat-list/queries.ts';
import {
  checkedRowsSchema,
  columnChoicesSchema,
  flatImportResultSchema,
  flatImportSchema,
  flatListPreviewSchema,
  pastedFlatListSchema,
  sourceRowsSchema,
} from './flat-list/schemas.ts';
import { createImportWorkers } from './import-workers.ts';
import { enforcePreviewLimit } from './preview-rate-limit.ts';

const tags = ['imports'];

/** The routes that take no `buildingId` serve Create building too. */
export const flatListRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;
  const workers = createImportWorkers();
  app.addHook('onClose', workers.close);
  registerUploads(app);

  app.post(
    '/imports/flats/preview',
    {
      config: { access: 'user' },
      onRequest: enforcePreviewLimit,
      schema: {
        operationId: 'previewFlatFile',
        tags,
        querystring: columnChoicesSchema,
        ...UPLOAD_SCHEMA,
        response: { 200: flatListPreviewSchema },
      },
    },
    ({ body, query }) => workers.runTask('readFlatList', { bytes: body.file, choices: query }),
  );

  app.post(
    '/imports/flats/preview-text',
    {
      config: { access: 'user' },
      onRequest: enforcePreviewLimit,
      schema: {
        operationId: 'previewFlatText',
        tags,
        querystring: columnChoicesSchema,
        body: pastedFlatListSchema,
        response: { 200: flatListPreviewSchema },
      },
    },
    ({ body, query }) =>
      workers.runTask('readFlatList', { bytes: Buffer.from(body.text), choices: query }),
  );

  app.post(
    '/imports/flats/validate',
    {
      config: { access: 'user' },
      onRequest: enforcePreviewLimit,
      schema: {
        operationId: 'validateFlatRows',
        tags,
        body: sourceRowsSchema,
        response: { 200: checkedRowsSchema },
      },
    },
    async ({ body }) => ({
      rows: await workers.runTask('checkRows', { ...body, storedFlats: [] }),
    }),
  );

  app.post(
    '/imports/flats/compare',
    {
      config: { access: ['admin'] },
      onRequest: enforcePreviewLimit,
      schema: {
        operationId: 'compareFlatRows',
        tags,
        querystring: buildingQuerySchema,
        body: sourceRowsSchema,
        response: { 200: checkedRowsSchema },
      },
    },
    async ({ member, body }) => {
      const currentMonth = getCalendarMonth(clock.getNow());
      const storedFlats = await listStoredFlats(database, member.buildingId, currentMonth);
      return { rows: await workers.runTask('checkRows', { ...body, storedFlats }) };
    },
  );

  app.post(
    '/imports/flats',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'importFlats',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: flatImportSchema,
        response: { 200: flatImportResultSchema },
      },
    },
    async request => {
      // Awaited before the building lock is taken, because the task can queue behind large files.
      const rows = await workers.runTask('parseRows', request.body.rows);
      return runBuildingWrite(request, context =>
        importFlats(context, rows, request.body.startMonth),
      );
    },
  );
};
