import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function submitWithLostResponse() {
  const { device } = await createAdmin(server);
  await renderApp(device);
  await openTab('Collections');
  await pressControl('A-101');
  device.network.injectFault('dropResponse', /POST \/payments/);
  await pressControl('Record ₹2,000.00');
  await screen.findByText(/We couldn't reach Nilayam/);
  device.network.clearFault();
}

describe('a form whose response was lost', () => {
  it('warns on leaving that the record may be saved', async () => {
    await submitWithLostResponse();

    await pressControl('Back');

    expect(screen.getByText('This may have been saved')).toBeOnTheScreen();
  });

  it('offers no second save once the server reports the first one', async () => {
    await submitWithLostResponse();
    await fillField('Amount', '500');

    await pressControl('Record ₹500.00');

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record ₹500.00' })).toBeNull();
  });
});
