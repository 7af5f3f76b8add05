import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { ForbiddenError } from '../../common/errors.ts';
import { createPageSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, idParamsSchema } from '../../common/schemas.ts';
import { getFlat } from '../flats/queries.ts';
import { getFlatHistoryStart } from '../members/access.ts';
import { previewPayment } from './preview-payment.ts';
import { getVisiblePayment, listCoveredDues, listPayments } from './queries.ts';
import {
  paymentDetailSchema,
  paymentPreviewSchema,
  paymentSchema,
  paymentsQuerySchema,
  previewQuerySchema,
} from './schemas.ts';

const tags = ['payments'];

export const paymentReadRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/payments',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listPayments',
        tags,
        querystring: paymentsQuerySchema,
        response: { 200: createPageSchema(paymentSchema) },
      },
    },
    async ({ member, query }) => {
      if (!query.flatId && member.role !== 'admin') {
        throw new ForbiddenError('Listing payments without flatId requires role admin');
      }
      const flat = query.flatId && (await getFlat(database, query.buildingId, query.flatId));
      const historyStart = flat && getFlatHistoryStart(member, flat.id);
      return listPayments(database, { ...query, historyStart });
    },
  );

  app.get(
    '/payments/preview',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'previewPayment',
        tags,
        querystring: previewQuerySchema,
        response: { 200: paymentPreviewSchema },
      },
    },
    request => previewPayment(database, request.query),
  );

  app.get(
    '/payments/:id',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getPayment',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: paymentDetailSchema },
      },
    },
    async ({ member, params }) => {
      const payment = await getVisiblePayment(database, member, params.id);
      return { ...payment, coveredDues: await listCoveredDues(database, payment.id) };
    },
  );
};
