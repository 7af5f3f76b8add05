import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { collectPayments } from './collect-payments.ts';
import { deletePayment } from './delete-payment.ts';
import { recordPayment } from './record-payment.ts';
import {
  bulkPaymentResultSchema,
  bulkPaymentSchema,
  newPaymentSchema,
  paymentChangesSchema,
  paymentDeletionSchema,
  paymentSchema,
} from './schemas.ts';
import { updatePayment } from './update-payment.ts';

const tags = ['payments'];

export const paymentWriteRoutes: FastifyPluginCallbackZod = app => {
  app.post(
    '/payments',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'recordPayment',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newPaymentSchema,
        response: { 201: paymentSchema },
      },
    },
    async (request, reply) => {
      const payment = await runBuildingWrite(request, context =>
        recordPayment(context, request.body),
      );
      return reply.code(201).send(payment);
    },
  );

  app.post(
    '/payments/bulk',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'collectPayments',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: bulkPaymentSchema,
        response: { 200: z.object({ results: z.array(bulkPaymentResultSchema) }) },
      },
    },
    async request => ({
      results: await runBuildingWrite(request, context => collectPayments(context, request.body)),
    }),
  );

  app.patch(
    '/payments/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updatePayment',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: paymentChangesSchema,
        response: { 200: paymentSchema },
      },
    },
    request =>
      runBuildingWrite(request, context => updatePayment(context, request.params.id, request.body)),
  );

  app.delete(
    '/payments/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'deletePayment',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: paymentDeletionSchema,
        response: { 200: paymentSchema },
      },
    },
    request =>
      runBuildingWrite(request, context => deletePayment(context, request.params.id, request.body)),
  );
};
