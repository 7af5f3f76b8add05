import type { FastifyInstance } from 'fastify';
import { sumBy } from '../../common/arrays.ts';
import { ServiceUnavailableError } from '../../common/errors.ts';
import { createWorkerPool, isWorkerLimitError } from '../../common/worker-pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PdfDocument } from './pdf/document.ts';

/** Below the app's download timeout, so that the app receives the error. */
const TIMEOUT_MILLISECONDS = 100_000;

/** A document with more table rows can occupy a thread for seconds. */
const MAX_SHORT_DOCUMENT_ROW_COUNT = 300;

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

/** Long and short documents have separate pools, so that a receipt never queues behind a report. */
function createPdfRenderer(app: FastifyInstance): Renderer<PdfDocument> {
  const moduleUrl = new URL('./pdf/worker', import.meta.url);
  const renderShortDocument = createRenderer<PdfDocument>(app, moduleUrl);
  const renderLongDocument = createRenderer<PdfDocument>(app, moduleUrl);

  return document => {
    const rowCount = sumBy(document.sections, section =>
      section.type === 'table' ? section.rows.length : 0,
    );
    return rowCount > MAX_SHORT_DOCUMENT_ROW_COUNT
      ? renderLongDocument(document)
      : renderShortDocument(document);
  };
}

/** All routes of an app share one renderer, because a thread keeps the memory of its largest PDF. */
export function getPdfRenderer(app: FastifyInstance): Renderer<PdfDocument> {
  const renderer = pdfRenderers.get(app.dependencies) ?? createPdfRenderer(app);
  pdfRenderers.set(app.dependencies, renderer);
  return renderer;
}
