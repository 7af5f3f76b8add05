import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { ForbiddenError } from '../../common/errors.ts';
import { createPageSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, createListSchema } from '../../common/schemas.ts';
import { getFlat } from '../flats/queries.ts';
import { getFlatHistoryStart } from '../members/access.ts';
import { listPendingClaims } from './list-pending-claims.ts';
import { listClaims } from './queries.ts';
import { claimSchema, claimsQuerySchema, pendingClaimSchema } from './schemas.ts';

const tags = ['claims'];

export const claimReadRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/claims',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listClaims',
        tags,
        querystring: claimsQuerySchema,
        response: { 200: createPageSchema(claimSchema) },
      },
    },
    async ({ member, query }) => {
      if (query.flatId) {
        const flat = await getFlat(database, query.buildingId, query.flatId);
        return listClaims(database, query, getFlatHistoryStart(member, flat.id));
      }
      if (member.role !== 'admin') {
        throw new ForbiddenError('Listing claims without flatId requires role admin');
      }
      return listClaims(database, query);
    },
  );

  app.get(
    '/claims/pending',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listPendingClaims',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(pendingClaimSchema) },
      },
    },
    async ({ query }) => ({ items: await listPendingClaims(database, query.buildingId) }),
  );
};
