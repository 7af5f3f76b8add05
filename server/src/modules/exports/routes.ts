import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { binarySchema } from '../../common/schemas.ts';
import { readSnapshot } from '../../database/snapshot.ts';
import { setDownloadHeaders } from '../../plugins/download.ts';
import { yearlyFinancesQuerySchema } from '../finances/schemas.ts';
import { createRenderer } from '../reports/renderer.ts';
import type { Table } from '../reports/tables/table.ts';
import { buildYearTables } from './build-year-tables.ts';

export const exportRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;
  const renderWorkbook = createRenderer<Table[]>(app, new URL('./worker', import.meta.url));

  app.get(
    '/exports/books',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'downloadWorkbook',
        tags: ['reports'],
        querystring: yearlyFinancesQuerySchema,
        response: { 200: binarySchema },
      },
    },
    async ({ query }, reply) => {
      const tables = await readSnapshot(database, snapshot =>
        buildYearTables(snapshot, query, clock.getNow()),
      );
      const bytes = await renderWorkbook(tables);
      setDownloadHeaders(reply, `books-${query.year}`, 'xlsx');
      return bytes;
    },
  );
};
