import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { getCalendarDate } from '../../common/calendar.ts';
import {
  buildingQuerySchema,
  createListSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { getContract, listContracts, type ContractScope } from './queries.ts';
import { createContract, deleteContract, updateContract } from './save-contract.ts';
import {
  contractChangesSchema,
  contractDeletionSchema,
  contractSchema,
  newContractSchema,
} from './schemas.ts';

const tags = ['contracts'];

export const contractRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  function buildScope(buildingId: string): ContractScope {
    return { buildingId, today: getCalendarDate(clock.getNow()) };
  }

  app.get(
    '/contracts',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listContracts',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(contractSchema) },
      },
    },
    async ({ member }) => ({ items: await listContracts(database, buildScope(member.buildingId)) }),
  );

  app.get(
    '/contracts/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getContract',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: contractSchema },
      },
    },
    ({ member, params }) => getContract(database, buildScope(member.buildingId), params.id),
  );

  app.post(
    '/contracts',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'createContract',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newContractSchema,
        response: { 201: contractSchema },
      },
    },
    async (request, reply) => {
      const contract = await runBuildingWrite(request, context =>
        createContract(context, request.body),
      );
      return reply.code(201).send(contract);
    },
  );

  app.patch(
    '/contracts/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateContract',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: contractChangesSchema,
        response: { 200: contractSchema },
      },
    },
    request =>
      runBuildingWrite(request, context =>
        updateContract(context, request.params.id, request.body),
      ),
  );

  app.delete(
    '/contracts/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'deleteContract',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: contractDeletionSchema,
        response: { 200: contractSchema },
      },
    },
    request =>
      runBuildingWrite(request, context =>
        deleteContract(context, request.params.id, request.body.version),
      ),
  );
};
