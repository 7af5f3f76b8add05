import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { test } from '../support/fixtures';

test('admin account', async ({ app }) => {
  const { buildings, home, navigation, profile } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.captureScreen('admin-more', navigation.sections.money);

  await app.pressControl('K. Srinivas');
  await app.captureScreen('profile', profile.showPhone);
  await app.goBack();

  await app.pressControl(navigation.menu.MyFlat);
  await app.captureScreen('my-flat', home.yourPayments);
  await app.goBack();

  await app.pressControl(home.switchBuilding);
  await app.captureScreen('building-picker', buildings.picker.title);
});

test('inbox', async ({ app, openSecondApp }) => {
  const { buildings, common, notifications, profile } = app.text;
  await app.openDemoBuilding('admin');
  await app.pressControl(notifications.title);
  await app.captureScreen('inbox', 'Payment to confirm');

  const newUser = await openSecondApp();
  await newUser.signIn(DEMO_LOGINS.newUser.phone);
  await newUser.pressControl(buildings.create.title);
  await newUser.fillField(buildings.create.name, 'Palm Grove');
  await newUser.fillField(buildings.create.dueAmount, '1800');
  for (const label of [common.continue, buildings.create.skipFlats, buildings.create.title]) {
    await newUser.pressControl(label);
  }
  await newUser.fillField(profile.name, 'Anita Rao');
  await newUser.pressControl(common.continue);
  await newUser.pressControl(notifications.title);
  await newUser.captureScreen('inbox-empty', notifications.emptyTitle);
});
