import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { postWaterBill } from './post-water-bill.ts';
import { reverseWaterBill } from './reverse-water-bill.ts';
import {
  newWaterBillSchema,
  waterBillDetailSchema,
  waterBillSchema,
  waterSettingsSchema,
} from './schemas.ts';
import { updateWaterSettings } from './water-settings.ts';

const tags = ['water'];

export const waterWriteRoutes: FastifyPluginCallbackZod = app => {
  app.post(
    '/water/post',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'postWaterBill',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newWaterBillSchema,
        response: { 201: waterBillDetailSchema },
      },
    },
    async (request, reply) => {
      const bill = await runBuildingWrite(request, context => postWaterBill(context, request.body));
      return reply.code(201).send(bill);
    },
  );

  app.post(
    '/water/bills/:id/reverse',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'reverseWaterBill',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        response: { 200: waterBillSchema },
      },
    },
    request => runBuildingWrite(request, context => reverseWaterBill(context, request.params.id)),
  );

  app.put(
    '/water/settings',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateWaterSettings',
        tags,
        querystring: buildingQuerySchema,
        body: waterSettingsSchema,
        response: { 200: waterSettingsSchema },
      },
    },
    request => runBuildingWrite(request, context => updateWaterSettings(context, request.body)),
  );
};
