import { threadId } from 'node:worker_threads';
import { sumBy } from '../../src/common/arrays.ts';

export default function runTestTask(task: number[] | 'loop' | 'allocate') {
  const allocations: number[][] = [];
  while (!Array.isArray(task)) {
    if (task === 'allocate') {
      allocations.push(new Array<number>(10_000).fill(1));
    }
  }
  return { sum: sumBy(task, Number), threadId };
}
