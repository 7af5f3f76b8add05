import { isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from './generated';

/** `offline`: nothing was sent. `server_unreachable`: the server may have handled the request. */
export type ApiErrorCode = ErrorCode | 'offline' | 'server_unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: NonNullable<ErrorResponse['details']> = {},
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return new ApiError('internal_error', String(error));
  }

  const body = error.response?.data;
  return new ApiError(
    body?.code ?? 'server_unreachable',
    body?.message ?? error.message,
    body?.details,
  );
}
