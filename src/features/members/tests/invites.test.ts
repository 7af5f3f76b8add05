import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressControl, restartApp } from '../../../../dev/testing/appDriver';
import { openMenuItem } from '../../../../dev/testing/openMenuItem';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import {
  createAdmin,
  createMember,
  createSignedInUser,
  type TestUser,
} from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

function expectSharedText({ device }: TestUser, expectedText: string | RegExp) {
  return waitFor(() =>
    expect(device.shareSheet.shareText).toHaveBeenCalledWith(expect.stringMatching(expectedText)),
  );
}

async function openMembersWithListedOwner() {
  const admin = await createAdmin(server, { flats: [{ number: '101', ownerPhone: '9123456789' }] });
  await openMenuItem(admin, 'Members');

  async function readCode() {
    const { data } = await admin.api.getHousehold({
      query: admin.query,
      path: { id: admin.flats[0]!.id },
    });
    return data.ownerInvites[0]?.code;
  }
  return { admin, readCode };
}

describe('owner invites', () => {
  it("asks for the owner's number when the flat has none", async () => {
    const admin = await createAdmin(server);
    await openMenuItem(admin, 'Members');

    await pressControl('Invite the owner of A-101');
    await fillField("Owner's mobile", '91234 56789');
    await pressControl('Share invite');

    await expectSharedText(
      admin,
      /A-101[^]*\+91 91234 56789 and enter this code by 19 Jan 2027:\n\n\w{8}$/,
    );
  });

  it('shares the current code of a listed owner', async () => {
    const { admin, readCode } = await openMembersWithListedOwner();
    const expectedCode = await readCode();

    await pressControl('Invite the owner of 101');

    await expectSharedText(admin, expectedCode!);
  });

  it('replaces a code after a confirmation', async () => {
    const { readCode } = await openMembersWithListedOwner();
    const previousCode = await readCode();
    await pressControl('101');

    await pressControl('New code');
    await pressControl('New code');

    await screen.findByText('The new code is ready to share');
    expect(await readCode()).not.toBe(previousCode);
  });

  it('issues a code when a revoked invite is shared again', async () => {
    const { admin } = await openMembersWithListedOwner();
    await pressControl('101');
    await pressControl('Withdraw invite');
    await pressControl('Withdraw invite');
    await screen.findByText(/The last code no longer works/);

    await pressControl('Share invite');

    await expectSharedText(admin, /\n\w{8}$/);
  });
});

describe('caretaker invites', () => {
  it('keeps the typed number after a failure, and shares on retry', async () => {
    const admin = await createAdmin(server);
    await openMenuItem(admin, 'Members');
    await openTab('Caretakers');
    await pressControl('Invite a caretaker');
    await fillField("Caretaker's mobile", '91234 56789');
    admin.device.network.injectFault('dropResponse', /POST \/join-codes/);
    await pressControl('Share invite');
    await screen.findByText(/We couldn't reach Nilayam/);
    admin.device.network.clearFault();

    await pressControl('Share invite');

    await expectSharedText(admin, /as the caretaker[^]*Sign in with \+91 91234 56789/);
  });
});

describe('My tenant', () => {
  it("shares a tenant code for the owner's flat", async () => {
    const owner = await createMember(server, await createAdmin(server));
    await openMenuItem(owner, 'My tenant');

    await pressControl('Invite a tenant');
    await fillField("Tenant's mobile", '91234 56789');
    await pressControl('Share invite');

    await expectSharedText(owner, 'as a tenant of A-101');
    expect(await screen.findByText('For +91 91234 56789, until 19 Jan')).toBeOnTheScreen();
  });

  it('removes a tenant after a confirmation', async () => {
    const admin = await createAdmin(server);
    const owner = await createMember(server, admin);
    await createMember(server, { ...admin, api: owner.api }, { role: 'tenant', name: 'Karthik' });
    await openMenuItem(owner, 'My tenant');

    await pressControl('Remove Karthik');
    await pressControl('Remove from flat');

    expect(await screen.findByText('No tenant yet')).toBeOnTheScreen();
  });
});

describe('the invite message', () => {
  it('links to the configured install page', async () => {
    const admin = await createAdmin(server, {
      flats: [{ number: '101', ownerPhone: '9123456789' }],
    });
    const device = { ...admin.device, appInstallUrl: 'https://example.com/app' };
    await openMenuItem({ ...admin, device }, 'Members');

    await pressControl('Invite the owner of 101');

    await expectSharedText(admin, 'Get the app: https://example.com/app');
  });

  it('can be pasted whole into Join', async () => {
    const owner = await createSignedInUser(server);
    const admin = await createAdmin(server, {
      flats: [{ number: '101', ownerPhone: owner.phone }],
    });
    await openMenuItem(admin, 'Members');
    await pressControl('Invite the owner of 101');
    await restartApp(owner.device);

    await fillField('Join code', admin.device.shareSheet.shareText.mock.lastCall![0]);
    await pressControl('Join');

    expect(await screen.findByText('January maintenance')).toBeOnTheScreen();
  });
});

describe('an invite that cannot be redeemed', () => {
  it('shows an error under the number', async () => {
    const admin = await createAdmin(server);
    await openMenuItem(admin, 'Members');
    await openTab('Caretakers');
    await pressControl('Invite a caretaker');
    await fillField("Caretaker's mobile", admin.phone);

    await pressControl('Share invite');

    expect(await screen.findByText(/belongs to a resident or admin/)).toBeOnTheScreen();
    expect(admin.device.shareSheet.shareText).not.toHaveBeenCalled();
  });
});
