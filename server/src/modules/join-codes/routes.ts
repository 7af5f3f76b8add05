import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  buildingQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  noContentSchema,
} from '../../common/schemas.ts';
import { runBuildingTransaction } from '../../database/building-transaction.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { runIdempotentWrite } from '../../plugins/idempotency.ts';
import { getUserBuilding } from '../buildings/queries.ts';
import { buildingSchema } from '../buildings/schemas.ts';
import { createJoinCode } from './create-join-code.ts';
import { joinOwnFlat } from './join-own-flat.ts';
import { lookUpJoinCode, redeemJoinCode } from './redeem-join-code.ts';
import { revokeJoinCodeById } from './revoke-join-codes.ts';
import { joinBodySchema, joinCodeSchema, newJoinCodeSchema } from './schemas.ts';

const tags = ['join-codes'];

export const joinCodeRoutes: FastifyPluginCallbackZod = app => {
  app.post(
    '/join',
    {
      config: { access: 'user' },
      schema: {
        operationId: 'joinBuilding',
        tags,
        headers: idempotencyHeadersSchema,
        body: joinBodySchema,
        response: { 200: buildingSchema },
      },
    },
    async request => {
      const actorId = request.user.id;
      const { id, buildingId } = await lookUpJoinCode(app.dependencies, actorId, request.body.code);

      await runBuildingTransaction(app.dependencies, { buildingId, actorId }, context =>
        runIdempotentWrite(request, context.transaction, () => redeemJoinCode(context, id)),
      );
      return getUserBuilding(app.dependencies.database, actorId, buildingId);
    },
  );

  app.post(
    '/flats/:id/join',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'joinOwnFlat',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => joinOwnFlat(context, request.params.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/join-codes',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'createJoinCode',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newJoinCodeSchema,
        response: { 201: joinCodeSchema },
      },
    },
    async (request, reply) => {
      const joinCode = await runBuildingWrite(request, context =>
        createJoinCode(context, request.body),
      );
      return reply.code(201).send(joinCode);
    },
  );

  app.delete(
    '/join-codes/:id',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'revokeJoinCode',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runBuildingWrite(request, context => revokeJoinCodeById(context, request.params.id));
      return reply.code(204).send();
    },
  );
};
