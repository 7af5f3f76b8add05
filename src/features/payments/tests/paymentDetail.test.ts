import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, recordPayment } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openPayment(amount = 200_000) {
  const admin = await createAdmin(server);
  const { id } = await recordPayment(admin, { amount });
  await renderApp(admin.device);
  await pressControl('A-101');
  return { ...admin, id };
}

describe('Payment detail', () => {
  it('shows the part of a payment that is an advance', async () => {
    await openPayment(250_000);

    expect(await screen.findByText('Advance')).toBeOnTheScreen();
    expect(screen.getByText('₹500.00')).toBeOnTheScreen();
  });

  it('shows both values of an edit and who made it', async () => {
    await openPayment();

    await pressControl('Edit payment');
    await fillField('Amount', '1200');
    await pressControl('Save');

    expect(await screen.findByText('Anita Rao changed the amount')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount changed from ₹2,000.00 to ₹1,200.00')).toBeOnTheScreen();
  });

  it('keeps the edit form open until the payment has refetched', async () => {
    const { device, id } = await openPayment();
    await pressControl('Edit payment');
    await fillField('Amount', '1200');
    device.network.injectFault('hold', /GET \/payments\//);
    device.network.requestLog.length = 0;

    await pressControl('Save');

    await waitFor(() => expect(device.network.requestLog).toContain(`GET /payments/${id}`));
    expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
  });

  it('reports an edit that another admin made first', async () => {
    const { api, query, id } = await openPayment();
    await pressControl('Edit payment');
    await api.updatePayment({ query, path: { id }, body: { version: 1, method: 'upi' } });

    await fillField('Amount', '1200');
    await pressControl('Save');

    expect(await screen.findByText(/Someone else just changed this/)).toBeOnTheScreen();
  });

  it('requires a reason to delete', async () => {
    await openPayment();
    await pressControl('Delete payment');

    await pressControl('Delete payment');

    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  });

  it('marks a deleted payment void', async () => {
    await openPayment();
    await pressControl('Delete payment');

    await pressControl('Cheque bounced');
    await pressControl('Delete payment');

    expect(await screen.findByText('Void')).toBeOnTheScreen();
  });
});
