import { type ErrorBody, errorStatuses } from '@reencuentro/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, isForeignKeyViolation } from '#adapters/database/errors';

import { ApiError } from './api-error';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid_input', error.message);
  // The referenced row was deleted between the visibility check and the write.
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', 'a referenced resource no longer exists');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'the database is unavailable');
  }
  return new ApiError('internal_error', 'internal server error');
}

/** Classifies and logs an error and sets the response's status; `sendBody` chooses its format. */
export function createErrorHandler(sendBody: (error: ApiError, reply: FastifyReply) => void) {
  return (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void => {
    const apiError = convertToApiError(error);
    const { cause = error, retryAfterSeconds } = apiError.details;
    const statusCode = errorStatuses[apiError.code];
    if (statusCode >= 500)
      request.log.error({ err: cause, route: request.routeOptions.url }, 'request failed');
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    sendBody(apiError, reply.status(statusCode));
  };
}

export const handleError = createErrorHandler(({ code, message, details }, reply) => {
  const body: ErrorBody = { code, message, fields: details.fields, status: details.status };
  reply.type('application/json').send(body);
});
