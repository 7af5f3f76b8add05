import { spawn } from 'node:child_process';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '..');

const NODE_ARGUMENTS = {
  source: ['--import', 'tsx', 'src/server.ts'],
  build: ['dist/server.js'],
};

export interface ServerProcessOptions {
  environment?: Record<string, string>;
  /** `build` needs `npm run build` first. */
  entryPoint?: keyof typeof NODE_ARGUMENTS;
}

export interface ServerProcess {
  url: string;
  processId: number | undefined;
  /** Standard output and standard error so far. */
  getOutput: () => string;
  /** Resolves with the exit code, which is null if the signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts the production entry point on a free loopback port, and resolves once it listens. */
export async function startServerProcess({
  environment,
  entryPoint = 'source',
}: ServerProcessOptions): Promise<ServerProcess> {
  const child = spawn(process.execPath, NODE_ARGUMENTS[entryPoint], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitCode = new Promise<number | null>(resolve => child.on('close', resolve));

  let output = '';
  child.stdout.on('data', (chunk: Buffer) => (output += String(chunk)));
  child.stderr.on('data', (chunk: Buffer) => (output += String(chunk)));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const listeningUrl = /is listening on (\S+)\n/.exec(output)?.[1];
      if (listeningUrl) {
        child.stdout.off('data', findUrl);
        resolve(listeningUrl);
      }
    });
    child.on('error', reject);
    child.on('close', code => reject(new Error(`Server exited with code ${code}:\n${output}`)));
  });

  return {
    url,
    processId: child.pid,
    getOutput: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
