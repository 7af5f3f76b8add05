import { parseArgs } from 'node:util';
import { serveUntilSignal } from '../src/lifecycle.ts';
import { buildDevApp } from './app.ts';
import { createTemporaryDatabase } from './database.ts';
import { seedDemoData } from './seed/seed-demo-data.ts';

// The server that app and browser tests start: a temporary database and a free port.
const { values: options } = parseArgs({
  options: { now: { type: 'string' }, seed: { type: 'boolean' } },
});

const { database, dropDatabase } = await createTemporaryDatabase();
try {
  const devApp = await buildDevApp(database);
  if (options.now) {
    devApp.clock.setNow(options.now);
  }
  if (options.seed) {
    await seedDemoData(devApp);
  }

  // Standard input also closes when the test process is killed.
  process.stdin.on('end', () => process.emit('SIGTERM')).resume();
  await serveUntilSignal(devApp.app, { host: '127.0.0.1', port: 0 });
} finally {
  await dropDatabase();
}
