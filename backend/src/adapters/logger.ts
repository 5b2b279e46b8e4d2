import { type DestinationStream, type Logger, pino } from 'pino';

// pg and nodemailer attach row values and message contents to their errors; only these are logged.
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException) {
  return { name, message, code, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: () => undefined } }, destination);
}
