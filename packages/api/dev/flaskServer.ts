import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../../../apps/server', import.meta.url));

/** Disposal stops the server. */
export interface RunningServer extends AsyncDisposable {
  url: string;
}

/** Runs a server that prints `Listening on <url>` and exits on SIGTERM, on a free loopback port. */
export async function startServerProcess(
  command: string,
  commandArguments: string[],
  workingDirectory: string,
): Promise<RunningServer> {
  const child = spawn(command, commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const printedUrl = /^Listening on (\S+)/.exec(line)?.[1];
      if (printedUrl) resolve(printedUrl);
    });
    exit.then(([code]) => reject(new Error(`${command} exited with code ${code}`)), reject);
  });
  return {
    url,
    [Symbol.asyncDispose]: async () => {
      child.kill('SIGTERM');
      await exit;
    },
  };
}

/** The dev server, with an empty database on the MySQL server of DATABASE_URL. */
export function startFlaskServer(): Promise<RunningServer> {
  const moduleArguments = ['dev', '--temporary-database', '--no-seed'];
  return startServerProcess(
    'poetry',
    ['run', 'python', '-m', ...moduleArguments],
    SERVER_DIRECTORY,
  );
}
