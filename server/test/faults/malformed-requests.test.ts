import { describe, expect, it } from 'vitest';
import { createTestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';

const context = setUpTestContext();

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=part';
const FILE_PART =
  '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-';

describe('a malformed request', () => {
  it.each([
    ['truncated JSON', '/expenses', JSON_TYPE, '{"amount":'],
    ['deeply nested JSON', '/expenses', JSON_TYPE, '['.repeat(100_000) + ']'.repeat(100_000)],
    ['a __proto__ key', '/expenses', JSON_TYPE, '{"__proto__":{}}'],
    ['an unsupported content type', '/expenses', 'application/xml', '<expense/>'],
    ['JSON in place of an upload', '/files', JSON_TYPE, '{"file":"text"}'],
    ['an upload without a boundary', '/files', 'multipart/form-data', FILE_PART],
    ['an upload without parts', '/files', MULTIPART_TYPE, 'text'],
    ['a truncated upload', '/files', MULTIPART_TYPE, FILE_PART],
  ])('gives validation_failed for %s', async (_description, url, contentType, body) => {
    const { admin } = await createTestBuilding(context);

    const response = await admin.sendRequest({
      method: 'POST',
      url,
      body,
      headers: { 'content-type': contentType },
    });

    expect(response.json()).toMatchObject({ code: 'validation_failed' });
  });

  it('gives validation_failed for an invalid percent-encoding', async () => {
    const response = await context.app.inject('/payments/%E0');

    expect(response.json()).toMatchObject({ code: 'validation_failed' });
  });
});
