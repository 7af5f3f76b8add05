import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { expect, test } from '../support/fixtures';
import { waitForToastToClose } from '../support/membershipFlows';
import type { PreviewPage } from '../support/PreviewPage';

/** The preview derives `AppState` from the visibility of its document. */
async function returnFromUpiApp({ page }: PreviewPage) {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

async function withdrawClaim(resident: PreviewPage) {
  const { withdraw } = resident.text.claims;
  await resident.pressControl(withdraw.action);
  await resident.getText(withdraw.title).waitFor();
  await resident.pressControl(withdraw.action);
  await resident.getText(withdraw.withdrawn).waitFor();
}

test('paying and claims', async ({ app: resident, openSecondApp }) => {
  const { claims, common, finances, home } = resident.text;

  await test.step('the resident pays', async () => {
    await resident.openDemoBuilding('owner');
    await resident.captureScreen('resident-home', home.yourPayments);
    await resident.pressControl(finances.details);
    await resident.captureScreen('finances', finances.byMonth);
    await resident.goBack();

    await resident.pressControl(home.pay);
    await resident.captureScreen('pay', claims.pay.openApp);
    await resident.pressControl(claims.pay.showQr);
    await resident.captureScreen('pay-qr', claims.pay.qrHint);
    await resident.pressControl(common.close);

    resident.page.once('dialog', dialog => dialog.accept());
    await resident.pressControl(claims.pay.openApp);
    await returnFromUpiApp(resident);
    await resident.captureScreen('pay-prompt', claims.prompt.title);
    await resident.pressControl(claims.prompt.confirm);
    await resident.getText(home.youOwe).scrollIntoViewIfNeeded();
    await resident.captureScreen('resident-home-claimed', claims.notice.pending);
    await resident.pressControl(claims.withdraw.action);
    await resident.captureScreen('claim-withdraw', claims.withdraw.title);
    await resident.pressControl(common.cancel);
  });

  const admin = await openSecondApp();

  await test.step('the admin rejects', async () => {
    await admin.openDemoBuilding('admin');
    await admin.captureScreen('admin-home-claims', home.claimsToConfirm);
    await admin.pressControl(home.claimsToConfirm);
    await admin.pressControl('B-302');
    await admin.captureScreen('claims', claims.selected);
    await admin.pressControl(claims.reject.action);
    await admin.pressControl(claims.reject.reasons.notReceived);
    await admin.captureScreen('claims-reject', claims.reject.consequence);
    await admin.pressControl(claims.reject.title_one);
    await resident.captureScreen('resident-home-rejected', claims.notice.rejected);
  });

  await test.step('the resident claims again without a UPI app', async () => {
    await resident.pressControl(home.pay);
    await resident.pressControl(claims.pay.changeAmount);
    await resident.fillField(claims.pay.amount, '10,000');
    await resident.pressControl(claims.pay.openApp);
    await resident.captureScreen('pay-no-app', claims.pay.noAppTitle);
    await resident.pressControl(claims.pay.submit);
  });

  await test.step('the admin confirms', async () => {
    await admin.getText('₹10,000.00').waitFor();
    await admin.pressControl(common.selectAll);
    await admin.pressControl(claims.confirm);
    await admin.captureScreen('claims-empty', claims.emptyTitle);
    await admin.pressControl(claims.past, 'radio');
    await admin.captureScreen('claims-past', claims.states.rejected);
    await resident.captureScreen('resident-home-paid', home.nothingDue);
  });
});

test('claims that repeat a payment, or that cannot be confirmed', async ({
  app,
  openSecondApp,
}) => {
  const { claims, common, home, payments } = app.text;
  const resident = await openSecondApp();
  await resident.openDemoBuilding('tenant');
  await resident.pressControl(home.statement);
  await resident.captureScreen('statement-tenant', app.text.dues.statement.hint);
  await resident.pressControl(claims.pay.title);
  await resident.getText(claims.pay.claimStep).waitFor();
  await resident.page.context().setOffline(true);
  await resident.captureScreen('pay-offline', claims.pay.offline);
  await resident.page.context().setOffline(false);
  await resident.pressControl(claims.pay.submit);
  await resident.getText(claims.pay.submitted).waitFor();
  await resident.pressControl(claims.pay.title);
  await resident.captureScreen('pay-nothing-left', claims.pay.nothingPayable.title);
  await resident.page.reload();

  await app.openDemoBuilding('admin');
  await app.pressControl(home.collected);
  await app.pressControl('A-201');
  await app.captureScreen('record-payment-claimed', payments.record.pendingClaim);
  await app.pressControl(payments.record.action);
  await waitForToastToClose(app, payments.record.recorded);
  await app.openTab('Home');
  await app.pressControl(home.claimsToConfirm);
  await app
    .getText(claims.warnings.isPaidSince)
    .or(app.getText(claims.warnings.hasMatchingReceipt))
    .waitFor();
  await app.captureScreen('claims-recorded', claims.markedPaid);
  await app.pressControl(common.selectAll);
  await app.page.context().setOffline(true);
  await app.captureScreen('claims-offline', claims.offline);
  await app.page.context().setOffline(false);
  await app.pressControl(claims.confirm);
  await app.captureScreen('claims-doubtful', claims.doubtful.title);

  await withdrawClaim(resident);
  await app.pressControl(claims.doubtful.confirm);
  await app.captureScreen('claims-partial', claims.partialAdvice);
});

test('dues that change during a payment', async ({ app: resident, openSecondApp }) => {
  const { claims, common, home, payments } = resident.text;
  await resident.openDemoBuilding('owner');
  await resident.pressControl(home.pay);
  await resident.pressControl(claims.pay.showQr);
  await resident.pressControl(common.close);

  const admin = await openSecondApp();
  await admin.openDemoBuilding('admin');
  await admin.openTab('Collections');
  await admin.getControl(common.search, 'searchbox').fill('B-302');
  await admin.pressControl('B-302');
  await admin.fillField(payments.amount, '1,000');
  await admin.pressControl(payments.record.action);
  await expect(resident.getText(claims.pay.duesChanged.title)).toBeInViewport();
  await resident.captureScreen('pay-dues-changed', claims.pay.duesChanged.title);
});

test('a claim that is withdrawn during its rejection', async ({ app: admin, openSecondApp }) => {
  const { claims, common, home } = admin.text;
  const resident = await openSecondApp();
  await resident.openDemoBuilding('owner');
  await resident.pressControl(home.pay);
  await resident.pressControl(claims.pay.submit);
  await resident.getText(claims.pay.submitted).waitFor();

  await admin.openDemoBuilding('admin');
  await admin.pressControl(home.claimsToConfirm);
  await admin.pressControl(common.selectAll);
  await admin.pressControl(claims.reject.action);
  await admin.pressControl(claims.reject.reasons.notReceived);

  await withdrawClaim(resident);
  await admin.pressControl(claims.reject.title_other);
  await admin.captureScreen('claims-reject-partial', claims.reject.partialAdvice);
});

test('a building without a UPI ID', async ({ app }) => {
  const { claims, common, navigation } = app.text;
  await app.signIn(DEMO_LOGINS.admin.phone);
  await app.pressControl('Sai Enclave');
  await app.captureScreen('admin-home-no-upi-id', claims.upiId.add);
  await app.pressControl(claims.upiId.add);
  await app.captureScreen('upi-id', claims.upiId.consequence);
  await app.fillField(claims.upiId.label, 'saienclave');
  await app.pressControl(common.save);
  await app.captureScreen('upi-id-invalid', claims.upiId.invalid);
  await app.fillField(claims.upiId.label, '');
  await app.goBack();

  await app.openTab('More');
  await app.pressControl(navigation.menu.Claims);
  await app.pressControl(claims.past, 'radio');
  await app.captureScreen('claims-past-empty', claims.pastEmptyTitle);
});
