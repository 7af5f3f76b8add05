import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** 12 January 2027, 09:41 in Asia/Kolkata. */
export const TEST_NOW = '2027-01-12T04:11:00.000Z';

export interface TestServer {
  url: string;
  stopServer: () => Promise<void>;
}

/** Runs a TypeScript entry point of the server with its arguments, and waits until it listens. */
export async function startServerScript(scriptArguments: string[]): Promise<TestServer> {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const processExit = once(serverProcess, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    serverProcess.stdout.on('data', (output: Buffer) => {
      const listeningUrl = /listening on (\S+)/.exec(String(output))?.[1];
      return listeningUrl ? resolve(listeningUrl) : process.stderr.write(output);
    });
    processExit.then(([exitCode]) => reject(new Error(`Test server exited with code ${exitCode}`)));
  });

  return {
    url,
    async stopServer() {
      serverProcess.stdin.end();
      await processExit;
    },
  };
}

/** Starts the real server on a temporary database, with its clock at `TEST_NOW`. */
export function startTestServer({ hasDemoData = false } = {}): Promise<TestServer> {
  const seedArguments = hasDemoData ? ['--seed'] : [];
  return startServerScript(['dev/test-server.ts', '--now', TEST_NOW, ...seedArguments]);
}
