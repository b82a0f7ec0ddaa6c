import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';
import { isConnectionError, isDuplicateKeyError } from '../database';
import type { ApiServer } from './apiServer';
import { createAuthenticationFailureLimit } from './rateLimits';

const MAX_REPORTED_ISSUES = 10;

export function registerErrorHandlers(server: ApiServer): void {
  const countAuthenticationFailure = createAuthenticationFailureLimit(server);

  server.setErrorHandler<FastifyError>(async (error, request, reply) => {
    const limitError =
      error.code === 'unauthenticated' ? await countAuthenticationFailure(request, reply) : null;
    sendError(limitError ?? error, request, reply);
    return reply;
  });
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route has this path`);
  });
}

/** Replies with `{ code, message }`, and logs a failure of the server or of a service it calls. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toApiError(error, request);
  const isExpected = error instanceof ApiError && error.cause === undefined;
  if (statusCode >= 500 && !isExpected) {
    request.log.error({ err: error, route: request.routeOptions.url }, message);
  }
  reply.status(statusCode).send({ code, message });
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('validation_failed', describeValidationError(error));
  if (error.statusCode === 413) {
    return new ApiError(
      'payload_too_large',
      `body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('validation_failed', error.message);
  }
  if (isDuplicateKeyError(error)) {
    return new ApiError('already_exists', 'a record with this key already exists');
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'the database is unreachable');
  }
  return new ApiError('internal_error', 'the request failed on the server');
}

/** Returns `field: cause` for each invalid field. */
function describeValidationError({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ instancePath, message }) => {
      const fieldPath = instancePath.slice(1).replaceAll('/', '.');
      return `${fieldPath || validationContext}: ${message}`;
    })
    .join('; ');
}
