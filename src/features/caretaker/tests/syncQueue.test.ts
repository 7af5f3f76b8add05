import { createStaffedBuilding, listTickedJobs } from '../../../../dev/testing/testCaretakers';
import { PICKED_PHOTO } from '../../../../dev/testing/testFiles';
import { readSmsCode, setServerClock, setUpTestServer } from '../../../../dev/testing/testServer';
import { createMember } from '../../../../dev/testing/testUsers';
import { createServices } from '../../../app/bootstrap/createServices';
import { sendQueuesInBackground } from '../../../app/bootstrap/sendQueuesInBackground';
import { buildQueuePrefix } from '../application/storageKeys';

const TICK = { type: 'tick', job: 'sweeping' } as const;

const server = setUpTestServer();

async function createOfflineStore() {
  const building = await createStaffedBuilding(server);
  const services = await createServices(building.device);
  const store = services.caretakerStores.getStore({
    userId: building.caretaker.userId,
    ...building.admin.query,
  });
  building.device.network.setOnline(false);

  async function reconnect() {
    await store.sendQueue();
    building.device.network.setOnline(true);
  }
  return { ...building, ...services, store, reconnect };
}

describe('sync queue', () => {
  it('is sent by the background task', async () => {
    const { admin, device, store, reconnect } = await createOfflineStore();
    await store.addItem(TICK);
    await reconnect();

    await sendQueuesInBackground(device);

    expect(await listTickedJobs(admin)).toEqual(['sweeping']);
  });

  it('outlives an expired session and is sent after the next sign-in', async () => {
    const { api, caretaker, caretakerStores, sessionStore, store, reconnect } =
      await createOfflineStore();
    const { phone } = caretaker;
    await store.addItem(TICK);
    await setServerClock(server, '2027-05-01T04:00:00Z');
    await reconnect();
    await store.sendQueue();
    expect(sessionStore.getSession()).toBeNull();

    await api.requestSmsCode({ body: { phone } });
    const { data } = await api.verifySmsCode({
      body: { phone, code: await readSmsCode(server, phone) },
    });
    await sessionStore.startSession(data.user.id, data);
    await caretakerStores.sendQueues();

    expect(store.queue.getEntries()).toMatchObject([{ item: TICK, status: 'sent' }]);
  });

  it("is not sent with another user's session", async () => {
    const { admin, sessionStore, store, reconnect } = await createOfflineStore();
    const colleague = await createMember(server, admin, { role: 'caretaker', flatId: undefined });
    await store.addItem(TICK);
    await reconnect();

    await sessionStore.startSession(colleague.userId, {
      ...colleague.sessionStore.getSession()!,
      refreshToken: 'unused',
    });
    await store.sendQueue();

    expect(await listTickedJobs(admin)).toEqual([]);
  });

  it('stores a corrected reading that was captured after the clock was set back', async () => {
    const { admin, device, store, reconnect } = await createOfflineStore();
    const item = { type: 'reading', flatId: admin.flats[0]!.id, month: '2027-01' } as const;
    await store.addItem({ ...item, reading: 4_280 });
    device.clock.getNow.mockReturnValue(Date.parse('2027-01-11T04:00:00Z'));
    await store.addItem({ ...item, reading: 428 });
    await reconnect();

    await store.refreshSnapshot();

    expect(store.snapshot.getValue()?.flats[0]?.readings).toEqual({ '2027-01': 428 });
  });

  it('uploads a photo whose temporary file has been deleted', async () => {
    const { admin, store, reconnect } = await createOfflineStore();
    const uri = URL.createObjectURL(await (await fetch(PICKED_PHOTO.file.uri)).blob());
    await store.addItem({ type: 'problem', note: 'Leak' }, { ...PICKED_PHOTO.file, uri });
    URL.revokeObjectURL(uri);
    await reconnect();

    await store.sendQueue();

    const { data } = await admin.api.listRequests({ query: admin.query });
    expect(data.items).toMatchObject([{ title: 'Leak', fileId: expect.any(String) }]);
  });

  it.each(['{"formatVersion":2,"value":{}}', '{"formatVer'])(
    'skips and keeps the unreadable entry %s',
    async text => {
      const { admin, device, store, reconnect } = await createOfflineStore();
      const key = `${buildQueuePrefix(store.owner)}unreadable`;
      await device.storage.setItem(key, text);
      await store.addItem(TICK);
      await reconnect();

      await store.refreshSnapshot();

      expect(await listTickedJobs(admin)).toEqual(['sweeping']);
      expect(await device.storage.getItem(key)).toBe(text);
    },
  );
});
