import { DrizzleQueryError } from 'drizzle-orm';

interface SerializedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/**
 * Keeps only the name, message, code and stack. Drizzle's message lists the query parameters and
 * PostgreSQL's `detail` lists row values; either can hold a phone number or a token hash.
 */
export function serializeError(error: Error): SerializedError {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause ?? new Error('Query failed')), query: error.query };
  }
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, message: error.message, stack: error.stack ?? '', code };
}
