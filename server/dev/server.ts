import path from 'node:path';
import { connectDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { users } from '../src/database/schema/users.ts';
import { createDiskFileStorage } from '../src/gateways/disk-file-storage.ts';
import { serveUntilSignal } from '../src/lifecycle.ts';
import { buildDevApp } from './app.ts';
import { createDatabaseIfMissing, DATABASE_URL } from './database.ts';
import { seedDemoData } from './seed/seed-demo-data.ts';

await createDatabaseIfMissing().catch((error: NodeJS.ErrnoException) => {
  const { host } = new URL(DATABASE_URL);
  const cause = error.message || error.code;
  console.error(`Cannot use PostgreSQL at ${host} (${cause}). Start it, or set DATABASE_URL.`);
  process.exit(1);
});

const database = connectDatabase(DATABASE_URL);
await migrateDatabase(database);

const filesDirectory = path.join(import.meta.dirname, '../.files');
const devApp = await buildDevApp(database, createDiskFileStorage(filesDirectory));
if ((await database.$count(users)) === 0) {
  console.log('Seeding the demo buildings');
  await seedDemoData(devApp);
}
devApp.smsSender.onSend = ({ phone, code }) => console.log(`SMS code for ${phone}: ${code}`);

await serveUntilSignal(devApp.app, { host: '127.0.0.1', port: Number(process.env.PORT ?? 3000) });
await database.$client.end();
