import { beforeEach, describe, expect, it } from 'vitest';
import { readBody, type ApiClient } from '../../dev/api-client.ts';
import { LIMITS } from '../../src/common/limits.ts';
import type { Announcement, AnnouncementSummary } from '../../src/modules/announcements/schemas.ts';
import {
  addTestMember,
  createTestBuilding,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { listInbox, runDeliveryJob } from '../support/notifications.ts';

const CONTENT = { title: 'No water on Sunday', body: 'The tank is being cleaned.' };

const context = setUpTestContext();
let building: TestBuilding;
let admin: ApiClient;
let owner: ApiClient;

beforeEach(async () => {
  building = await createTestBuilding(context);
  admin = building.admin;
  owner = await addTestMember(building, 'owner');
});

function publishAnnouncement(overrides: object = {}) {
  return readBody<Announcement>(admin.post('/announcements', { ...CONTENT, ...overrides }));
}

function listAnnouncements(client: ApiClient) {
  return listItems<AnnouncementSummary>(client, '/announcements');
}

describe('publishing an announcement', () => {
  it('pushes from the background job, not from the request', async () => {
    await publishAnnouncement();
    expect(context.pushGateway.listPushes(owner.identity.userId)).toEqual([]);

    await runDeliveryJob(context);

    expect(context.pushGateway.listPushes(owner.identity.userId)).toEqual([CONTENT]);
  });

  it('notifies neither the author nor a caretaker', async () => {
    const caretaker = await addTestMember(building, 'caretaker');

    await publishAnnouncement();

    expect([await listInbox(admin), await listInbox(caretaker)]).toEqual([[], []]);
  });

  it('notifies once when the request is repeated', async () => {
    const headers = { 'idempotency-key': 'key' };

    await admin.post('/announcements', CONTENT, headers);
    await admin.post('/announcements', CONTENT, headers);

    expect(await listInbox(owner)).toHaveLength(1);
  });

  it('truncates the notification between grapheme clusters', async () => {
    await publishAnnouncement({ body: `a${'🪔'.repeat(200)}` });

    expect(await listInbox(owner)).toMatchObject([{ body: `a${'🪔'.repeat(79)}…` }]);
  });

  it.each([
    ['a blank title', { title: ' ' }],
    ['a body over the limit', { body: 'a'.repeat(LIMITS.maxAnnouncementLength + 1) }],
  ])('returns 400 for %s', async (_name, overrides) => {
    const response = await admin.post('/announcements', { ...CONTENT, ...overrides });

    expect(response.statusCode).toBe(400);
  });
});

describe('changing an announcement', () => {
  it('shows an edit to residents without notifying again', async () => {
    const { id, version } = await publishAnnouncement();

    await readBody(admin.patch(`/announcements/${id}`, { version, title: 'Monday instead' }));

    expect(await listAnnouncements(owner)).toMatchObject([{ title: 'Monday instead' }]);
    expect(await listInbox(owner)).toHaveLength(1);
  });

  it('returns 409 for a stale version', async () => {
    const { id, version } = await publishAnnouncement();
    await admin.patch(`/announcements/${id}`, { version, title: 'First edit' });

    const response = await admin.patch(`/announcements/${id}`, { version, title: 'Second edit' });

    expect(response.statusCode).toBe(409);
  });

  it('deletes an announcement that has been read', async () => {
    const { id } = await publishAnnouncement();
    await owner.post(`/announcements/${id}/read`);

    await admin.delete(`/announcements/${id}`);

    expect(await listAnnouncements(owner)).toEqual([]);
  });

  it('returns 404 to the admin of another building', async () => {
    const url = `/announcements/${(await publishAnnouncement()).id}`;
    const { admin: otherAdmin } = await createTestBuilding(context);

    const responses = await Promise.all([
      otherAdmin.get(url),
      otherAdmin.post(`${url}/read`),
      otherAdmin.patch(url, { version: 1, title: 'Changed' }),
      otherAdmin.put(`${url}/pin`, { pinned: true }),
      otherAdmin.delete(url),
    ]);

    expect(responses.map(response => response.statusCode)).toEqual([404, 404, 404, 404, 404]);
  });
});

describe('reading announcements', () => {
  it('marks an announcement read for its reader only', async () => {
    const tenant = await addTestMember(building, 'tenant');
    const { id } = await publishAnnouncement();

    await owner.post(`/announcements/${id}/read`);

    expect(await listAnnouncements(owner)).toMatchObject([{ isUnread: false }]);
    expect(await listAnnouncements(tenant)).toMatchObject([{ isUnread: true }]);
  });

  it('does not mark announcements from before joining as unread', async () => {
    await publishAnnouncement();
    context.clock.setNow('2027-01-13T10:00:00+05:30');

    const tenant = await addTestMember(building, 'tenant');

    expect(await listAnnouncements(tenant)).toMatchObject([{ isUnread: false }]);
  });

  it('paginates pinned announcements first, then newest first', async () => {
    await publishAnnouncement({ title: 'First' });
    const { id } = await publishAnnouncement({ title: 'Second' });
    await publishAnnouncement({ title: 'Third' });
    await admin.put(`/announcements/${id}/pin`, { pinned: true });

    const firstPage = (await owner.get('/announcements', { limit: 1 })).json();
    const remainingItems = await listItems(owner, '/announcements', {
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toMatchObject([{ title: 'Second' }]);
    expect(remainingItems).toMatchObject([{ title: 'Third' }, { title: 'First' }]);
  });

  it('returns the newest as the latest, although an older one is pinned', async () => {
    await publishAnnouncement({ pinned: true });
    const { id } = await publishAnnouncement();

    expect(await readBody(owner.get('/announcements/latest'))).toMatchObject({
      announcement: { id },
    });
  });
});
