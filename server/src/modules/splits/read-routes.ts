import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, createListSchema, idParamsSchema } from '../../common/schemas.ts';
import { calculateEqualShares } from './calculate-shares.ts';
import { getSplitDetail } from './get-split-detail.ts';
import { listEligibleParticipants } from './participant-queries.ts';
import { getSplitTotals, listSplits } from './queries.ts';
import {
  equalSharesQuerySchema,
  equalSharesSchema,
  participantSchema,
  splitDetailSchema,
  splitSchema,
  splitTotalsSchema,
  splitsQuerySchema,
} from './schemas.ts';

const tags = ['splits'];

export const splitReadRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/splits',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listSplits',
        tags,
        querystring: splitsQuerySchema,
        response: { 200: createPageSchema(splitSchema) },
      },
    },
    ({ member, query }) => listSplits(database, member, query),
  );

  app.get(
    '/splits/totals',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getSplitTotals',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: splitTotalsSchema },
      },
    },
    ({ member }) => getSplitTotals(database, member),
  );

  app.get(
    '/splits/participants',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listSplitParticipants',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(participantSchema) },
      },
    },
    async ({ member }) => ({ items: await listEligibleParticipants(database, member.buildingId) }),
  );

  app.get(
    '/splits/preview',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'previewEqualShares',
        tags,
        querystring: equalSharesQuerySchema,
        response: { 200: equalSharesSchema },
      },
    },
    ({ query }) => calculateEqualShares(query.total, query.participantCount),
  );

  app.get(
    '/splits/:id',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getSplit',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: splitDetailSchema },
      },
    },
    ({ member, params }) => getSplitDetail(database, member, params.id),
  );
};
