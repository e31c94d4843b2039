import {
  ApiError,
  INVALID,
  NOT_FOUND,
  SERVER_FAULT,
  TOO_LARGE,
} from '@open-house/contract/core/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode: status = 500 } = error as { statusCode?: number };
  if (status >= 500) return new ApiError(SERVER_FAULT);
  return new ApiError(
    [NOT_FOUND, TOO_LARGE].find((known) => known.status === status) ?? { ...INVALID, status },
  );
}

export function sendError(error: unknown, request: FastifyRequest, response: FastifyReply): void {
  const { status, code, message, fields } = toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  // A photo's handler has already allowed caching when its file turns out not to be readable.
  response.header('cache-control', 'no-store');
  response.status(status).type('application/json').send({ code, message, fields });
}
