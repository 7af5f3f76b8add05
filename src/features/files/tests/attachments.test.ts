import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, type TestAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();
const UPLOAD_PATTERN = /POST \/files/;

async function openExpenseForm() {
  const admin = await createAdmin(server);
  await renderApp(admin.device);
  await openTab('Expenses');
  await pressControl('Add expense');
  await fillField('Amount', '1200');
  return admin;
}

async function saveExpense({ api, query }: TestAdmin) {
  await pressControl('Save');
  await screen.findByText('1 expense');
  return (await api.listExpenses({ query })).data.items[0];
}

describe('Attachment field', () => {
  it('keeps the form through a failed upload and its retry', async () => {
    const admin = await openExpenseForm();
    admin.device.network.injectFault('dropRequest', UPLOAD_PATTERN);
    await pressControl('Take photo');
    await screen.findByText('Upload again');

    admin.device.network.clearFault();
    await pressControl('Upload again');
    await screen.findByText('Tap to view');

    expect(await saveExpense(admin)).toMatchObject({ amount: 120_000, fileId: expect.any(String) });
  });

  it("keeps a removed bill in the expense's history", async () => {
    const admin = await openExpenseForm();
    await pressControl('Take photo');
    await screen.findByText('Tap to view');
    const { id, version } = (await saveExpense(admin))!;
    await admin.api.updateExpense({
      query: admin.query,
      path: { id },
      body: { version, fileId: null },
    });

    await pressControl(/₹1,200.00/);

    expect(await screen.findByRole('button', { name: /Tap to view/ })).toHaveTextContent(
      /Earlier bill/,
    );
  });

  it('blocks saving after a failed upload', async () => {
    const { device } = await openExpenseForm();
    device.network.injectFault('dropRequest', UPLOAD_PATTERN);
    await pressControl('Gallery');
    await screen.findByText('Upload again');

    await pressControl('Save');

    expect(await screen.findByText('Let the upload finish, or remove the file.')).toBeOnTheScreen();
    expect(device.network.requestLog).not.toContain('POST /expenses');
  });

  it('saves without a file whose upload was cancelled', async () => {
    const admin = await openExpenseForm();
    admin.device.network.injectFault('hold', UPLOAD_PATTERN);
    await pressControl('Take photo');

    await pressControl('Remove file');
    admin.device.network.clearFault();
    await screen.findByText('Take photo');

    expect(await saveExpense(admin)).toMatchObject({ fileId: null });
  });

  it('offers the system settings when the camera is denied, and still saves', async () => {
    const admin = await openExpenseForm();
    admin.device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressControl('Take photo');
    await pressControl('Open settings');

    expect(admin.device.urlOpener.openAppSettings).toHaveBeenCalled();
    expect(await saveExpense(admin)).toMatchObject({ fileId: null });
  });
});

describe('Attachment row', () => {
  it('opens a photo in the viewer, which shares it', async () => {
    const { device } = await openExpenseForm();
    await pressControl('Take photo');

    await pressControl('Tap to view');
    await pressControl('Share');

    const expectedFile = expect.objectContaining({ name: 'Bill-photo.jpg', type: 'image/jpeg' });
    await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalledWith(expectedFile));
  });

  it('opens a PDF in the share sheet', async () => {
    const { device } = await openExpenseForm();
    await pressControl('PDF');

    await pressControl('PDF · Tap to open or share');

    const expectedFile = expect.objectContaining({ type: 'application/pdf' });
    await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalledWith(expectedFile));
  });
});
