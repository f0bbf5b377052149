/** A problem that the operator can fix. The message is one line that says how. */
export class SetupError extends Error {}

/** Runs an entry point, and prints a `SetupError` without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
