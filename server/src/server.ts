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
const database = connectDatabase(config.databaseUrl);
await migrateDatabase(database);

const app = await buildApp({
  config,
  database,
  clock: systemClock,
  smsSender: createHttpSmsSender(config.smsGateway),
  pushGateway: createPostgresPushGateway(database),
  fileStorage: createDiskFileStorage(config.filesDirectory),
});

await serveUntilSignal(app, { host: config.host, port: config.port });
await database.$client.end();
