/** A failure that the operator can correct. It is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs the body of an operator command. A failure is printed to stderr and sets exit code 1. */
export function runOperatorCommand(executeCommand: () => Promise<unknown>): void {
  executeCommand().catch((error: unknown) => {
    console.error(error instanceof CommandError ? `Error: ${error.message}` : error);
    process.exitCode = 1;
  });
}
