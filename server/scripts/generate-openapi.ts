import { writeFile } from 'node:fs/promises';
import { DATABASE_URL } from '../dev/database.ts';
import { createDevDependencies } from '../dev/dependencies.ts';
import { buildApp } from '../src/app.ts';
import { connectDatabase } from '../src/database/connection.ts';

// The pool connects on its first query, and building the app runs none.
const app = await buildApp(createDevDependencies(connectDatabase(DATABASE_URL)));
await app.ready();

const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
