import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export function createLogger(level: LevelWithSilent, destination: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** An allow-list, because other properties, such as PostgreSQL's `detail`, can hold user data. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}
