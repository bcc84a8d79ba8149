import { describeConnectionError } from '../database/describeConnectionError';

/**
 * Runs the body of a command-line tool. A failure is printed without a stack trace, unless the
 * environment variable DEBUG is set, and gives exit code 1.
 */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(process.env.DEBUG ? error : describeConnectionError(error));
    process.exitCode = 1;
  }
}
