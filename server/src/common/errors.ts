import type { ErrorCode } from './error-codes.ts';

/** Values that the app interpolates into the translated text of an error code. */
export type ErrorDetails = Record<string, string | number>;

export abstract class ApiError extends Error {
  abstract readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export class BadRequestError extends ApiError {
  readonly statusCode = 400;
}

export class UnauthorizedError extends ApiError {
  readonly statusCode = 401;
}

export class ForbiddenError extends ApiError {
  readonly statusCode = 403;

  constructor(message: string) {
    super('forbidden', message);
  }
}

export class NotFoundError extends ApiError {
  readonly statusCode = 404;

  constructor(resourceName: string, id: string) {
    super('not_found', `${resourceName} ${id} was not found`);
  }
}

export class ConflictError extends ApiError {
  readonly statusCode = 409;
}

export class TooManyRequestsError extends ApiError {
  readonly statusCode = 429;
}

export class BadGatewayError extends ApiError {
  readonly statusCode = 502;
}

export class ServiceUnavailableError extends ApiError {
  readonly statusCode = 503;

  constructor(
    code: ErrorCode,
    message: string,
    override readonly cause: unknown,
  ) {
    super(code, message);
  }
}

export function assertVersion(
  resourceName: string,
  record: { id: string; version: number },
  receivedVersion: number,
): void {
  if (record.version !== receivedVersion) {
    throw new ConflictError(
      'version_conflict',
      `${resourceName} ${record.id} has version ${record.version}, received ${receivedVersion}`,
    );
  }
}
