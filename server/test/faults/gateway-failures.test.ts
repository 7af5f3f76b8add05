import { rm, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import type { SignInResult, TokenPair } from '../../src/modules/auth/schemas.ts';
import { createTestBuilding, generatePhone } from '../support/buildings.ts';
import { createImage } from '../support/files.ts';
import { getServer, setUpCluster } from './support/cluster.ts';
import { sendHttpRequest, type HttpRequest } from './support/http.ts';
import { POLL_OPTIONS } from './support/locks.ts';

const cluster = setUpCluster(1, { LOG_LEVEL: 'info', SMS_GATEWAY_TIMEOUT_MS: '2000' });

function sendPost<Body>(path: string, body: object, caller?: HttpRequest['caller']) {
  return sendHttpRequest<Body>(getServer(cluster), { method: 'POST', path, body, caller });
}

function sendGet(path: string, caller?: HttpRequest['caller']) {
  return sendHttpRequest(getServer(cluster), { method: 'GET', path, caller });
}

/** Waits for the entry of one more request, so that the log includes all earlier ones. */
async function readLog() {
  const { getOutput } = getServer(cluster);
  const offset = getOutput().length;
  await sendGet('/health');
  await expect.poll(() => getOutput().slice(offset), POLL_OPTIONS).toContain('/health');
  return getOutput();
}

function getNationalNumber(phone: string) {
  return phone.slice('+91'.length);
}

describe('an SMS gateway that does not respond', () => {
  it('gives 502 and logs the timeout without the number', async () => {
    const phone = generatePhone();
    cluster.deployment.smsGateway.unansweredPhones.add(phone);

    const response = await sendPost('/auth/sms/request', { phone });

    const log = await readLog();
    expect(response).toMatchObject({ status: 502, body: { code: 'sms_delivery_failed' } });
    expect(log).toContain('timeout of 2000 ms');
    expect(log).not.toContain(getNationalNumber(phone));
  });
});

describe('a files directory that cannot be written', () => {
  it('gives 503 and logs the cause', async () => {
    const { admin } = await createTestBuilding(cluster.context);
    await rm(cluster.deployment.filesDirectory, { recursive: true });
    await writeFile(cluster.deployment.filesDirectory, '');
    const body = new FormData();
    body.append('file', new Blob([await createImage().jpeg().toBuffer()]), 'bill.jpg');

    const response = await sendPost('/files', body, admin);

    expect(response).toMatchObject({ status: 503, body: { code: 'file_storage_failed' } });
    expect(await readLog()).toContain('ENOTDIR');
  });
});

describe('the log at level info', () => {
  it('omits the number, code and tokens of a sign-in', async () => {
    const phone = generatePhone();
    await sendPost('/auth/sms/request', { phone });
    const code = cluster.deployment.smsGateway.latestCodes.get(phone)!;
    const { body: session } = await sendPost<SignInResult>('/auth/sms/verify', { phone, code });
    await sendGet('/me', { identity: session });
    const { body: nextSession } = await sendPost<TokenPair>('/auth/refresh', session);

    const log = await readLog();

    expect(log).not.toContain(getNationalNumber(phone));
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
    for (const { sessionToken, refreshToken } of [session, nextSession]) {
      expect(log).not.toContain(sessionToken);
      expect(log).not.toContain(refreshToken);
    }
  });

  it('omits a join code', async () => {
    const { admin } = await createTestBuilding(cluster.context);
    const invite = { role: 'caretaker', phone: generatePhone() };
    const { body } = await sendPost<{ code: string }>('/join-codes', invite, admin);

    await sendPost('/join', body, admin);

    expect(await readLog()).not.toContain(body.code);
  });

  it.each(['/expenses?search=', '/expenses/', '/unknown/', '/expenses/%E0'])(
    'omits a phone number after %s',
    async pathPrefix => {
      const { admin } = await createTestBuilding(cluster.context);
      const nationalNumber = getNationalNumber(generatePhone());

      await sendGet(pathPrefix + nationalNumber, admin);

      expect(await readLog()).not.toContain(nationalNumber);
    },
  );

  it('omits the phone number in a row that PostgreSQL rejects', async () => {
    const { admin } = await createTestBuilding(cluster.context);
    const phone = generatePhone();
    await cluster.context.database.execute('alter table vendors add check (phone is null)');

    const { status } = await sendPost('/vendors', { name: 'Ravi', trade: 'Plumber', phone }, admin);

    expect(status).toBe(500);
    expect(await readLog()).not.toContain(getNationalNumber(phone));
  });
});
