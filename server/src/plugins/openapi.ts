import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { LIMITS } from '../common/limits.ts';

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  const info = { title: 'Nilayam API', version: '0.1.0', 'x-limits': LIMITS };

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info,
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: document => {
      const { schema, url } = jsonSchemaTransform(document);
      const access = document.route.config?.access;
      const security = access === 'public' ? [] : [{ sessionToken: [] }];
      return { schema: { ...schema, security, 'x-access': access }, url };
    },
    transformObject: jsonSchemaTransformObject,
  });
}
