/** Logs take only the message, because pg errors also carry row values and connection settings. */
export function getErrorMessage(error: unknown): string {
  // A failed connection to a host with several addresses is an AggregateError with no message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join("; ");
  return error instanceof Error ? error.message : String(error);
}
