import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface FakeSmsGateway {
  /** The value for `SMS_GATEWAY_URL`. */
  urlTemplate: string;
  /** By E.164 phone number. */
  latestCodes: Map<string, string>;
  /** A request for one of these numbers gets no response. */
  unansweredPhones: Set<string>;
  close: () => void;
}

/** An HTTP SMS gateway on a free loopback port. */
export async function startFakeSmsGateway(): Promise<FakeSmsGateway> {
  const latestCodes = new Map<string, string>();
  const unansweredPhones = new Set<string>();

  const server = createServer((request, response) => {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    const phone = query.get('phone') ?? '';
    latestCodes.set(phone, query.get('code') ?? '');
    if (!unansweredPhones.has(phone)) {
      response.end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    urlTemplate: `http://127.0.0.1:${port}/?phone={{phone}}&code={{code}}`,
    latestCodes,
    unansweredPhones,
    close: () => server.close().closeAllConnections(),
  };
}
