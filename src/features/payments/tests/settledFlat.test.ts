import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, recordPayment } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

beforeEach(async () => {
  const admin = await createAdmin(server, { startMonth: '2026-11' });
  await recordPayment(admin);
  await recordPayment(admin, { amount: 400_000 });
  await renderApp(admin.device);
  await openTab('Collections');
  await pressControl('A-101');
});

describe('a flat with nothing due', () => {
  it('titles a payment of arrears by the months it covers', async () => {
    expect(await screen.findByText('November and December')).toBeOnTheScreen();
  });

  it('leads to its latest receipt', async () => {
    await pressControl('View latest receipt');

    expect(await screen.findByText('A-101 · Receipt 2')).toBeOnTheScreen();
  });

  it('leads to its statement', async () => {
    await pressControl('Statement');

    expect(await screen.findByText('Balance ₹0.00')).toBeOnTheScreen();
  });

  it('offers to record an advance', async () => {
    await pressControl('Record an advance');

    await fillField('Amount', '500');

    expect(await screen.findByText('₹500.00 kept as advance')).toBeOnTheScreen();
  });
});
