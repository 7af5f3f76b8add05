import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { openTab, pressControl, renderApp } from '../../dev/testing/appDriver';
import { readSharedPdfText } from '../../dev/testing/readSharedFile';
import { setUpTestServer } from '../../dev/testing/testServer';
import {
  createAdmin,
  createMember,
  type TestAdmin,
  type TestUser,
} from '../../dev/testing/testUsers';

const server = setUpTestServer();

async function getRole({ api }: TestUser) {
  return (await api.listBuildings()).data.items[0]?.role;
}

defineFeature(loadFeature(`${__dirname}/11-handover.feature`), test => {
  test('An admin hands over the books to a member', ({ given, when, then, and }) => {
    let admin: TestAdmin;
    let member: TestUser;

    given('a building with an admin and a member', async () => {
      admin = await createAdmin(server);
      member = await createMember(server, admin);
      await renderApp(admin.device);
    });

    when('the admin hands over to the member', async () => {
      await openTab('More');
      await pressControl('Handover');
      await pressControl('Hand over the books');
      await pressControl('Meera Nair');
      await pressControl('Hand over');
      await pressControl('Yes, hand over');
      await screen.findByText('Meera Nair has the books now');
    });

    then('the member has the admin role', async () => {
      expect(await getRole(member)).toBe('admin');
    });

    and('the old admin has the resident role', async () => {
      expect(await screen.findByText('Notices', { includeHiddenElements: true })).toBeOnTheScreen();
      expect(await getRole(admin)).toBe('resident');
    });

    and('the audit PDF is produced', async () => {
      await pressControl('Share audit report');

      expect(await readSharedPdfText(admin.device)).toContain(
        'Handed over by Anita Rao Taken over by Meera Nair',
      );
    });
  });
});
