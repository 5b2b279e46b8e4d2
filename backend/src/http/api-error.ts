import type { ErrorBody, ErrorCode } from '@reencuentro/contracts/errors';

interface ErrorDetails extends Pick<ErrorBody, 'fields' | 'status'> {
  retryAfterSeconds?: number;
  /** Logged with a 5xx, never sent. */
  cause?: unknown;
}

/** An expected failure; `code` determines the HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** An error that the app shows beside the form field `fieldName`. */
export function createFieldError(code: ErrorCode, fieldName: string, problem: string): ApiError {
  const message = `${fieldName} ${problem}`;
  return new ApiError(code, message, { fields: { [fieldName]: message } });
}

/** Returns `row`, or throws the 404 that covers both absent and invisible resources. */
export function requireFound<Row>(
  row: Row | null | undefined,
  resourceName: string,
  id: string,
): Row {
  if (row === undefined || row === null) {
    throw new ApiError('not_found', `${resourceName} ${id} does not exist or is not visible`);
  }
  return row;
}
