import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { TEST_NOW } from '../../../../dev/testing/startTestServer';
import { setServerClock, setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

beforeEach(async () => {
  await setServerClock(server, '2027-01-10T10:00:00+05:30');
  const { api, query, device } = await createAdmin(server);
  await api.updateSettings({ query, body: { lateFeeEnabled: true, lateFee: 10_000 } });
  await setServerClock(server, TEST_NOW);
  await renderApp(device);
  await openTab('Collections');
  await pressControl('A-101');
  await screen.findByText('Record ₹2,100.00');
});

describe('the late fee in Record payment', () => {
  it('marks the flat paid with ₹2,000 when the fee is waived', async () => {
    await pressControl('Waive or change');
    await pressControl('Waive the fee');

    await pressControl('Record ₹2,000.00');

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });

  it('marks the flat paid with ₹2,050 when the fee is changed to ₹50', async () => {
    await pressControl('Waive or change');
    await fillField('Fee for this month', '50');
    await pressControl('Done');

    await pressControl('Record ₹2,050.00');

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });

  it('says that a payment dated before the due day cancels the fee', async () => {
    await pressControl(/^Date/);

    await fillField('Date picker', '2027-01-09');

    expect(await screen.findByText(/the ₹100.00 late fee is waived/)).toBeOnTheScreen();
  });
});
