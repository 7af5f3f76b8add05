import { startTestServer, TEST_NOW, type TestServer } from './startTestServer';

/** Sets the server's clock and runs its scheduled jobs. */
export async function setServerClock(server: TestServer, now: string) {
  await fetch(`${server.url}/dev/clock`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ now }),
  });
}

export async function readSmsCode(server: TestServer, phone: string): Promise<string> {
  const response = await fetch(`${server.url}/dev/sms?phone=${encodeURIComponent(phone)}`);
  return (await response.json()).code;
}

/** Gives a test file its own server and database. Every test starts at `TEST_NOW`. */
export function setUpTestServer(options?: { hasDemoData: boolean }): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => setServerClock(server, TEST_NOW));
  afterAll(() => server.stopServer());

  return server;
}
