import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/appDriver';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import { setUpTestServer } from '../../../dev/testing/testServer';
import {
  createAdmin,
  createMember,
  createSignedInUser,
  signInDemoUser,
} from '../../../dev/testing/testUsers';
import { DEMO_LOGINS } from '../../../server/dev/seed/logins';
import { checkEveryRoute } from './checkEveryRoute';
import {
  ACCOUNT_CASES,
  AUTH_CASES,
  buildAdminCases,
  buildCaretakerCases,
  buildMemberCases,
  type RouteCases,
} from './routeCases';

// One test opens all routes of a navigator, because starting the app costs more than a screen.
jest.setTimeout(300_000);

const server = setUpTestServer({ hasDemoData: true });

async function listFailures(device: TestDevice, cases: RouteCases) {
  await renderApp(device);
  await screen.findAllByRole('button');
  return checkEveryRoute(cases);
}

describe('every route', () => {
  it('works before sign-in', async () => {
    expect(await listFailures(createTestDevice(server), AUTH_CASES)).toEqual([]);
  });

  it('needs a case', async () => {
    const failures = await listFailures(createTestDevice(server), { SignIn: AUTH_CASES.SignIn });

    expect(failures).toEqual(['VerifyCode: Error: routeCases.ts has no case for this route']);
  });

  it('works for a user without a building', async () => {
    const { device } = await createSignedInUser(server);

    expect(await listFailures(device, ACCOUNT_CASES)).toEqual([]);
  });

  it('works for a member without a profile', async () => {
    const { device } = await createMember(server, await createAdmin(server), { name: '' });

    expect(await listFailures(device, { Welcome: { expectedText: 'Your name' } })).toEqual([]);
  });

  it('works for a member who has not picked a building', async () => {
    const { device, sessionStore } = await createAdmin(server);
    await sessionStore.selectBuilding('a-building-that-was-left');

    expect(await listFailures(device, ACCOUNT_CASES)).toEqual([]);
  });

  it.each([
    ['admin', buildAdminCases],
    ['owner', buildMemberCases],
    ['caretaker', buildCaretakerCases],
  ] as const)('works for the %s', async (login, buildCases) => {
    const user = await signInDemoUser(server, DEMO_LOGINS[login]);

    expect(await listFailures(user.device, await buildCases(user))).toEqual([]);
  });
});
