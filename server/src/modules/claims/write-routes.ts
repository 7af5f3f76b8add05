import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { assertOwnFlat } from '../members/access.ts';
import { confirmClaims } from './confirm-claims.ts';
import { rejectClaims } from './reject-claims.ts';
import {
  claimRejectionSchema,
  claimResultsSchema,
  claimSchema,
  claimSelectionSchema,
  newClaimSchema,
} from './schemas.ts';
import { submitClaim } from './submit-claim.ts';
import { withdrawClaim } from './withdraw-claim.ts';

const commonSchema = {
  tags: ['claims'],
  querystring: buildingQuerySchema,
  headers: idempotencyHeadersSchema,
};

export const claimWriteRoutes: FastifyPluginCallbackZod = app => {
  app.post(
    '/claims',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        ...commonSchema,
        operationId: 'submitClaim',
        body: newClaimSchema,
        response: { 201: claimSchema },
      },
    },
    async (request, reply) => {
      const { member, body } = request;
      assertOwnFlat(member, body.flatId);
      const claim = await runBuildingWrite(request, context => submitClaim(context, body));
      return reply.code(201).send(claim);
    },
  );

  app.post(
    '/claims/:id/withdraw',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        ...commonSchema,
        operationId: 'withdrawClaim',
        params: idParamsSchema,
        response: { 200: claimSchema },
      },
    },
    request => runBuildingWrite(request, context => withdrawClaim(context, request.params.id)),
  );

  app.post(
    '/claims/confirm',
    {
      config: { access: ['admin'] },
      schema: {
        ...commonSchema,
        operationId: 'confirmClaims',
        body: claimSelectionSchema,
        response: { 200: claimResultsSchema },
      },
    },
    async request => ({
      results: await runBuildingWrite(request, context =>
        confirmClaims(context, request.body.claimIds),
      ),
    }),
  );

  app.post(
    '/claims/reject',
    {
      config: { access: ['admin'] },
      schema: {
        ...commonSchema,
        operationId: 'rejectClaims',
        body: claimRejectionSchema,
        response: { 200: claimResultsSchema },
      },
    },
    async request => ({
      results: await runBuildingWrite(request, context => rejectClaims(context, request.body)),
    }),
  );
};
