import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { ApiError, NotFoundError } from '../common/errors.ts';
import { LIMITS } from '../common/limits.ts';

const UNIQUE_VIOLATION = '23505';

/** The multipart parser's errors have neither a code nor a status. */
const MULTIPART_ERROR_PATTERN = /^Multipart: |unexpected end of multipart data$/i;

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof ApiError) {
    const { code, message, details, cause } = error;
    if (cause) {
      request.log.error({ err: cause }, message);
    }
    return reply.code(error.statusCode).send({ code, message, details });
  }

  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const message = `Request body exceeds the limit of ${LIMITS.maxJsonBodyBytes} bytes`;
    return reply.code(413).send({ code: 'payload_too_large', message });
  }

  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    const message = `File exceeds the limit of ${LIMITS.maxUploadBytes} bytes`;
    return reply.code(413).send({ code: 'file_too_large', message });
  }

  if (error.cause instanceof pg.DatabaseError && error.cause.code === UNIQUE_VIOLATION) {
    const message = `Value violates unique constraint ${error.cause.constraint}`;
    return reply.code(409).send({ code: 'record_duplicate', message });
  }

  if (MULTIPART_ERROR_PATTERN.test(error.message)) {
    return reply.code(400).send({ code: 'validation_failed', message: error.message });
  }

  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'validation_failed', message: error.message });
  }

  request.log.error({ err: error }, 'Request failed');
  return reply.code(500).send({ code: 'internal_error', message: 'Internal server error' });
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setNotFoundHandler(request => {
    throw new NotFoundError('Route', `${request.method} ${request.url}`);
  });
  app.setErrorHandler(handleError);
}
