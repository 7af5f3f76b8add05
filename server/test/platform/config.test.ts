import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config.ts';

const EXAMPLE_ENVIRONMENT = {
  ...parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')),
  SMS_CODE_SECRET: 's'.repeat(32),
};

describe('parseConfig', () => {
  it('accepts .env.example once the secret is set', () => {
    expect(parseConfig(EXAMPLE_ENVIRONMENT).smsGateway.headers).toEqual({
      Authorization: 'Bearer api-key',
    });
  });

  it.each([{ SMS_GATEWAY_BODY_TEMPLATE: undefined }, { SMS_GATEWAY_METHOD: 'GET' }])(
    'refuses an SMS request without the number and code: %j',
    overrides => {
      expect(() => parseConfig({ ...EXAMPLE_ENVIRONMENT, ...overrides })).toThrow(
        'must contain {{phone}}',
      );
    },
  );

  it.each(['DATABASE_URL', 'SMS_CODE_SECRET', 'SMS_GATEWAY_URL'])('has no default for %s', name => {
    expect(() => parseConfig({ ...EXAMPLE_ENVIRONMENT, [name]: undefined })).toThrow(name);
  });

  it.each(['SMS_GATEWAY_HEADERS', 'SMS_GATEWAY_SUCCESS_PATTERN'])('names a malformed %s', name => {
    expect(() => parseConfig({ ...EXAMPLE_ENVIRONMENT, [name]: '(' })).toThrow(name);
  });
});
