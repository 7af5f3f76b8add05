import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { buildingQuerySchema, createListSchema, idParamsSchema } from '../../common/schemas.ts';
import { householdSchema } from '../flats/schemas.ts';
import { listInvites } from '../join-codes/queries.ts';
import { listOwnedFlatIds } from './access.ts';
import { getHousehold, listHouseholds } from './list-households.ts';
import { listBuildingMembers, listFlatResidents } from './queries.ts';
import { memberListSchema, tenantListSchema } from './schemas.ts';

const tags = ['members'];

export const memberReadRoutes: FastifyPluginCallbackZod = app => {
  const { database, clock } = app.dependencies;

  app.get(
    '/members',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listMembers',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: memberListSchema },
      },
    },
    async ({ query: { buildingId } }) => {
      const [items, caretakerInvites] = await Promise.all([
        listBuildingMembers(database, buildingId),
        listInvites(database, { buildingId, role: 'caretaker', now: clock.getNow() }),
      ]);
      return { items, caretakerInvites };
    },
  );

  app.get(
    '/households',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'listHouseholds',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(householdSchema) },
      },
    },
    async ({ query }) => ({
      items: await listHouseholds(database, { ...query, now: clock.getNow() }),
    }),
  );

  app.get(
    '/flats/:id/household',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'getHousehold',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: householdSchema },
      },
    },
    ({ query, params }) =>
      getHousehold(database, { ...query, flatId: params.id, now: clock.getNow() }),
  );

  app.get(
    '/tenants',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listOwnTenants',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: tenantListSchema },
      },
    },
    async ({ member }) => {
      const { buildingId } = member;
      const flatIds = listOwnedFlatIds(member);
      const [residents, invites] = await Promise.all([
        listFlatResidents(database, buildingId, flatIds),
        listInvites(database, { buildingId, role: 'tenant', flatIds, now: clock.getNow() }),
      ]);
      return { items: residents.filter(({ role }) => role === 'tenant'), invites };
    },
  );
};
