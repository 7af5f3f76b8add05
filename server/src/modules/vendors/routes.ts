import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  buildingQuerySchema,
  createListSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
} from '../../common/schemas.ts';
import { runBuildingWrite } from '../../plugins/building-write.ts';
import { getVendor, listVendors } from './queries.ts';
import { archiveVendor, createVendor, updateVendor } from './save-vendor.ts';
import { newVendorSchema, vendorChangesSchema, vendorSchema } from './schemas.ts';

const tags = ['vendors'];

export const vendorRoutes: FastifyPluginCallbackZod = app => {
  const { database } = app.dependencies;

  app.get(
    '/vendors',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'listVendors',
        tags,
        querystring: buildingQuerySchema,
        response: { 200: createListSchema(vendorSchema) },
      },
    },
    async ({ member }) => ({ items: await listVendors(database, member.buildingId) }),
  );

  app.get(
    '/vendors/:id',
    {
      config: { access: ['admin', 'resident'] },
      schema: {
        operationId: 'getVendor',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: vendorSchema },
      },
    },
    ({ member, params }) => getVendor(database, member.buildingId, params.id),
  );

  app.post(
    '/vendors',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'createVendor',
        tags,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: newVendorSchema,
        response: { 201: vendorSchema },
      },
    },
    async (request, reply) => {
      const vendor = await runBuildingWrite(request, context =>
        createVendor(context, request.body),
      );
      return reply.code(201).send(vendor);
    },
  );

  app.patch(
    '/vendors/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'updateVendor',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        headers: idempotencyHeadersSchema,
        body: vendorChangesSchema,
        response: { 200: vendorSchema },
      },
    },
    request =>
      runBuildingWrite(request, context => updateVendor(context, request.params.id, request.body)),
  );

  app.delete(
    '/vendors/:id',
    {
      config: { access: ['admin'] },
      schema: {
        operationId: 'archiveVendor',
        tags,
        params: idParamsSchema,
        querystring: buildingQuerySchema,
        response: { 200: vendorSchema },
      },
    },
    request => runBuildingWrite(request, context => archiveVendor(context, request.params.id)),
  );
};
