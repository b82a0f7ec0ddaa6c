import { type DestinationStream, type Logger, pino, stdSerializers } from 'pino';

/** Driver errors carry their SQL and its values, which can hold phone numbers and hashes. */
function serializeError(error: Error): object {
  const { type, message, stack } = stdSerializers.err(error);
  const code = 'code' in error ? error.code : undefined;
  return { type, code, message: maskPhoneNumbers(message), stack: maskPhoneNumbers(stack) };
}

function maskPhoneNumbers(text: string): string {
  return text.replace(/\+91\d{6}(\d{4})/g, '+91******$1');
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
