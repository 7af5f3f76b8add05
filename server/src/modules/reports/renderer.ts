import type { FastifyInstance } from 'fastify';
import { ServiceUnavailableError } from '../../common/errors.ts';
import { createWorkerPool, isWorkerLimitError } from '../../common/worker-pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PdfDocument } from './pdf/document.ts';

/** Below the app's download timeout, so that the app receives the error. */
const TIMEOUT_MILLISECONDS = 100_000;

export type Renderer<Input> = (input: Input) => Promise<Buffer>;

const pdfRenderers = new WeakMap<Dependencies, Renderer<PdfDocument>>();

function rethrowWorkerError(error: unknown): never {
  if (isWorkerLimitError(error)) {
    const message = `Rendering exceeds the limit of ${TIMEOUT_MILLISECONDS} ms or the heap limit`;
    throw new ServiceUnavailableError('document_timed_out', message, error);
  }
  throw error;
}

/** Runs the default export of `moduleUrl` in worker threads that close with `app`. */
export function createRenderer<Input>(app: FastifyInstance, moduleUrl: URL): Renderer<Input> {
  const pool = createWorkerPool<Input, Uint8Array>({
    moduleUrl,
    timeoutMilliseconds: TIMEOUT_MILLISECONDS,
  });
  app.addHook('onClose', () => pool.close());

  return async input => Buffer.from(await pool.runTask(input).catch(rethrowWorkerError));
}

/** All routes of an app share one pool, because a thread keeps the memory of its largest PDF. */
export function getPdfRenderer(app: FastifyInstance): Renderer<PdfDocument> {
  const renderer =
    pdfRenderers.get(app.dependencies) ??
    createRenderer(app, new URL('./pdf/worker', import.meta.url));
  pdfRenderers.set(app.dependencies, renderer);
  return renderer;
}
