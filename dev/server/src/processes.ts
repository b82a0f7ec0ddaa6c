import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';

export interface RunningProcess {
  child: ChildProcess;
  /** Standard output and standard error so far. */
  logLines: string[];
  /** Sends `signal` and resolves to the exit code, which is null when the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Resolves when `command` logs `readyText`. Rejects with its log when it exits before that. */
export async function startProcess(
  command: string,
  args: string[],
  { readyText, environment }: { readyText: string; environment?: NodeJS.ProcessEnv },
): Promise<RunningProcess> {
  const child = spawn(command, args, { env: environment, stdio: ['ignore', 'pipe', 'pipe'] });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  const logLines: string[] = [];

  await new Promise<void>((resolve, reject) => {
    child.once('error', (cause) => reject(new Error(`${command} must be on PATH`, { cause })));
    child.once('close', () => reject(new Error(`${command} exited:\n${logLines.join('\n')}`)));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        if (line.includes(readyText)) resolve();
      });
    }
  });

  return {
    child,
    logLines,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
