import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { createExpense, createVendor } from '../../../../dev/testing/testExpenses';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openVendors(role: 'admin' | 'resident') {
  const admin = await createAdmin(server);
  const plumber = await createVendor(admin);
  await createVendor(admin, { name: 'Ramesh', trade: 'Electrician', phone: null });
  await createExpense(admin, { vendorId: plumber.id });

  const { device } = role === 'admin' ? admin : await createMember(server, admin);
  await renderApp(device);
  await openTab('More');
  await pressControl('Vendors');
  return device;
}

describe('Vendors', () => {
  it('lets a resident call a vendor', async () => {
    const device = await openVendors('resident');

    await pressControl('Call Balaji Plumbing');

    expect(device.urlOpener.openUrl).toHaveBeenCalledWith('tel:+919123456789');
  });

  it('shows a resident past expenses without edit controls', async () => {
    await openVendors('resident');

    await pressControl('Balaji Plumbing');

    expect(await screen.findByText('Terrace valve')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/(Edit|Remove) vendor/)).toBeNull();
  });

  it('searches by trade', async () => {
    await openVendors('admin');

    await fillField('Search', 'electric');

    expect(screen.getByText('Ramesh')).toBeOnTheScreen();
    expect(screen.queryByText('Balaji Plumbing')).toBeNull();
  });

  it.each([
    ['040 2345 6789', 'tel:+914023456789'],
    ['1800 425 1234', 'tel:18004251234'],
  ])('saves and dials the number %s', async (phone, expectedUrl) => {
    const device = await openVendors('admin');
    await pressControl('Ramesh');
    await pressControl('Edit vendor');
    await fillField('Phone number', phone);
    await pressControl('Save');

    await pressControl('Call Ramesh');

    expect(device.urlOpener.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('adds a phone number to a vendor', async () => {
    await openVendors('admin');

    await pressControl('Ramesh');
    await pressControl('Edit vendor');
    await fillField('Phone number', '9876543210');
    await pressControl('Save');

    expect(await screen.findByText('+91 98765 43210')).toBeOnTheScreen();
  });

  it("keeps a removed vendor's name in the form of their expense", async () => {
    await openVendors('admin');
    await pressControl('Balaji Plumbing');
    await pressControl('Remove vendor');
    await pressControl('Remove vendor');
    await screen.findByText('Balaji Plumbing removed');

    await pressControl('Back');
    await openTab('Expenses');
    await pressControl('Terrace valve');
    await pressControl('Edit expense');

    expect(await screen.findByLabelText('Vendor: Balaji Plumbing')).toBeOnTheScreen();
  });
});
