import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

const documentText = readFileSync('server/openapi.json', 'utf8');
const limits = JSON.parse(documentText).info['x-limits'];
const schemaHash = createHash('sha256').update(documentText).digest('hex').slice(0, 16);

writeFileSync(
  'src/shared/infrastructure/api/generated/constants.gen.ts',
  `// Generated from server/openapi.json by \`npm run generate:api\`.

export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;

export const API_SCHEMA_HASH = '${schemaHash}';
`,
);
