import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import { readSharedFile } from '../../../../dev/testing/readSharedFile';
import { createExpense } from '../../../../dev/testing/testExpenses';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, recordPayment, type TestAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();
let admin: TestAdmin;

beforeEach(async () => {
  admin = await createAdmin(server, { startMonth: '2026-03', corpusOpening: 5_000_000 });
});

async function openReports(startApp = renderApp) {
  await startApp(admin.device);
  await openTab('More');
  await pressControl('Reports');
}

describe('Reports', () => {
  it("shows the month's figures before any download", async () => {
    await recordPayment(admin);
    await createExpense(admin);

    await openReports();

    expect(await screen.findByText('₹51,000.00')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 flats paid')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('January 2027, Income ₹2,000.00, Expenses ₹1,000.00'),
    ).toBeOnTheScreen();
  });

  it("shares this month's report in three taps", async () => {
    await openReports();

    await pressControl('Share PDF');

    const { name, bytes } = await readSharedFile(admin.device);
    expect(name).toBe('Green-Meadows-Report-2027-01.pdf');
    expect(bytes.toString('latin1', 0, 4)).toBe('%PDF');
  });

  it.each([
    ['Share PDF', 'Green-Meadows-Yearly-report-2025-26.pdf'],
    ['Export to Excel', 'Green-Meadows-Books-2025-26.xlsx'],
  ])('shares an earlier year with %s', async (label, expectedName) => {
    await openReports();
    await pressControl('Yearly', 'radio');
    await pressControl('2025-26', 'radio');
    await screen.findByText(/Balance on 31 Mar 2026/i);

    await pressControl(label);

    expect((await readSharedFile(admin.device)).name).toBe(expectedName);
  });

  it('shows the progress of a download', async () => {
    admin.device.fileStore.downloadFile = ({ onProgress }) => new Promise(() => onProgress?.(0.4));
    await openReports();

    await pressControl('Share PDF');

    expect(await screen.findByRole('button', { name: 'Downloading 40%' })).toBeDisabled();
  });

  it('says when no money came in or went out', async () => {
    await openReports();

    expect(await screen.findByText(/No money came in or went out/)).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    admin.device.network.injectFault('dropRequest', /reports/);
    await openReports();
    await screen.findByText("Couldn't load this");
    admin.device.network.clearFault();

    await pressControl('Retry');

    expect(await screen.findByText('0 of 3 flats paid')).toBeOnTheScreen();
  });

  it('shows cached figures after an offline restart', async () => {
    await openReports();
    await screen.findByText('0 of 3 flats paid');
    await setOnline(admin.device, false);

    await openReports(restartApp);

    expect(await screen.findByText('0 of 3 flats paid')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline. Last updated/)).toBeOnTheScreen();
  });
});
