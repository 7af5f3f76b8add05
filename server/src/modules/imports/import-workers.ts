import { BadRequestError } from '../../common/errors.ts';
import { createWorkerPool, isWorkerLimitError } from '../../common/worker-pool.ts';
import type { TaskInput, TaskName, TaskOutput, TaskRequest, TaskResponse } from './worker.ts';

const TIMEOUT_MILLISECONDS = 30_000;
const MAX_HEAP_MEGABYTES = 768;

export interface ImportWorkers {
  runTask: <Name extends TaskName>(name: Name, input: TaskInput<Name>) => Promise<TaskOutput<Name>>;
  close: () => Promise<void>;
}

function rethrowWorkerError(error: unknown): never {
  if (isWorkerLimitError(error)) {
    const message = `Import exceeds the limit of ${TIMEOUT_MILLISECONDS} ms or ${MAX_HEAP_MEGABYTES} MB of memory`;
    throw new BadRequestError('import_timed_out', message);
  }
  throw error;
}

/** Runs the pure functions that `worker.ts` lists in worker threads. */
export function createImportWorkers(): ImportWorkers {
  const pool = createWorkerPool<TaskRequest, TaskResponse>({
    moduleUrl: new URL('./worker', import.meta.url),
    timeoutMilliseconds: TIMEOUT_MILLISECONDS,
    maxHeapMegabytes: MAX_HEAP_MEGABYTES,
  });

  async function runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskOutput<Name>> {
    const response = await pool.runTask({ name, input }).catch(rethrowWorkerError);
    if ('error' in response) {
      const { code, message, details } = response.error;
      throw new BadRequestError(code, message, details);
    }
    return response.output as TaskOutput<Name>;
  }

  return { runTask, close: () => pool.close() };
}
