import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarDate } from '../../common/calendar.ts';
import { buildingQuerySchema, createListSchema } from '../../common/schemas.ts';
import { listUnpaidFlats } from './queries.ts';
import { unpaidFlatSchema } from './schemas.ts';

export const overdueRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/overdue',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listOverdueFlats',
        tags: ['dues'],
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(unpaidFlatSchema) },
      },
    },
    async ({ query }) => {
      const today = getCalendarDate(clock.getNow());
      const unpaidFlats = await listUnpaidFlats(database, query.buildingId, today);
      return { items: unpaidFlats.filter(flat => flat.overdueAmount > 0) };
    },
  );
};
