import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Database } from '../src/database/connection.ts';
import { createEmptyDatabase } from './database.ts';
import { startFakeSmsGateway, type FakeSmsGateway } from './fakes/fake-sms-gateway.ts';
import {
  startServerProcess,
  type ServerProcess,
  type ServerProcessOptions,
} from './server-process.ts';

export interface TemporaryDeployment {
  databaseUrl: string;
  /** Empty until a server process or `migrateDatabase` migrates it. */
  database: Database;
  filesDirectory: string;
  smsGateway: FakeSmsGateway;
  startServer: (options?: ServerProcessOptions) => Promise<ServerProcess>;
  /** Kills the remaining server processes, and deletes the database and the files. */
  destroy: () => Promise<void>;
}

/** A temporary database, files directory and SMS gateway for any number of production processes. */
export async function createTemporaryDeployment(): Promise<TemporaryDeployment> {
  const { url: databaseUrl, database, dropDatabase } = await createEmptyDatabase();
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'nilayam-files-'));
  const smsGateway = await startFakeSmsGateway();
  const serverStarts: Promise<ServerProcess>[] = [];

  const defaultEnvironment = {
    DATABASE_URL: databaseUrl,
    FILES_DIRECTORY: filesDirectory,
    LOG_LEVEL: 'warn',
    SMS_CODE_SECRET: randomBytes(32).toString('hex'),
    SMS_GATEWAY_URL: smsGateway.urlTemplate,
    SMS_MESSAGE_TEMPLATE: '{{code}}',
  };

  function startServer(options: ServerProcessOptions = {}): Promise<ServerProcess> {
    const environment = { ...defaultEnvironment, ...options.environment };
    const serverStart = startServerProcess({ ...options, environment });
    serverStarts.push(serverStart);
    return serverStart;
  }

  async function destroy(): Promise<void> {
    await Promise.allSettled(serverStarts.map(async start => (await start).stop('SIGKILL')));
    smsGateway.close();
    await rm(filesDirectory, { recursive: true, force: true });
    await dropDatabase();
  }

  return { databaseUrl, database, filesDirectory, smsGateway, startServer, destroy };
}
