import { screen, waitFor, within } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { openTab, pressControl, renderApp } from '../../dev/testing/appDriver';
import { createUpiBuilding, type UpiBuilding } from '../../dev/testing/testClaims';
import { setUpTestServer } from '../../dev/testing/testServer';

const server = setUpTestServer();

defineFeature(loadFeature(`${__dirname}/04-claim-confirmation.feature`), test => {
  test("An admin confirms a resident's claim", ({ given, when, then, and }) => {
    let building: UpiBuilding;

    given('a resident submits an "I\'ve paid" claim', async () => {
      building = await createUpiBuilding(server);
      await renderApp(building.owner.device);
      await pressControl('Pay ₹2,000.00');
      await pressControl("I've paid");

      expect(await screen.findByText('Waiting for the committee')).toBeOnTheScreen();
      screen.unmount();
    });

    when('the admin confirms it', async () => {
      await renderApp(building.admin.device);
      await pressControl('Claims to confirm');
      await pressControl('Select A-101', 'checkbox');
      await pressControl('Confirm');
      await screen.findByText('No claims to confirm');
    });

    then('the flat shows paid', async () => {
      await pressControl('Back');
      await openTab('Collections');

      const row = await screen.findByRole('button', { name: 'A-101' });
      expect(within(row).getByText('Paid')).toBeOnTheScreen();
    });

    and('the resident gets a push', async () => {
      await waitFor(async () => {
        const response = await fetch(`${server.url}/dev/pushes?userId=${building.owner.userId}`);
        expect((await response.json()).items).toMatchObject([{ title: 'Payment confirmed' }]);
      });
    });
  });
});
