import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  noContentSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { correctReading } from './correct-reading.ts';
import { saveReadings } from './save-readings.ts';
import { bulkReadingsSchema, readingCorrectionSchema, readingResultSchema } from './schemas.ts';

const tags = ['readings'];

export const readingRoutes: FastifyPluginCallbackZod = app => {
  app.post(
    '/readings/bulk',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'saveReadings',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: bulkReadingsSchema,
        response: { 200: z.object({ results: z.array(readingResultSchema) }) },
      },
    },
    async request => {
      const { month, items } = request.body;
      const readings = items.map(item => ({ ...item, month }));
      return {
        results: await runBuildingWrite(request, context => saveReadings(context, readings)),
      };
    },
  );

  app.patch(
    '/readings',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'correctReading',
        tags,
        querystring: buildingQuerySchema,
        body: readingCorrectionSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => correctReading(context, request.body));
      return reply.code(204).send();
    },
  );
};
