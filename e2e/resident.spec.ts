import { expect, test } from './support/fixtures';

const FLAT_LABEL = 'A-403';
const OWNER_PHONE = '+919000000115';

test('a resident joins, pays, and sees the confirmation without a refresh', async ({
  app: resident,
  openSecondApp,
}) => {
  const admin = await openSecondApp();

  const joinCode = await test.step("the admin reads the flat's owner code", async () => {
    await admin.openDemoBuilding('admin');
    await admin.openTab('More');
    await admin.pressControl('Flats');
    await admin.page.getByPlaceholder('Flat or name').last().fill(FLAT_LABEL);
    await admin.pressControl(FLAT_LABEL);
    await admin.pressControl('Get a new code');
    return admin.page.getByText(/^[A-Z0-9]{4} [A-Z0-9]{4}$/).innerText();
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

    await resident.pressControl('Pay ₹');
    await resident.pressControl('Open UPI app');
    await resident.fillField('UPI reference', '701255501234');
    await resident.pressControl("I've paid");

    await expect(resident.getText('Waiting for the committee')).toBeVisible();
    expect(dialogMessages[0]).toContain('upi://pay?pa=lakeview@examplebank&pn=Lake%20View');
  });

  await test.step('the admin confirms, and the open home turns to paid', async () => {
    await admin.goBack();
    await admin.goBack();
    await admin.openTab('Home');
    await admin.pressControl('Claims to confirm');
    await admin.pressControl(`Select ${FLAT_LABEL}`, 'checkbox');
    await admin.pressControl('Confirm');

    await expect(resident.getText('All your dues are paid')).toBeVisible();
    await expect(resident.getText('Waiting for the committee')).toBeHidden();
  });
});
