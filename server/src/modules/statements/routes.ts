import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import { idParamsSchema } from '../../common/schemas.ts';
import { getFlat } from '../flats/queries.ts';
import { getFlatHistoryStart } from '../members/access.ts';
import { listStatementEntries } from './queries.ts';
import { statementEntrySchema, statementQuerySchema } from './schemas.ts';

export const flatStatementRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/flats/:id/statement',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listStatementEntries',
        tags: ['dues'],
        params: idParamsSchema,
        querystring: statementQuerySchema,
        response: { 200: createPageSchema(statementEntrySchema) },
      },
    },
    async ({ member, params, query }) => {
      const historyStart = getFlatHistoryStart(member, params.id);
      const flat = await getFlat(database, query.buildingId, params.id);
      return listStatementEntries(database, { ...query, flatId: flat.id, historyStart });
    },
  );
};
