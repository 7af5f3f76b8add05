import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Builds the preview, serves it on a free port and sets `PREVIEW_URL`. Returns the teardown. */
export default async function servePreview() {
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'nilayam-preview-'));
  const config = {
    configFile: path.join(__dirname, '../../dev/preview/vite.config.mts'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0, proxy: {} },
  } as const;

  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
