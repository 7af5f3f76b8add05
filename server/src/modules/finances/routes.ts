import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarMonth } from '../../common/calendar.ts';
import { getFinances, getYearlyFinances } from './queries.ts';
import {
  financesQuerySchema,
  financesSchema,
  yearlyFinancesQuerySchema,
  yearlyFinancesSchema,
} from './schemas.ts';

export const financeRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/finances',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getFinances',
        tags: ['finances'],
        querystring: financesQuerySchema,
        response: { 200: financesSchema },
      },
    },
    ({ query }) =>
      getFinances(database, query.buildingId, query.month ?? getCalendarMonth(clock.getNow())),
  );

  app.get(
    '/finances/yearly',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getYearlyFinances',
        tags: ['finances'],
        querystring: yearlyFinancesQuerySchema,
        response: { 200: yearlyFinancesSchema },
      },
    },
    ({ query }) => getYearlyFinances(database, query, getCalendarMonth(clock.getNow())),
  );
};
