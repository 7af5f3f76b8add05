import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, idempotencyHeadersSchema } from '../../common/schemas.ts';
import { readSnapshot } from '../../database/snapshot.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { findIdempotentResult } from '../../plugins/idempotency.ts';
import { assertIsAdmin } from '../members/access.ts';
import { getPdfRenderer } from '../reports/renderer.ts';
import { completeHandover } from './complete-handover.ts';
import { loadHandoverBooks, summarizeBooks } from './load-books.ts';
import { listHandovers } from './queries.ts';
import {
  createdHandoverSchema,
  handoverSchema,
  handoversQuerySchema,
  handoverSummarySchema,
  newHandoverSchema,
  type CreatedHandover,
} from './schemas.ts';
import { storeHandoverReport } from './store-report.ts';

const tags = ['handovers'];

export const handoverRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;
  const reportDependencies = { ...app.dependencies, renderPdf: getPdfRenderer(app) };

  app.get(
    '/handovers',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listHandovers',
        tags,
        querystring: handoversQuerySchema,
        response: { 200: createPageSchema(handoverSchema) },
      },
    },
    ({ member, query }) => listHandovers(database, member, query),
  );

  app.get(
    '/handover/summary',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getHandoverSummary',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: handoverSummarySchema },
      },
    },
    async ({ query }) => {
      const books = await readSnapshot(database, snapshot =>
        loadHandoverBooks(snapshot, query.buildingId, clock.getNow()),
      );
      return summarizeBooks(books);
    },
  );

  app.post(
    '/handover',
    {
      // A former admin repeats the request as a resident when its response was lost.
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'createHandover',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newHandoverSchema,
        response: { 201: createdHandoverSchema },
      },
    },
    async (request, reply) => {
      reply.code(201);
      try {
        assertIsAdmin(request.member);
        const report = await storeHandoverReport(reportDependencies, request.member, request.body);
        return await runBuildingWrite(request, context => completeHandover(context, report));
      } catch (error) {
        // The first request can commit at any step of its repeat, and then fails that step.
        const firstResult = await findIdempotentResult<CreatedHandover>(request);
        if (!firstResult) {
          throw error;
        }
        return firstResult;
      }
    },
  );
};
