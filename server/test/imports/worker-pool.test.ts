import { threadId } from 'node:worker_threads';
import { expect, it, onTestFinished } from 'vitest';
import { createWorkerPool, isWorkerLimitError } from '../../src/common/worker-pool.ts';
import type runTestTask from './test-worker.ts';

function createTestPool(timeoutMilliseconds = 30_000) {
  const pool = createWorkerPool<Parameters<typeof runTestTask>[0], ReturnType<typeof runTestTask>>({
    moduleUrl: new URL('./test-worker', import.meta.url),
    timeoutMilliseconds,
    maxHeapMegabytes: 64,
  });
  onTestFinished(() => pool.close());
  return pool;
}

it('runs a task in another thread', async () => {
  const result = await createTestPool().runTask([1, 2]);

  expect(result.sum).toBe(3);
  expect(result.threadId).not.toBe(threadId);
});

it('rejects a task that exceeds the timeout', async () => {
  await expect(createTestPool(500).runTask('loop')).rejects.toSatisfy(isWorkerLimitError);
});

it('runs the next task after one exhausts its heap', async () => {
  const pool = createTestPool();

  await expect(pool.runTask('allocate')).rejects.toSatisfy(isWorkerLimitError);

  expect((await pool.runTask([4])).sum).toBe(4);
});

it('rejects each task when the worker module fails to load', async () => {
  const pool = createWorkerPool({
    moduleUrl: new URL('./missing-worker', import.meta.url),
    timeoutMilliseconds: 30_000,
  });
  onTestFinished(() => pool.close());

  await expect(pool.runTask(1)).rejects.toThrow('missing-worker');
  await expect(pool.runTask(2)).rejects.toThrow('missing-worker');
});
