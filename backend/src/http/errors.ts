import { ApiError, createApiError, type ErrorBody } from '@kinbough/core/protocol/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ValidationError) return createApiError('invalidRequest');
  if (error.statusCode === 413) return createApiError('tooLarge');
  const isClientError = error.statusCode !== undefined && error.statusCode < 500;
  return createApiError(isClientError ? 'invalidRequest' : 'serverFailure');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, textKey, params } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  return reply
    .status(status)
    .type('application/json')
    .send({ textKey, params } satisfies ErrorBody);
}

/** Omits an error's other properties, in which drivers put row values and credentials. */
export function serializeError(error: Error): { type: string; message: string; stack: string } {
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}
