import { extname } from 'node:path';
import { Piscina } from 'piscina';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MILLISECONDS = 60_000;

/** `.js` in the production build, `.ts` under tsx and Vitest. */
const MODULE_EXTENSION = extname(import.meta.url);

export interface WorkerPoolOptions {
  /** The worker module without its extension. Its default export handles one task. */
  moduleUrl: URL;
  /** Includes the time in the queue. A task past it rejects and its thread is terminated. */
  timeoutMilliseconds: number;
  /** A task that exhausts its thread's heap rejects, and the process continues. */
  maxHeapMegabytes?: number;
}

export interface WorkerPool<Input, Output> {
  /** Input and output are structured clones: a Buffer arrives as a Uint8Array. */
  runTask(input: Input): Promise<Output>;
  /** Call it from Fastify's `onClose` hook. */
  close(): Promise<void>;
}

/** Runs synchronous, CPU-bound work off the event loop. Threads start with the first task. */
export function createWorkerPool<Input, Output>({
  moduleUrl,
  timeoutMilliseconds,
  maxHeapMegabytes,
}: WorkerPoolOptions): WorkerPool<Input, Output> {
  // Passed with each task, so that a load error rejects the task instead of leaving it queued.
  const filename = moduleUrl.href + MODULE_EXTENSION;
  const pool = new Piscina<Input, Output>({
    execArgv: MODULE_EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MILLISECONDS,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMegabytes },
  });
  // Emitted when a thread without a task fails. Without a listener it terminates the process.
  pool.on('error', (error: Error) => process.emitWarning(error));

  return {
    runTask: input =>
      pool.run(input, { filename, signal: AbortSignal.timeout(timeoutMilliseconds) }),
    close: () => pool.destroy(),
  };
}

/** Whether `runTask` rejected because of `timeoutMilliseconds` or `maxHeapMegabytes`. */
export function isWorkerLimitError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.name === 'AbortError' || ('code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY'))
  );
}
