import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
  waitForLongPoll,
} from '../../../../dev/testing/appDriver';
import { describeListStates } from '../../../../dev/testing/describeListStates';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import {
  createAdmin,
  createMember,
  type TestAdmin,
  type TestUser,
} from '../../../../dev/testing/testUsers';

const CONTENT = { title: 'Lift service', body: 'Use the stairs on Monday.' };

const server = setUpTestServer();
let admin: TestAdmin;
let owner: TestUser;

beforeEach(async () => {
  admin = await createAdmin(server);
  owner = await createMember(server, admin);
});

function publishAnnouncement() {
  return admin.api.publishAnnouncement({ query: admin.query, body: CONTENT });
}

async function openAdminList() {
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Announcements');
}

async function fillNewAnnouncement() {
  await openAdminList();
  await pressControl('Post announcement');
  await fillField('Title', CONTENT.title);
  await fillField('Message', CONTENT.body);
}

describeListStates('Notices', {
  getDevice: () => owner.device,
  requestPattern: /GET \/announcements$/,
  emptyTitle: 'Nothing posted yet',
  createItem: publishAnnouncement,
  itemText: CONTENT.title,
});

describe('Post announcement', () => {
  it("puts the announcement on a resident's list as unread", async () => {
    await fillNewAnnouncement();
    await pressControl('Publish');
    await screen.findByText('Announcement published');

    await restartApp(owner.device);
    await openTab('Notices');

    expect(await screen.findByRole('button', { name: CONTENT.title })).toHaveTextContent(/New/);
  });

  it('requires a title and a message', async () => {
    await openAdminList();
    await pressControl('Post announcement');

    await pressControl('Publish');

    expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
  });

  it('shows progress while saving', async () => {
    await fillNewAnnouncement();
    admin.device.network.injectFault('hold', /POST \/announcements/);

    await pressControl('Publish');

    expect(await screen.findByRole('button', { name: 'Publish', busy: true })).toBeDisabled();
  });

  it('keeps the text when saving fails', async () => {
    await fillNewAnnouncement();
    admin.device.network.injectFault('dropRequest', /POST \/announcements/);

    await pressControl('Publish');

    expect(await screen.findByText(/We couldn't reach Nilayam/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(CONTENT.body);
  });
});

describe('Announcement for a resident', () => {
  it('arrives as a notification', async () => {
    await renderApp(owner.device);
    await waitForLongPoll(owner.device);

    await publishAnnouncement();

    await waitFor(() => expect(owner.device.notifier.displayNotification).toHaveBeenCalledTimes(1));
  });

  describe('when opened', () => {
    beforeEach(async () => {
      await publishAnnouncement();
      await renderApp(owner.device);
      await openTab('Notices');
      await pressControl(CONTENT.title);
      await screen.findByRole('button', { name: 'Share' });
    });

    it('is marked read', async () => {
      await pressControl('Back');

      await waitFor(() =>
        expect(screen.getByRole('button', { name: CONTENT.title })).not.toHaveTextContent(/New/),
      );
    });

    it('is shared as text', async () => {
      await pressControl('Share');

      expect(owner.device.shareSheet.shareText).toHaveBeenCalledWith(
        'Lift service\n\nUse the stairs on Monday.\n\nGreen Meadows · 12 Jan 2027',
      );
    });

    it('has no admin actions', () => {
      expect(screen.queryByRole('button', { name: /Edit|Pin|Delete/ })).toBeNull();
    });
  });
});

describe('Announcement for an admin', () => {
  beforeEach(async () => {
    await publishAnnouncement();
    await openAdminList();
    await pressControl(CONTENT.title);
    await screen.findByRole('button', { name: 'Share' });
  });

  it('is marked as edited after an edit', async () => {
    await pressControl('Edit announcement');
    await fillField('Message', 'Moved to Tuesday.');
    await pressControl('Save');

    expect(await screen.findByText(/^Edited/)).toBeOnTheScreen();
    expect(screen.getByText('Moved to Tuesday.')).toBeOnTheScreen();
  });

  it('can be pinned', async () => {
    await pressControl('Pin to top');

    expect(await screen.findByText('Pinned')).toBeOnTheScreen();
  });

  it('says why pinning fails offline', async () => {
    await setOnline(admin.device, false);

    await pressControl('Pin to top');

    expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressControl('Delete announcement');
    await screen.findByText(/Nobody will be able to open it again/);
    await pressControl('Delete');

    expect(await screen.findByText('Nothing posted yet')).toBeOnTheScreen();
  });
});

describe("a resident's Home", () => {
  it('opens the newest announcement', async () => {
    await publishAnnouncement();
    const body = { title: 'Water cut', body: 'No water on Friday.' };
    await admin.api.publishAnnouncement({ query: admin.query, body });
    await renderApp(owner.device);
    await screen.findByText(body.title);
    expect(screen.queryByText(CONTENT.title)).toBeNull();

    await pressControl(/Water cut/);

    await screen.findByRole('button', { name: /^Share/ });
    expect(screen.getByText(body.body)).toBeOnTheScreen();
  });

  it('offers no retry for an announcement that was deleted', async () => {
    const { id } = (await publishAnnouncement()).data;
    await renderApp(owner.device);
    await screen.findByText(CONTENT.title);
    await admin.api.deleteAnnouncement({ query: admin.query, path: { id } });

    await pressControl(/Lift service/);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('a version conflict', () => {
  it("keeps the draft and the other admin's title", async () => {
    const { id, version } = (await publishAnnouncement()).data;
    const target = { query: admin.query, path: { id } };
    await openAdminList();
    await pressControl(/Lift service/);
    await pressControl('Edit announcement');
    await fillField('Message', 'Moved to Tuesday.');
    await admin.api.updateAnnouncement({
      ...target,
      body: { version, title: 'Lift repair', body: 'Cancelled.' },
    });
    await pressControl('Save');
    await screen.findByText('Someone else just changed this');

    await pressControl('Save');

    await screen.findByText('Announcement updated');
    expect((await admin.api.getAnnouncement(target)).data).toMatchObject({
      title: 'Lift repair',
      body: 'Moved to Tuesday.',
    });
  });
});
