import { describe, expect, it } from 'vitest';
import { serializeError } from '../../src/common/logging.ts';
import { createHttpSmsSender } from '../../src/gateways/http-sms-sender.ts';

describe('serializeError', () => {
  it.each(['+919123456789', '09123456789', '+91 91234 56789', '91234-56789'])(
    'redacts %s in the message and the stack',
    phone => {
      const serializedError = serializeError(new Error(`Invalid input "${phone}"`));

      expect(JSON.stringify(serializedError)).not.toContain('91234');
    },
  );

  it.each(['12345678-1234-4234-8234-123456789012', '127.0.0.1:5432'])('keeps %s', text => {
    expect(serializeError(new Error(text)).message).toBe(text);
  });
});

describe('the error of an SMS request', () => {
  it('omits a URL that cannot be parsed', async () => {
    const smsSender = createHttpSmsSender({
      urlTemplate: 'http://[/?to={{phoneDigits}}&code={{code}}',
      method: 'GET',
      headers: {},
      bodyFormat: 'json',
      timeoutMs: 1_000,
      messageTemplate: '{{code}}',
    });

    await expect(smsSender.sendCode('+919123456789', '654321')).rejects.toThrow(
      new Error('Request to SMS_GATEWAY_URL failed with ERR_INVALID_URL'),
    );
  });
});
