import { pino, type DestinationStream, type Logger } from 'pino';

interface ErrorSummary {
  type: string;
  code?: unknown;
  stack?: string;
  cause?: ErrorSummary;
}

/** Omits the message, because database and parser messages quote their input. */
function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageIndex = error.stack?.indexOf(error.message) ?? -1;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: messageIndex < 0 ? undefined : error.stack?.slice(messageIndex + error.message.length),
    cause: error.cause === undefined ? undefined : summarizeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: summarizeError } }, destination);
}
