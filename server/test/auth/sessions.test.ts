import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../src/common/calendar.ts';
import { sessions } from '../../src/database/schema/users.ts';
import { generatePhone } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { postAnonymously, signIn } from '../support/sign-in.ts';

const context = setUpTestContext();

function refreshSession(refreshToken: string) {
  return postAnonymously(context, '/auth/refresh', { refreshToken });
}

async function getProfileStatus(sessionToken: string) {
  const headers = { authorization: `Bearer ${sessionToken}` };
  return (await context.app.inject({ url: '/me', headers })).statusCode;
}

describe('sessions', () => {
  it('stores neither token in plain text', async () => {
    const { sessionToken, refreshToken } = await signIn(context, generatePhone());

    const storedText = JSON.stringify(await context.database.select().from(sessions));

    expect(storedText).not.toContain(sessionToken);
    expect(storedText).not.toContain(refreshToken);
  });

  it('expires a session token after 1 hour', async () => {
    const { sessionToken } = await signIn(context, generatePhone());

    context.clock.advanceSeconds(SECONDS_PER_HOUR);

    expect(await getProfileStatus(sessionToken)).toBe(401);
  });

  it('issues a valid session token on refresh', async () => {
    const { refreshToken } = await signIn(context, generatePhone());
    context.clock.advanceSeconds(89 * SECONDS_PER_DAY);

    const { sessionToken } = (await refreshSession(refreshToken)).json();

    expect(await getProfileStatus(sessionToken)).toBe(200);
  });

  it('expires a refresh token after 90 days', async () => {
    const { refreshToken } = await signIn(context, generatePhone());

    context.clock.advanceSeconds(90 * SECONDS_PER_DAY);

    expect((await refreshSession(refreshToken)).statusCode).toBe(401);
  });

  it('accepts a refresh token again while its successor is unused', async () => {
    const { refreshToken } = await signIn(context, generatePhone());

    await refreshSession(refreshToken);

    expect((await refreshSession(refreshToken)).statusCode).toBe(200);
  });

  it('refuses a refresh token once its successor is used', async () => {
    const { refreshToken } = await signIn(context, generatePhone());
    const successor = (await refreshSession(refreshToken)).json();

    await refreshSession(successor.refreshToken);

    expect((await refreshSession(refreshToken)).statusCode).toBe(401);
  });

  it('revokes both tokens on sign-out', async () => {
    const { sessionToken, refreshToken } = await signIn(context, generatePhone());

    await postAnonymously(context, '/auth/sign-out', { refreshToken });

    expect(await getProfileStatus(sessionToken)).toBe(401);
    expect((await refreshSession(refreshToken)).statusCode).toBe(401);
  });

  it('keeps the session of another device on sign-out', async () => {
    const phone = generatePhone();
    const firstDevice = await signIn(context, phone);
    const secondDevice = await signIn(context, phone);

    await postAnonymously(context, '/auth/sign-out', { refreshToken: firstDevice.refreshToken });

    expect(await getProfileStatus(secondDevice.sessionToken)).toBe(200);
  });
});
