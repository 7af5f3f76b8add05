import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { fillField, openTab, pressControl, renderApp } from '../../dev/testing/appDriver';
import { createExpense } from '../../dev/testing/testExpenses';
import { setUpTestServer } from '../../dev/testing/testServer';
import { createAdmin } from '../../dev/testing/testUsers';

const server = setUpTestServer();

defineFeature(loadFeature(`${__dirname}/03-audited-edit.feature`), test => {
  test('An admin corrects the amount of an expense', ({ given, when, then, and }) => {
    given('an expense of ₹1,000', async () => {
      const admin = await createAdmin(server);
      await createExpense(admin, { amount: 100_000, note: 'Terrace valve' });
      await renderApp(admin.device);
    });

    when('the admin edits its amount to ₹1,200', async () => {
      await openTab('Expenses');
      await pressControl('Terrace valve');
      await pressControl('Edit expense');
      await fillField('Amount', '1200');
      await pressControl('Save');
    });

    then('its history shows both values', async () => {
      expect(
        await screen.findByLabelText('Amount changed from ₹1,000.00 to ₹1,200.00'),
      ).toBeOnTheScreen();
    });

    and('its history shows who made the change', () => {
      expect(screen.getByText(/^Anita Rao changed/)).toBeOnTheScreen();
    });
  });
});
