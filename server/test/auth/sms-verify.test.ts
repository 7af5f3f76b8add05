import { describe, expect, it } from 'vitest';
import { smsChallenges } from '../../src/database/schema/users.ts';
import { generatePhone } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { receiveCode, requestCode, signIn, verifyCode } from '../support/sign-in.ts';

const context = setUpTestContext();
const WRONG_CODE = 'XXXXXX';

async function sendWrongCodes(phone: string, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await verifyCode(context, phone, WRONG_CODE);
  }
}

describe('POST /auth/sms/verify', () => {
  it('treats three spellings of a number as one user', async () => {
    const first = await signIn(context, '9123456789');
    const second = await signIn(context, '09123456789');
    const third = await signIn(context, '+91 91234 56789');

    expect([second.user.id, third.user.id]).toEqual([first.user.id, first.user.id]);
  });

  it('stores only a hash of the code', async () => {
    const phone = generatePhone();
    const code = await receiveCode(context, phone);

    const rows = await context.database.select().from(smsChallenges);

    const challenge = rows.find(row => row.phone === phone)!;
    expect(challenge.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(challenge)).not.toContain(code);
  });

  it('refuses a wrong code with "Code not valid"', async () => {
    const phone = generatePhone();
    await receiveCode(context, phone);

    const response = await verifyCode(context, phone, WRONG_CODE);

    expect(response.json()).toEqual({ code: 'sms_code_invalid', message: 'Code not valid' });
  });

  it.each([
    [290, 200],
    [300, 401],
  ])('after %i seconds returns %i', async (elapsedSeconds, expectedStatus) => {
    const phone = generatePhone();
    const code = await receiveCode(context, phone);
    context.clock.advanceSeconds(elapsedSeconds);

    const response = await verifyCode(context, phone, code);

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('accepts a code once when it is sent twice concurrently', async () => {
    const phone = generatePhone();
    const code = await receiveCode(context, phone);

    const responses = await Promise.all([1, 2].map(() => verifyCode(context, phone, code)));

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 401]);
  });
});

describe('sign-in lock', () => {
  it('refuses the correct code after 5 wrong codes', async () => {
    const phone = generatePhone();
    const code = await receiveCode(context, phone);
    await sendWrongCodes(phone, 5);

    const response = await verifyCode(context, phone, code);

    expect(response.json().code).toBe('phone_locked');
  });

  it('evaluates only 5 of 20 concurrent wrong codes', async () => {
    const phone = generatePhone();
    await receiveCode(context, phone);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => verifyCode(context, phone, WRONG_CODE)),
    );

    expect(responses.filter(response => response.statusCode === 401)).toHaveLength(4);
  });

  it.each([
    [890, 429],
    [900, 204],
  ])('answers a code request %i seconds later with %i', async (elapsedSeconds, expectedStatus) => {
    const phone = generatePhone();
    await receiveCode(context, phone);
    await sendWrongCodes(phone, 5);
    context.clock.advanceSeconds(elapsedSeconds);

    const response = await requestCode(context, phone);

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('keeps the count of wrong codes when a new code is requested', async () => {
    const phone = generatePhone();
    await receiveCode(context, phone);
    await sendWrongCodes(phone, 4);
    context.clock.advanceSeconds(30);
    await receiveCode(context, phone);

    const response = await verifyCode(context, phone, WRONG_CODE);

    expect(response.json().code).toBe('phone_locked');
  });

  it('resets the count of wrong codes on a successful sign-in', async () => {
    const phone = generatePhone();
    const code = await receiveCode(context, phone);
    await sendWrongCodes(phone, 4);
    await verifyCode(context, phone, code);
    await receiveCode(context, phone);

    const response = await verifyCode(context, phone, WRONG_CODE);

    expect(response.json().code).toBe('sms_code_invalid');
  });

  it('keeps the existing sessions of a locked number', async () => {
    const phone = generatePhone();
    const { sessionToken } = await signIn(context, phone);
    await receiveCode(context, phone);
    await sendWrongCodes(phone, 5);

    const headers = { authorization: `Bearer ${sessionToken}` };
    const response = await context.app.inject({ url: '/me', headers });

    expect(response.statusCode).toBe(200);
  });
});
