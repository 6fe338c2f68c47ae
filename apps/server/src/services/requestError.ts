import type { ErrorCode } from '@concert-history/protocol/errors';

/** A refusal of a request. The client receives `code` and `message`. */
export class RequestError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
  }
}

export function createAccountDeletedError(): RequestError {
  return new RequestError('accountDeleted', 'The account no longer exists');
}
