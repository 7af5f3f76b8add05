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
  it("shows a levy's dues as one card that opens them", async () => {
    const { api, query, device } = await createAdmin(server);
    await api.createLevy({
      query,
      body: { name: 'Paint', amount: 100_000, dueDate: '2027-01-31' },
    });
    await renderApp(device);
    await openTab('More');
    await pressControl('Audit log');
    await screen.findByText('₹3,000.00 in all');

    await pressControl('Anita Rao added 3 at once');

    expect(await screen.findAllByText(/^Due · [AB]-/)).toHaveLength(3);
  });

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
    expect(screen.getAllByText(/ (added|changed) /)).toHaveLength(1);
  });

  it('filters by person', async () => {
    await openAuditLog();

    await pressControl('Person: Everyone');
    await pressControl('Meera Nair', 'radio');

    expect(await screen.findByText('Meera Nair added this')).toBeOnTheScreen();
    expect(screen.queryByText(/^Anita Rao/)).toBeNull();
  });
});
