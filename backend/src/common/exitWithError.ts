/** Prints `error` and its causes without a stack trace, then exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Node reports a host with several addresses this way, with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
