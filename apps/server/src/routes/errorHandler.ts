import type { ErrorCode, ErrorResponse } from '@concert-history/protocol/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RequestError } from '../services/requestError';

const MAX_MESSAGE_LENGTH = 500;

const STATUS_CODES: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidCode: 400,
  invalidCredentials: 401,
  unauthorized: 401,
  accountDeleted: 401,
  quotaExceeded: 403,
  notFound: 404,
  appleNotConfigured: 404,
  payloadTooLarge: 413,
  invalidImage: 422,
  rateLimited: 429,
  internalError: 500,
};

function toErrorResponse(error: FastifyError): ErrorResponse {
  const { statusCode = STATUS_CODES.internalError } = error;
  const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
  if (error instanceof RequestError) return { code: error.code, message };
  if (statusCode === STATUS_CODES.payloadTooLarge) return { code: 'payloadTooLarge', message };
  if (statusCode === STATUS_CODES.rateLimited) return { code: 'rateLimited', message };
  if (statusCode < STATUS_CODES.internalError) return { code: 'invalidRequest', message };
  return { code: 'internalError', message: 'Internal server error' };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const response = toErrorResponse(error);
  if (response.code === 'internalError') request.log.error({ err: error }, 'Request failed');
  void reply.status(STATUS_CODES[response.code]).send(response);
}

export function handleUnknownRoute(): never {
  throw new RequestError('notFound', 'No route matches the method and path');
}
