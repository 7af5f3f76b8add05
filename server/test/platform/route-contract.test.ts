import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { buildUnconnectedApp } from '../support/route-table.ts';

describe('route registration', () => {
  it('fails without an access rule', async () => {
    const app = await buildUnconnectedApp();
    const options = { schema: { response: { 200: z.string() } } };

    expect(() => app.get('/example', options, () => '')).toThrow('has no config.access');
  });

  it('fails without a response schema', async () => {
    const app = await buildUnconnectedApp();
    const options = { config: { access: 'public' as const } };

    expect(() => app.get('/example', options, () => '')).toThrow('has no schema.response');
  });

  it('has no /dev route in the production app', async () => {
    const app = await buildUnconnectedApp();

    expect((await app.inject('/dev/logins')).statusCode).toBe(404);
  });
});
