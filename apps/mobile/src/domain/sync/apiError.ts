import type { ErrorCode } from '@concert-history/protocol/errors';
import type { SyncFailure } from './syncStatus';

/** `unreachable`: the request failed or timed out, or something other than the API answered it. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

export function getSyncFailure(error: unknown): SyncFailure {
  if (hasErrorCode(error, 'accountDeleted')) return 'accountDeleted';
  if (hasErrorCode(error, 'unauthorized')) return 'sessionExpired';
  return hasErrorCode(error, 'unreachable') ? 'unreachable' : 'failed';
}
