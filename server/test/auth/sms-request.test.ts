import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestBuilding, generatePhone } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { requestCode } from '../support/sign-in.ts';

const context = setUpTestContext();

async function countAcceptedRequests(requestCount: number, intervalSeconds: number) {
  const phone = generatePhone();
  let acceptedCount = 0;
  for (let index = 0; index < requestCount; index += 1) {
    const response = await requestCode(context, phone);
    acceptedCount += response.statusCode === 204 ? 1 : 0;
    context.clock.advanceSeconds(intervalSeconds);
  }
  return acceptedCount;
}

describe('POST /auth/sms/request', () => {
  it.each(['912345678', '1234567890', 'phone', '91234567890123'])('refuses %s', async phone => {
    const response = await requestCode(context, phone);

    expect(response.json().code).toBe('validation_failed');
  });

  it('refuses a resend within 30 seconds', async () => {
    const phone = generatePhone();
    await requestCode(context, phone);
    context.clock.advanceSeconds(20);

    const response = await requestCode(context, phone);

    expect(response.json().code).toBe('sms_resend_too_soon');
  });

  it('sends 5 codes an hour to a number', async () => {
    expect(await countAcceptedRequests(7, 30)).toBe(5);
  });

  it('sends 15 codes a day to a number', async () => {
    expect(await countAcceptedRequests(17, 1_800)).toBe(15);
  });

  it('sends 100 codes an hour for an IP address', async () => {
    const responses = await Promise.all(
      Array.from({ length: 101 }, () => requestCode(context, generatePhone(), '127.0.0.2')),
    );

    expect(responses.filter(response => response.statusCode === 204)).toHaveLength(100);
  });

  it('allows an immediate retry after a gateway failure', async () => {
    const phone = generatePhone();
    vi.spyOn(context.smsSender, 'sendCode').mockRejectedValueOnce(new Error('Simulated timeout'));

    const responses = [await requestCode(context, phone), await requestCode(context, phone)];

    expect(responses.map(response => response.statusCode)).toEqual([502, 204]);
  });
});

describe('foreign numbers', () => {
  it('answers 204 without an SMS for an unlisted number', async () => {
    const response = await requestCode(context, '+12025550100');

    expect(response.statusCode).toBe(204);
    expect(context.smsSender.findLatestMessage('+12025550100')).toBeUndefined();
  });

  it('sends an SMS to a number on a flat list', async () => {
    await createTestBuilding(context, { flats: [{ number: '1', ownerPhone: '+12025550143' }] });

    await requestCode(context, '+1 202 555 0143');

    expect(context.smsSender.findLatestMessage('+12025550143')).toBeDefined();
  });

  it('sends no SMS past the daily limit of the server', async () => {
    const { foreignSmsDailyLimit } = context.config;
    onTestFinished(() => void Object.assign(context.config, { foreignSmsDailyLimit }));
    context.config.foreignSmsDailyLimit = 0;
    await createTestBuilding(context, { flats: [{ number: '1', ownerPhone: '+12025550144' }] });

    await requestCode(context, '+12025550144');

    expect(context.smsSender.findLatestMessage('+12025550144')).toBeUndefined();
  });
});
