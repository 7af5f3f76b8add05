import { expect, test } from './support/fixtures';
import {
  createBuilding,
  joinWithInvite,
  openMenuItem,
  shareInvite,
  signOut,
  submitWelcomeForm,
} from './support/membershipFlows';
import type { PreviewPage } from './support/PreviewPage';

const OWNER_PHONE = '9123456701';
const TENANT_PHONE = '9123456702';
const CARETAKER_PHONE = '9123456703';

test.use({ hasDemoData: false });

async function expectToastBelowHeader(app: PreviewPage) {
  const toastBox = await app.page.getByRole('status').last().boundingBox();
  const backButtonBox = await app.getControl('Back').boundingBox();
  expect(toastBox!.y).toBeGreaterThanOrEqual(backButtonBox!.y + backButtonBox!.height);
}

test("an owner, a tenant and a caretaker join through a new treasurer's checklist", async ({
  app: treasurer,
  openSecondApp,
}) => {
  const invitee = await openSecondApp();

  await test.step('the treasurer creates a building and sets its UPI ID', async () => {
    await treasurer.signIn('9876543210');
    await createBuilding(treasurer, 'Green Meadows', '101-103');
    await submitWelcomeForm(treasurer, 'Anita Rao');
    await treasurer.pressControl("Set the building's UPI ID");
    await treasurer.fillField("Building's UPI ID", 'meadows@examplebank');
    await treasurer.pressControl('Save');

    await expect(treasurer.getText('2 of 4 steps done')).toBeVisible();
  });

  await test.step('an invited owner joins', async () => {
    await treasurer.pressControl('Invite the owners');
    await treasurer.pressControl('Invite the owner of 102');
    const invite = await shareInvite(treasurer, 'owner', OWNER_PHONE);
    await expectToastBelowHeader(treasurer);
    await treasurer.goBack();
    await joinWithInvite(invitee, OWNER_PHONE, invite);
    await submitWelcomeForm(invitee, 'Meera Nair');

    await expect(invitee.getControl('Pay ₹2,000.00')).toBeVisible();
  });

  await test.step("the owner's tenant joins", async () => {
    await openMenuItem(invitee, 'MyTenant');
    await invitee.pressControl('Invite a tenant');
    const invite = await shareInvite(invitee, 'tenant', TENANT_PHONE);
    await invitee.goBack();
    await signOut(invitee);
    await joinWithInvite(invitee, TENANT_PHONE, invite);
    await submitWelcomeForm(invitee, 'Karthik Rao');

    await expect(invitee.getText('Tenant of 102')).toBeVisible();
  });

  await test.step('an invited caretaker joins', async () => {
    await treasurer.pressControl('Add your caretaker');
    await treasurer.pressControl('Invite a caretaker');
    const invite = await shareInvite(treasurer, 'caretaker', CARETAKER_PHONE);
    await signOut(invitee);
    await joinWithInvite(invitee, CARETAKER_PHONE, invite);
    await submitWelcomeForm(invitee, 'Ramesh');

    await expect(invitee.getControl('Jobs')).toBeVisible();
  });
});
