import type { ErrorBody, ErrorCode } from '@reencuentro/contracts/errors';

/** `offline` covers no network, a timeout and a proxy that cannot reach the server. */
export type RequestErrorCode = ErrorCode | 'offline' | 'cancelled';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly body?: ErrorBody,
  ) {
    super(body?.message ?? code);
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): error is RequestError {
  return error instanceof RequestError && error.code === code;
}
