import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { buildingQuerySchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { getBuilding } from '../buildings/queries.ts';
import { settingsChangesSchema, settingsSchema } from './schemas.ts';
import { updateSettings } from './update-settings.ts';

const tags = ['settings'];

export const settingsRoutes: FastifyPluginCallbackZod = app => {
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
    request => getBuilding(app.dependencies.database, request.query.buildingId),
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
