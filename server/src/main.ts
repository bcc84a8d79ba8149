import { runCommand } from './cli/runCommand';
import { readServerConfig } from './config';
import { startServer } from './startServer';

/** The listeners stay installed, because npm forwards a signal that the terminal has also sent. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async () => {
  const stopSignal = waitForStopSignal();
  const server = await startServer(readServerConfig(process.env));
  await stopSignal;
  await server.close();
});
