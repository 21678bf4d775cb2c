/** Ends a command with the message alone, since a stack trace would hide the cause from an operator. */
export function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
