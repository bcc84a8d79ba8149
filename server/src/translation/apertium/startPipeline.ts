import { spawn } from 'node:child_process';
import type { Socket } from 'node:net';

const MAX_STAGE_MEMORY_KIB = 1024 * 1024;
const MESSAGE_SEPARATOR = '\0';

export interface Pipeline {
  /**
   * Writes `messages` and resolves with one response for each. Calls must not overlap. Rejects
   * if the pipeline exits or `timeoutMs` elapses; the caller must then stop the pipeline.
   */
  exchangeMessages(messages: string[], timeoutMs: number): Promise<string[]>;
  stop(): void;
}

/**
 * The shell starts the stages, then blocks on descriptor 3 and terminates its process group at end
 * of file. The kernel closes that descriptor when this process exits, even on SIGKILL, so no stage
 * outlives it. Core dumps are disabled because they would contain request text.
 */
function createSupervisorScript(command: string): string {
  return `
    ulimit -c 0 -v ${MAX_STAGE_MEMORY_KIB}
    <&0 ${command.trim()} &
    exec <&- >&-
    read -r -u 3
    trap '' TERM
    kill 0
    wait`;
}

/** Starts a shell pipeline whose stages flush at each NUL. `command` never holds request text. */
export function startPipeline(command: string, positionalParameters: string[]): Pipeline {
  const child = spawn(
    'bash',
    ['-c', createSupervisorScript(command), 'bash', ...positionalParameters],
    {
      detached: true,
      env: { PATH: process.env.PATH, LC_ALL: 'C.UTF-8' },
      stdio: ['pipe', 'pipe', 'ignore', 'pipe'],
    },
  );
  const [input, output, , control] = child.stdio as [Socket, Socket, null, Socket, undefined];
  const sockets = [input, output, control];
  const stop = () => sockets.forEach((socket) => socket.destroy());
  for (const handle of [child, ...sockets]) {
    handle.on('error', stop);
    // An idle pipeline does not keep this process alive.
    handle.unref();
  }
  const outputChunks: AsyncIterator<string> = output.setEncoding('utf8')[Symbol.asyncIterator]();

  async function exchangeMessages(messages: string[], timeoutMs: number): Promise<string[]> {
    const timer = setTimeout(() => {
      output.destroy(new Error(`The pipeline did not respond within ${timeoutMs} ms.`));
    }, timeoutMs);
    try {
      input.write(messages.map((message) => message + MESSAGE_SEPARATOR).join(''));
      let received = '';
      while (received.split(MESSAGE_SEPARATOR).length <= messages.length) {
        const chunk = await outputChunks.next();
        if (chunk.done) throw new Error('The pipeline exited before it responded.');
        received += chunk.value;
      }
      return received.split(MESSAGE_SEPARATOR, messages.length);
    } finally {
      clearTimeout(timer);
    }
  }

  return { exchangeMessages, stop };
}
