import { test } from '../support/fixtures';
import { openMenuItem } from '../support/membershipFlows';
import type { PreviewPage } from '../support/PreviewPage';

async function captureAccountRemoval(app: PreviewPage) {
  const { account, auth, common } = app.text;
  await openMenuItem(app, 'LeaveBuilding');
  await app.captureScreen('leave-building', account.leave.access.title);
  await app.pressControl(account.leave.title);
  await app.captureScreen('leave-building-confirm', account.leave.confirmTitle);
  await app.pressControl(common.cancel);
  await app.page.context().setOffline(true);
  await app.captureScreen('leave-building-offline', account.leave.offline);
  await app.page.context().setOffline(false);
  await app.goBack();

  await openMenuItem(app, 'Privacy');
  await app.captureScreen('privacy', account.privacy.storedData.title);
  await app.pressControl(account.deleteAccount.action);
  await app.captureScreen('account-delete', account.deleteAccount.title);
  await app.pressControl(common.cancel);
  await app.goBack();

  await app.pressControl(auth.signOut.action);
  await app.captureScreen('sign-out', auth.signOut.title);
}

test('admin account', async ({ app }) => {
  const { buildings, home, navigation, notifications, profile } = app.text;
  await app.openDemoBuilding('admin');
  await app.pressControl(notifications.title);
  await app.captureScreen('inbox', 'Payment to confirm');
  await app.goBack();

  // Granting a list of permissions denies every other one.
  await app.page.context().grantPermissions([]);
  await app.pressControl(notifications.title);
  await app.captureScreen('inbox-permission-denied', notifications.denied);
  await app.goBack();

  await app.openTab('More');
  await app.captureScreen('admin-more', navigation.sections.money);

  await app.pressControl('K. Srinivas');
  await app.captureScreen('profile', profile.showPhone);
  await app.goBack();

  await openMenuItem(app, 'MyFlat');
  await app.captureScreen('my-flat', home.yourPayments);
  await app.goBack();

  await openMenuItem(app, 'Contacts');
  await app.captureScreen('contacts', 'Meera Nair');
  await app.goBack();

  await openMenuItem(app, 'BuildingPicker');
  await app.captureScreen('building-picker', buildings.picker.title);
  await app.goBack();
  await captureAccountRemoval(app);
});
