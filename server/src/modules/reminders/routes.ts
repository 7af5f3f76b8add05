import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { buildingQuerySchema, idempotencyHeadersSchema } from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { newRemindersSchema, reminderResultSchema } from './schemas.ts';
import { sendRemindersNow } from './send-reminders.ts';

export const reminderRoutes: FastifyPluginCallbackZod = app => {
  app.post(
    '/reminders',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'sendReminders',
        tags: ['reminders'],
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newRemindersSchema,
        response: { 200: z.object({ results: z.array(reminderResultSchema) }) },
      },
    },
    async request => ({
      results: await runBuildingWrite(request, context =>
        sendRemindersNow(context, request.body.flatIds),
      ),
    }),
  );
};
