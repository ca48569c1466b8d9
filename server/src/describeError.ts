/** An error and its causes on one line, for whoever starts the server. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A failed connection to a name with several addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
