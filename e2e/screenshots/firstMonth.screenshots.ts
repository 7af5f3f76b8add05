import { test } from '../support/fixtures';
import {
  createBuilding,
  joinWithInvite,
  openMenuItem,
  shareInvite,
  signOut,
  submitWelcomeForm,
  waitForToastToClose,
} from '../support/membershipFlows';

const OWNER_PHONE = '9123456702';
const TENANT_PHONE = '9123456703';

test.use({ hasDemoData: false });

test("a new building's first month", async ({ app: treasurer, openSecondApp }) => {
  const { buildings, claims, collections, common, dues, finances, home, members, payments } =
    treasurer.text;
  const resident = await openSecondApp();

  await test.step('the treasurer starts the books', async () => {
    await treasurer.signIn('9876543210');
    await createBuilding(treasurer, 'Green Meadows', '101-103');
    await submitWelcomeForm(treasurer, 'Anita Rao');
    await treasurer.captureScreen('admin-home-no-payments', home.firstPayment);

    await treasurer.pressControl(buildings.setup.owners);
    await treasurer.page.getByRole('button', { name: '102' }).last().click();
    const invite = await shareInvite(treasurer, 'owner', OWNER_PHONE);
    await treasurer.page.reload();
    await joinWithInvite(resident, OWNER_PHONE, invite);
    await submitWelcomeForm(resident, 'Meera Nair');
  });

  await test.step("the owner's tenant joins", async () => {
    await openMenuItem(resident, 'MyTenant');
    await resident.pressControl(members.invite.title.tenant);
    const invite = await shareInvite(resident, 'tenant', TENANT_PHONE);
    await resident.goBack();
    await signOut(resident);
    await joinWithInvite(resident, TENANT_PHONE, invite);
    await submitWelcomeForm(resident, 'Karthik Rao');
  });

  await test.step('the tenant pays without a UPI ID', async () => {
    await resident.captureScreen('resident-home-no-payments', home.noPayments);
    await resident.pressControl(finances.details);
    await resident.captureScreen('finances-empty', finances.byMonth);
    await resident.goBack();
    await resident.pressControl(home.pay);
    await resident.captureScreen('pay-no-upi-id', claims.pay.noIdTitle);
  });

  await test.step('the treasurer collects from every flat', async () => {
    await treasurer.pressControl(home.collected);
    await treasurer.pressControl(common.selectAll);
    await treasurer.pressControl(collections.quickCollect.title);
    await treasurer.pressControl(payments.record.action);
    await waitForToastToClose(treasurer, collections.quickCollect.recorded_other);
    await treasurer.openTab('Home');
    await treasurer.captureScreen('admin-home-collected', home.nothingOverdue);
    await treasurer.pressControl(common.seeAll);
    await treasurer.captureScreen('payments-all-flats', payments.history.allFlats);
    await treasurer.goBack();
    await openMenuItem(treasurer, 'Overdue');
    await treasurer.captureScreen('overdue-empty', dues.overdue.emptyTitle);
  });

  await test.step('the tenant reads the receipt', async () => {
    await resident.captureScreen('pay-settled', claims.pay.nothingPayable.title);
    await resident.goBack();
    await resident.page.getByRole('button', { name: '₹2,000.00' }).last().click();
    await resident.captureScreen('payment-resident', payments.covers);
    await resident.goBack();
    await resident.page.context().setOffline(true);
    await resident.captureScreen('resident-home-offline', common.offline.cached);
  });
});
