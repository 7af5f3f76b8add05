import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { fillField, openTab, pressControl, renderApp } from '../../dev/testing/appDriver';
import { setServerClock, setUpTestServer } from '../../dev/testing/testServer';
import { createAdmin } from '../../dev/testing/testUsers';

const server = setUpTestServer();

defineFeature(loadFeature(`${__dirname}/05-late-fee.feature`), test => {
  test('An admin waives the fee of a flat that missed the due day', ({ given, when, then }) => {
    given('the late fee is ₹100 and the due day is 10', async () => {
      await setServerClock(server, '2027-01-10T23:45:00+05:30');
      const admin = await createAdmin(server, { flats: [{ blockName: 'A', number: '101' }] });
      await renderApp(admin.device);
      await openTab('More');
      await pressControl('Settings');
      await pressControl('Late fee');
      await pressControl('Charge a late fee', 'switch');
      await fillField('Fee amount', '100');
      await pressControl('Save');

      expect(await screen.findByText('₹100.00 after day 10')).toBeOnTheScreen();
    });

    when('a flat is unpaid on day 11', () => setServerClock(server, '2027-01-11T00:05:00+05:30'));

    then('it has a ₹100 late fee', async () => {
      await pressControl('Back');
      await pressControl('Overdue');
      await pressControl('A-101');

      expect(await screen.findByRole('button', { name: 'January late fee' })).toHaveTextContent(
        /₹100\.00/,
      );
      expect(await screen.findByText('₹2,100.00')).toBeOnTheScreen();
    });

    when('the admin waives the fee', async () => {
      await pressControl('January late fee');
      await pressControl('Waive this charge', 'switch');
      await pressControl('Save');
      await screen.findByText('January late fee waived');
    });

    then('the dues drop by ₹100', async () => {
      await pressControl('Record payment');

      expect(await screen.findByText('Record ₹2,000.00')).toBeOnTheScreen();
    });
  });
});
