import { pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { readSharedFile } from '../../../../dev/testing/readSharedFile';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember, recordPayment } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function renderOwnerApp() {
  const admin = await createAdmin(server);
  const { device } = await createMember(server, admin);
  await recordPayment(admin);
  await renderApp(device);
  return device;
}

describe('Receipts and statements', () => {
  it('lets a resident share their receipt', async () => {
    const device = await renderOwnerApp();
    await pressControl(/Cash/);

    await pressControl('Share receipt');

    expect((await readSharedFile(device)).name).toBe('Receipt-1-A-101.pdf');
  });

  it('lets a resident share their statement', async () => {
    const device = await renderOwnerApp();
    await pressControl('Statement');

    await pressControl('Share statement');

    expect((await readSharedFile(device)).name).toBe('Statement-A-101.pdf');
  });
});
