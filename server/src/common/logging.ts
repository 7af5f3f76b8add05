import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

interface SerializedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** 8 to 15 digits, optionally spaced, that are not part of an identifier such as a UUID. */
const PHONE_NUMBER_PATTERN = /(?<![\w-])\d(?:[ -]?\d){7,14}(?![\w-])/g;

function redactPhoneNumbers(text: string): string {
  return text.replace(PHONE_NUMBER_PATTERN, '[redacted]');
}

/**
 * Keeps only the name, message, code and stack. Drizzle's message lists the query parameters and
 * PostgreSQL's `detail` lists row values; either can hold a phone number or a token hash.
 */
export function serializeError(error: Error): SerializedError {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause ?? new Error('Query failed')), query: error.query };
  }
  const { name, message = '', stack = '', code }: Partial<NodeJS.ErrnoException> = error;
  return {
    type: name ?? 'Error',
    message: redactPhoneNumbers(message),
    stack: redactPhoneNumbers(stack),
    code,
  };
}

/** Logs the route pattern instead of the URL, whose path and query hold text that a user typed. */
export function serializeRequest(request: FastifyRequest): Record<string, string | undefined> {
  return { method: request.method, route: request.routeOptions.url, remoteAddress: request.ip };
}
