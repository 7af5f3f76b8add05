import { access, constants, mkdir } from 'node:fs/promises';
import { buildApp } from './app.ts';
import { systemClock } from './common/clock.ts';
import { parseConfig } from './config.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createDiskFileStorage } from './gateways/disk-file-storage.ts';
import { createHttpSmsSender } from './gateways/http-sms-sender.ts';
import { createPostgresPushGateway } from './gateways/postgres-push-gateway.ts';
import { serveUntilSignal } from './lifecycle.ts';

const config = parseConfig(process.env);
await mkdir(config.filesDirectory, { recursive: true });
await access(config.filesDirectory, constants.W_OK);

const database = connectDatabase(config.databaseUrl, config.databasePoolSize);
await migrateDatabase(database);

// The delivery job sends pushes while it holds row locks. On a shared pool it would deadlock with
// requests that hold the remaining connections while they wait for those locks.
const pushDatabase = connectDatabase(config.databaseUrl, 1);

const app = await buildApp({
  config,
  database,
  clock: systemClock,
  smsSender: createHttpSmsSender(config.smsGateway),
  pushGateway: createPostgresPushGateway(pushDatabase),
  fileStorage: createDiskFileStorage(config.filesDirectory),
});

await serveUntilSignal(app, { host: config.host, port: config.port });
await Promise.all([database.$client.end(), pushDatabase.$client.end()]);
