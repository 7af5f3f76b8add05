import { setServerClock, setUpTestServer } from '../../../../dev/testing/testServer';
import { createSignedInUser } from '../../../../dev/testing/testUsers';
import { createServices } from '../../../app/bootstrap/createServices';

const server = setUpTestServer();
const NEXT_DAY = '2027-01-13T04:11:00Z';

async function restoreSessionAt(now: string) {
  const { device } = await createSignedInUser(server);
  await setServerClock(server, now);
  return { device, ...(await createServices(device)) };
}

describe('session', () => {
  it('refreshes once for five parallel 401 responses', async () => {
    const { api, device } = await restoreSessionAt(NEXT_DAY);

    await Promise.all([1, 2, 3, 4, 5].map(() => api.getProfile()));

    expect(device.network.requestLog.filter(line => line === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('stays valid when the response to a refresh is lost', async () => {
    const { api, device } = await restoreSessionAt(NEXT_DAY);
    device.network.injectFault('dropResponse', /refresh/);
    await expect(api.getProfile()).rejects.toMatchObject({ code: 'server_unreachable' });

    device.network.clearFault();

    expect((await api.getProfile()).data.name).toBe('Anita Rao');
  });

  it('resends the body of a request after the refresh', async () => {
    const { api } = await restoreSessionAt(NEXT_DAY);

    const { data } = await api.updateProfile({ body: { name: 'A. Rao' } });

    expect(data.name).toBe('A. Rao');
  });

  it('ends when the refresh token has expired', async () => {
    const { api, sessionStore } = await restoreSessionAt('2027-06-01T00:00:00Z');

    await expect(api.getProfile()).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(sessionStore.getSession()).toBeNull();
  });

  it('keeps the refresh token out of plain storage', async () => {
    const { device, sessionStore } = await createSignedInUser(server);

    const refreshToken = await sessionStore.getRefreshToken();

    expect(await device.storage.getItem('session')).not.toContain(refreshToken);
  });
});
