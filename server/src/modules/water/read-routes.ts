import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, idParamsSchema } from '../../common/schemas.ts';
import { getBuilding } from '../buildings/queries.ts';
import { getFlat } from '../flats/queries.ts';
import { getFlatHistoryStart } from '../members/access.ts';
import { getWaterMonth } from './get-water-month.ts';
import { previewWaterBill } from './preview-water-bill.ts';
import { getWaterBill, listFlatWaterShares, listWaterBills } from './queries.ts';
import {
  flatSharesQuerySchema,
  flatWaterShareSchema,
  waterBillDetailSchema,
  waterBillSchema,
  waterBillsQuerySchema,
  waterCostSchema,
  waterMonthQuerySchema,
  waterMonthSchema,
  waterPreviewSchema,
} from './schemas.ts';

const tags = ['water'];

export const waterReadRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/water',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getWaterMonth',
        tags,
        querystring: waterMonthQuerySchema,
        response: { 200: waterMonthSchema },
      },
    },
    request => getWaterMonth(database, request.query, clock.getNow()),
  );

  app.post(
    '/water/preview',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'previewWaterBill',
        tags,
        querystring: buildingQuerySchema,
        body: waterCostSchema,
        response: { 200: waterPreviewSchema },
      },
    },
    async ({ member, body }) => {
      const building = await getBuilding(database, member.buildingId);
      return previewWaterBill(database, { building, now: clock.getNow() }, body);
    },
  );

  app.get(
    '/water/bills',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listWaterBills',
        tags,
        querystring: waterBillsQuerySchema,
        response: { 200: createPageSchema(waterBillSchema) },
      },
    },
    request => listWaterBills(database, request.query),
  );

  app.get(
    '/water/bills/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getWaterBill',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: waterBillDetailSchema },
      },
    },
    ({ member, params }) => getWaterBill(database, member.buildingId, params.id),
  );

  app.get(
    '/water/shares',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listFlatWaterShares',
        tags,
        querystring: flatSharesQuerySchema,
        response: { 200: createPageSchema(flatWaterShareSchema) },
      },
    },
    async ({ member, query }) => {
      const historyStart = getFlatHistoryStart(member, query.flatId);
      await getFlat(database, member.buildingId, query.flatId);
      return listFlatWaterShares(database, { ...query, historyStart });
    },
  );
};
