import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarDate, getCalendarMonth } from '../../common/calendar.ts';
import { buildingQuerySchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { previewSchedule } from './due-dates.ts';
import { getSettings } from './queries.ts';
import {
  schedulePreviewSchema,
  scheduleQuerySchema,
  settingsChangesSchema,
  settingsSchema,
} from './schemas.ts';
import { updateSettings } from './update-settings.ts';

const tags = ['settings'];

export const settingsRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/settings',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getSettings',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: settingsSchema },
      },
    },
    ({ query }) => getSettings(database, query.buildingId, getCalendarMonth(clock.getNow())),
  );

  app.get(
    '/settings/schedule-preview',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'previewSchedule',
        tags,
        querystring: scheduleQuerySchema,
        response: { 200: schedulePreviewSchema },
      },
    },
    ({ query }) => previewSchedule(database, query, getCalendarDate(clock.getNow())),
  );

  app.patch(
    '/settings',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateSettings',
        tags,
        querystring: buildingQuerySchema,
        body: settingsChangesSchema,
        response: { 200: settingsSchema },
      },
    },
    request => runBuildingWrite(request, context => updateSettings(context, request.body)),
  );
};
