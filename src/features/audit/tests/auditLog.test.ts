import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember, recordPayment } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openAuditLog() {
  const admin = await createAdmin(server);
  await createMember(server, admin);
  await recordPayment(admin);
  await admin.api.updateSettings({ query: admin.query, body: { upiId: 'meadows@bank' } });
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Audit log');
}

describe('Audit log', () => {
  it('shows the old and new value of a setting', async () => {
    await openAuditLog();

    expect(
      await screen.findByLabelText('UPI ID changed from None to meadows@bank'),
    ).toBeOnTheScreen();
  });

  it('filters by record type', async () => {
    await openAuditLog();

    await pressControl('Record type: All records');
    await pressControl('Payment', 'radio');

    expect(await screen.findByText('Payment · A-101')).toBeOnTheScreen();
    expect(screen.getAllByText(/(added|changed) this$/)).toHaveLength(1);
  });

  it('filters by person', async () => {
    await openAuditLog();

    await pressControl('Person: Everyone');
    await pressControl('Meera Nair', 'radio');

    expect(await screen.findByText('Meera Nair added this')).toBeOnTheScreen();
    expect(screen.queryByText(/^Anita Rao/)).toBeNull();
  });
});
