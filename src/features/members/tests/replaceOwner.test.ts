import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../../dev/testing/appDriver';
import { openMenuItem } from '../../../../dev/testing/openMenuItem';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openMembersAfterRemoval() {
  const admin = await createAdmin(server);
  const seller = await createMember(server, admin);
  await admin.api.removeMember({ query: admin.query, path: { userId: seller.userId } });
  await openMenuItem(admin, 'Members');
  return { admin, seller };
}

async function replaceOwner(phone: string) {
  await pressControl('Replace the owner of A-101');
  await fillField("New owner's name", 'Kiran Reddy');
  await fillField("New owner's mobile", phone);
  await pressControl('Save');
}

describe('a removed listed owner', () => {
  it('is replaced by a buyer, who can then be invited', async () => {
    const { admin } = await openMembersAfterRemoval();

    await replaceOwner('9123456789');
    await pressControl('Invite the owner of A-101');

    expect(admin.device.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('+91 91234 56789'),
    );
  });

  it('cannot be replaced by the same number', async () => {
    const { seller } = await openMembersAfterRemoval();

    await replaceOwner(seller.phone);

    expect(await screen.findByText("This is the earlier owner's number.")).toBeOnTheScreen();
  });

  it('can be invited again', async () => {
    const { admin } = await openMembersAfterRemoval();
    await pressControl(/^A-101/);

    await pressControl('Invite them again');

    await waitFor(() => expect(admin.device.shareSheet.shareText).toHaveBeenCalled());
  });
});

describe('an edited listed number', () => {
  it.each([
    ['New owner', 'new_owner'],
    ['Corrected number', 'corrected_number'],
  ])('is saved with the answer "%s"', async (answer, ownerChange) => {
    const admin = await createAdmin(server, {
      flats: [{ number: '101', ownerPhone: '9123456789' }],
    });
    const httpAdapter = jest.spyOn(admin.device, 'httpAdapter');
    await openMenuItem(admin, 'Members');
    await pressControl(/^101/);
    await pressControl('Edit flat');
    await fillField("Owner's mobile", '9123456780');
    await pressControl('Save');

    await pressControl(answer);

    await screen.findByText(/^For \+91 91234 56780/);
    const [request] = httpAdapter.mock.calls.find(([{ method }]) => method === 'patch')!;
    expect(JSON.parse(request.data)).toEqual({ ownerPhone: '+919123456780', ownerChange });
  });
});
