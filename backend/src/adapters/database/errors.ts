import pg from 'pg';

// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57P|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
// pg raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code ?? '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}
