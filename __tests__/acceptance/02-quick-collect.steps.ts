import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { openTab, pressControl, renderApp } from '../../dev/testing/appDriver';
import { setUpTestServer } from '../../dev/testing/testServer';
import { createAdmin, type TestAdmin } from '../../dev/testing/testUsers';

const server = setUpTestServer();

defineFeature(loadFeature(`${__dirname}/02-quick-collect.feature`), test => {
  test('An admin collects from every pending flat at once', ({ given, when, then, and }) => {
    let admin: TestAdmin;

    given('3 flats are pending', async () => {
      admin = await createAdmin(server);
      await renderApp(admin.device);
      await openTab('Collections');

      expect(await screen.findAllByText('Pending')).toHaveLength(3);
    });

    when('the admin quick-collects all 3 by cash', async () => {
      await pressControl('Select all');
      await pressControl('Quick collect');
      await pressControl('Cash', 'radio');
      await pressControl('Record ₹6,000.00');
    });

    then('all 3 show paid', async () => {
      expect(await screen.findAllByText('Paid')).toHaveLength(3);
    });

    and('3 audit entries exist', async () => {
      const { data } = await admin.api.listAuditEntries({
        query: { ...admin.query, entity: 'payment' },
      });

      const expectedEntry = { action: 'create', byUser: admin.userId, after: { method: 'cash' } };
      expect(data.items).toMatchObject([expectedEntry, expectedEntry, expectedEntry]);
    });
  });
});
