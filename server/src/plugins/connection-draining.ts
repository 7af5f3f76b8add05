import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 25_000;

/** During shutdown, closes each connection after its response, and stalled ones after a timeout. */
export function registerConnectionDraining(app: FastifyInstance): void {
  let isDraining = false;

  app.addHook('preClose', done => {
    isDraining = true;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    done();
  });

  // A kept-alive connection would delay the shutdown until its idle timeout.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isDraining) {
      reply.header('connection', 'close');
    }
    done();
  });
}
