import type { APIRequestContext } from '@playwright/test';
import { expect, test } from './support/fixtures';

const FLAT_LABEL = '403';
const ADMIN_PHONE = '+919876543210';
const OWNER_PHONE = '+919000000115';

test.use({ hasDemoData: false });

/** Creates a building with one flat through the API, and returns its owner code. */
async function createBuildingWithInvite(
  request: APIRequestContext,
  serverUrl: string,
): Promise<string> {
  const headers: Record<string, string> = {};

  async function sendRequest(method: string, path: string, data?: object) {
    const options = { method, headers, data, failOnStatusCode: true };
    return (await request.fetch(`${serverUrl}${path}`, options)).json();
  }

  const phone = ADMIN_PHONE;
  await request.post(`${serverUrl}/auth/sms/request`, { data: { phone } });
  const sms = await sendRequest('GET', `/dev/sms?phone=${encodeURIComponent(phone)}`);
  const session = await sendRequest('POST', '/auth/sms/verify', { phone, code: sms.code });
  headers.authorization = `Bearer ${session.sessionToken}`;

  await sendRequest('PATCH', '/me', { name: 'Anita Rao' });
  const { id } = await sendRequest('POST', '/buildings', {
    name: 'Green Meadows',
    dueAmount: 200_000,
    corpusOpening: 0,
    flats: [{ number: FLAT_LABEL }],
  });
  const { items: flats } = await sendRequest('GET', `/flats?buildingId=${id}`);
  const invite = { role: 'owner', flatId: flats[0].id, phone: OWNER_PHONE };
  const { code } = await sendRequest('POST', `/join-codes?buildingId=${id}`, invite);
  return code;
}

test('a resident joins, pays, and sees the confirmation without a refresh', async ({
  app: resident,
  openSecondApp,
  server,
}) => {
  const admin = await openSecondApp();
  const joinCode = await createBuildingWithInvite(admin.page.request, server.url);

  await test.step('the admin sets the UPI ID', async () => {
    await admin.signIn(ADMIN_PHONE);
    await admin.pressControl('Green Meadows');
    await admin.pressControl("Set the building's UPI ID");
    await admin.fillField("Building's UPI ID", 'meadows@examplebank');
    await admin.pressControl('Save');

    await expect(admin.getText('Residents now pay to meadows@examplebank')).toBeVisible();
  });

  await test.step('the resident joins', async () => {
    await resident.signIn(OWNER_PHONE);
    await resident.fillField('Join code', joinCode);
    await resident.pressControl('Join');
    await resident.fillField('Your name', 'Mary Thomas');
    await resident.pressControl('Continue');

    await expect(resident.getText('January maintenance')).toBeVisible();
  });

  await test.step('the resident pays and claims', async () => {
    const dialogMessages: string[] = [];
    resident.page.once('dialog', dialog => {
      dialogMessages.push(dialog.message());
      return dialog.accept();
    });

    await resident.pressControl('Pay ₹2,000.00');
    await resident.pressControl('Open UPI app');
    await resident.fillField('UPI reference', '701255501234');
    await resident.pressControl("I've paid");

    await expect(resident.getText('Waiting for the committee')).toBeVisible();
    expect(dialogMessages[0]).toContain(
      'upi://pay?pa=meadows@examplebank&pn=Green%20Meadows&am=2000.00',
    );
  });

  await test.step('the admin confirms, and the open home turns to paid', async () => {
    await admin.pressControl('Claims to confirm');
    await admin.pressControl(`Select ${FLAT_LABEL}`, 'checkbox');
    await admin.pressControl('Confirm');

    await expect(resident.getText('All your dues are paid')).toBeVisible();
    await expect(resident.getText('Waiting for the committee')).toBeHidden();
  });
});
