import { serveUntilSignal } from '../src/lifecycle.ts';
import { buildDevApp, type DevApp } from './app.ts';
import { createTemporaryDatabase } from './database.ts';

/** Serves the dev app on a temporary database and a free port, until standard input closes. */
export async function serveTemporaryApp(
  prepareApp: (devApp: DevApp) => Promise<void>,
): Promise<void> {
  const { database, dropDatabase } = await createTemporaryDatabase();
  try {
    const devApp = await buildDevApp(database);
    await prepareApp(devApp);

    // Standard input also closes when the parent process is killed.
    process.stdin.on('end', () => process.emit('SIGTERM')).resume();
    await serveUntilSignal(devApp.app, { host: '127.0.0.1', port: 0 });
  } finally {
    await dropDatabase();
  }
}
