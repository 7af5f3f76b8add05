import type { ErrorCode } from '../../common/error-codes.ts';
import { ApiError, type ErrorDetails } from '../../common/errors.ts';
import { checkRows } from './flat-list/check-rows.ts';
import { parseRows } from './flat-list/parse-cells.ts';
import { readFlatList } from './flat-list/read-flat-list.ts';
import { matchTransactions } from './matching/match-transactions.ts';
import { readStatement } from './statement/read-statement.ts';

const TASKS = { readFlatList, parseRows, checkRows, readStatement, matchTransactions };

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[0];
export type TaskOutput<Name extends TaskName> = ReturnType<(typeof TASKS)[Name]>;

export interface TaskRequest {
  name: TaskName;
  input: unknown;
}

/** An `ApiError` is returned as data, because a structured clone drops its class and fields. */
export type TaskResponse =
  { output: unknown } | { error: { code: ErrorCode; message: string; details?: ErrorDetails } };

export default function runTask({ name, input }: TaskRequest): TaskResponse {
  try {
    return { output: TASKS[name](input as never) };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return { error: { code: error.code, message: error.message, details: error.details } };
  }
}
