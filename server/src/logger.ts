import pg from 'pg';
import { type DestinationStream, type Logger, pino, stdTimeFunctions } from 'pino';

/** SQLSTATE classes whose messages quote the offending value: data exceptions and PostGIS errors. */
const VALUE_QUOTING_SQLSTATE_PATTERN = /^(22|XX)/;

/** Copies an allowlist of fields, because other fields, such as pg's `detail`, hold whole rows. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const isQuotingValue =
    error instanceof pg.DatabaseError && VALUE_QUOTING_SQLSTATE_PATTERN.test(error.code ?? '');
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    message: isQuotingValue ? `invalid value in ${error.routine}` : error.message,
    stack: error.stack?.match(/^ {4}at .+/gm)?.join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
      hooks: {
        // pino fills an absent message with the unfiltered `err.message`.
        logMethod(args, log) {
          const [fields, message] = args;
          return typeof fields === 'object' && !message
            ? log.call(this, fields, '')
            : log.apply(this, args);
        },
      },
    },
    destination,
  );
}
