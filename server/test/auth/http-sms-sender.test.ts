import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createHttpSmsSender,
  type HttpSmsSenderOptions,
} from '../../src/gateways/http-sms-sender.ts';

async function startGateway(
  options: Partial<HttpSmsSenderOptions> = {},
  sendResponse: (response: ServerResponse) => unknown = response => response.end('queued'),
) {
  const requests: { url?: string; apiKey: unknown; body: string }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({
      url: request.url,
      apiKey: request.headers['x-key'],
      body: await text(request),
    });
    sendResponse(response);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, 'listening');

  const sender = createHttpSmsSender({
    urlTemplate: `http://127.0.0.1:${(server.address() as AddressInfo).port}/send?to={{phone}}`,
    method: 'POST',
    headers: { 'x-key': 'secret' },
    bodyFormat: 'json',
    successPattern: /queued/,
    timeoutMs: 5_000,
    messageTemplate: '"{{code}}" & more',
    ...options,
  });
  return { requests, sendCode: () => sender.sendCode('+919123456789', '123456') };
}

describe('HTTP SMS sender', () => {
  it('sends the configured headers to the percent-encoded URL', async () => {
    const { requests, sendCode } = await startGateway({ method: 'GET' });

    await sendCode();

    expect(requests).toEqual([{ url: '/send?to=%2B919123456789', apiKey: 'secret', body: '' }]);
  });

  it('escapes values in a JSON body', async () => {
    const bodyTemplate = '{"to":"{{phoneDigits}}","text":"{{message}}"}';
    const { requests, sendCode } = await startGateway({ bodyTemplate });

    await sendCode();

    expect(JSON.parse(requests[0]!.body)).toEqual({ to: '919123456789', text: '"123456" & more' });
  });

  it('escapes values in a form body', async () => {
    const options = { bodyFormat: 'form', bodyTemplate: 'text={{message}}' } as const;
    const { requests, sendCode } = await startGateway(options);

    await sendCode();

    expect(new URLSearchParams(requests[0]!.body).get('text')).toBe('"123456" & more');
  });

  it('rejects a 200 response that does not match the success pattern', async () => {
    const { sendCode } = await startGateway({}, response => response.end('no credit'));

    await expect(sendCode()).rejects.toThrow('SMS_GATEWAY_SUCCESS_PATTERN');
  });

  it('rejects an error status without a retry', async () => {
    const { requests, sendCode } = await startGateway({}, response =>
      response.writeHead(503).end(),
    );

    await expect(sendCode()).rejects.toThrow('status 503');
    expect(requests).toHaveLength(1);
  });

  it('rejects after the timeout when the gateway does not respond', async () => {
    const { sendCode } = await startGateway({ timeoutMs: 50 }, () => {});

    await expect(sendCode()).rejects.toThrow('timeout');
  });
});
