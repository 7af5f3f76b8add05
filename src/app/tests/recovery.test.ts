import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp } from '../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createAdmin } from '../../../dev/testing/testUsers';

const server = setUpTestServer();

function FailingDatePicker(): never {
  throw new Error('Simulated render error');
}

describe('a render error', () => {
  it('shows a recovery screen that leads back to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { device } = await createAdmin(server);
    await renderApp({ ...device, DatePicker: FailingDatePicker });
    await openTab('Collections');
    await pressControl('A-101');

    await pressControl(/^Date/);
    await pressControl('Start again');

    expect(await screen.findByText('Collected this month')).toBeOnTheScreen();
  });
});
