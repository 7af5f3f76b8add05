import type { Database, Transaction } from './connection.ts';

/** Every query of `read` sees the same committed state, and none blocks a write. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
