/** The server that app and browser tests start. */
import { parseArgs } from 'node:util';
import { seedDemoData } from './seed/seed-demo-data.ts';
import { serveTemporaryApp } from './temporary-app.ts';

const { values: options } = parseArgs({
  options: { now: { type: 'string' }, seed: { type: 'boolean' } },
});

await serveTemporaryApp(async devApp => {
  if (options.now) {
    devApp.clock.setNow(options.now);
  }
  if (options.seed) {
    await seedDemoData(devApp);
  }
});
