import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { startWorker } from './jobs/worker.ts';

/** Serves requests and runs jobs. On SIGINT or SIGTERM, finishes those in progress and returns. */
export async function serveUntilSignal(
  app: FastifyInstance,
  address: { host: string; port: number },
): Promise<void> {
  const signalReceived = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const url = await app.listen(address);
  const worker = await startWorker(app.dependencies, app.log);
  console.log(`Nilayam API is listening on ${url}`);

  await signalReceived;

  await app.close();
  await worker.stop();
}
