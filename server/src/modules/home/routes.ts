import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarDate } from '../../common/calendar.ts';
import { buildingQuerySchema } from '../../common/schemas.ts';
import { getAdminHome } from './get-admin-home.ts';
import { getResidentHome } from './get-resident-home.ts';
import { adminHomeSchema, residentHomeSchema } from './schemas.ts';

export const homeRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/home/admin',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getAdminHome',
        tags: ['home'],
        querystring: buildingQuerySchema,
        response: { 200: adminHomeSchema },
      },
    },
    ({ query }) => getAdminHome(database, query.buildingId, getCalendarDate(clock.getNow())),
  );

  app.get(
    '/home/resident',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getResidentHome',
        tags: ['home'],
        querystring: buildingQuerySchema,
        response: { 200: residentHomeSchema },
      },
    },
    ({ member }) => getResidentHome(database, member, clock.getNow()),
  );
};
