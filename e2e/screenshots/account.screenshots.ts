import { test } from '../support/fixtures';

test('admin account', async ({ app }) => {
  const { buildings, home, navigation, profile } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.captureScreen('admin-more', navigation.sections.money);

  await app.pressControl('K. Srinivas');
  await app.captureScreen('profile', profile.showPhone);
  await app.goBack();

  await app.pressControl(home.switchBuilding);
  await app.captureScreen('building-picker', buildings.picker.title);
});

test('resident home', async ({ app }) => {
  await app.openDemoBuilding('owner');
  await app.captureScreen('resident-home', app.text.home.yourPayments);
});
