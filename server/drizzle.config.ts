import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/database/schema',
  out: './migrations',
  dbCredentials: { url: process.env.DATABASE_URL ?? '' },
});
