import type { FastifyInstance } from 'fastify';
import { errorResponseSchema } from '../common/schemas.ts';

/** Fails registration of an incomplete route, and adds the error response to every route. */
export function registerRouteContract(app: FastifyInstance): void {
  app.addHook('onRoute', route => {
    const routeName = `${String(route.method)} ${route.url}`;

    if (!route.config?.access) {
      throw new Error(`Route ${routeName} has no config.access`);
    }
    if (!route.schema?.response) {
      throw new Error(`Route ${routeName} has no schema.response`);
    }
    if (!route.schema.hide && !(route.schema.operationId && route.schema.tags)) {
      throw new Error(`Route ${routeName} has no schema.operationId or schema.tags`);
    }

    route.schema.response = { ...route.schema.response, default: errorResponseSchema };
  });
}
