import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from './common/limits.ts';
import { serializeError, serializeRequest } from './common/logging.ts';
import type { Dependencies } from './dependencies.ts';
import { registerAuthentication } from './plugins/authentication.ts';
import { registerAuthorization } from './plugins/authorization.ts';
import { registerConnectionDraining } from './plugins/connection-draining.ts';
import { handleError, registerErrorHandler } from './plugins/error-handler.ts';
import { registerOpenApi } from './plugins/openapi.ts';
import { compileResponseSerializer } from './plugins/response-serializer.ts';
import { registerRouteContract } from './plugins/route-contract.ts';
import { ROUTE_PLUGINS } from './routes.ts';

const COMPRESSION_THRESHOLD_BYTES = 16 * 1024;

export async function buildApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const app = fastify({
    logger: {
      level: dependencies.config.logLevel,
      serializers: { err: serializeError, req: serializeRequest },
    },
    trustProxy: dependencies.config.trustedProxies,
    bodyLimit: LIMITS.maxJsonBodyBytes,
    exposeHeadRoutes: false,
    frameworkErrors: (error, request, reply) => void handleError(error, request, reply),
  });

  app.decorate('dependencies', dependencies);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileResponseSerializer);

  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });

  // Keeps responses out of the operating system's HTTP cache, which sign-out cannot erase.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  registerConnectionDraining(app);
  registerErrorHandler(app);
  registerRouteContract(app);
  registerAuthentication(app);
  registerAuthorization(app);
  await registerOpenApi(app);

  for (const routePlugin of ROUTE_PLUGINS) {
    await app.register(routePlugin);
  }
  return app;
}
