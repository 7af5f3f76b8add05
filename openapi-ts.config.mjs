import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: {
    path: './src/shared/infrastructure/api/generated',
    // The client's unused server-sent events code needs DOM types, which the app does not load.
    header: ['// @ts-nocheck', '// Generated from server/openapi.json by `npm run generate:api`.'],
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    {
      name: '@hey-api/sdk',
      auth: false,
      operations: { strategy: 'single', containerName: 'NilayamApi' },
    },
  ],
});
