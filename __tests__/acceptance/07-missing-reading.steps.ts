import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { fillField } from '../../dev/testing/appDriver';
import { setUpTestServer } from '../../dev/testing/testServer';
import type { TestAdmin } from '../../dev/testing/testUsers';
import { createWaterAdmin, openWaterBilling, postWaterBill } from '../../dev/testing/testWater';

const server = setUpTestServer();

defineFeature(loadFeature(`${__dirname}/07-missing-reading.feature`), test => {
  test('A missing reading blocks the water bill', ({ given, when, then, and }) => {
    let admin: TestAdmin;

    given('one flat has no reading', async () => {
      admin = await createWaterAdmin(server, [10, null]);
    });

    when('the admin enters the tanker cost', async () => {
      await openWaterBilling(admin);
      await fillField('Tanker cost', '4000');
    });

    then('posting is blocked', async () => {
      expect(screen.getByRole('button', { name: 'Preview shares' })).toBeDisabled();
      await expect(postWaterBill(admin)).rejects.toMatchObject({ code: 'water_bill_blocked' });
    });

    and('the missing flat is named', () => {
      expect(screen.getByText('B-101 has no reading.')).toBeOnTheScreen();
    });
  });
});
