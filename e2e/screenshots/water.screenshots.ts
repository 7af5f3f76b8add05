import { DEMO_LOGINS } from '../../server/dev/seed/logins';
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
import type { PreviewPage } from '../support/PreviewPage';

const OWNER_PHONE = '9000000998';
const WATER_MONTH_URL = '**/api/water?*';
const DAY_AFTER_DUE_DATE = '2027-02-11T09:00:00+05:30';

async function replaceMeter(app: PreviewPage) {
  const { water } = app.text;
  const baseline = await app.page.getByRole('textbox').first().inputValue();
  await app.pressControl(water.edit.replaced, 'switch');
  await app.fillField(water.edit.oldMeterFinal, baseline);
  await app.fillField(water.edit.newMeterFirst, '0');
}

async function addMissingReading(app: PreviewPage) {
  const { common, water } = app.text;
  await app.pressControl(water.readings.add);
  await app.fillField(water.edit.reading, '1050');
  await app.pressControl(common.save);
  await waitForToastToClose(app, water.edit.saved);
}

async function captureReadingFixes(app: PreviewPage) {
  const { common, water } = app.text;
  await app.pressControl('A-302');
  await app.captureScreen('water-reading-leak', water.edit.leak);
  await app.pressControl(water.remove.action);
  await app.captureScreen('water-reading-remove', water.remove.message);
  await app.pressControl(common.cancel);
  await app.goBack();

  await app.pressControl(water.readings.fix);
  await app.pressControl(common.save);
  await app.captureScreen('water-reading-lower', water.edit.tooLow);
  await replaceMeter(app);
  await app.captureScreen('water-reading-replaced', water.edit.newMeterFirst);
  await app.pressControl(common.save);

  await addMissingReading(app);
}

async function captureReversal(app: PreviewPage) {
  const { water } = app.text;
  await app.pressControl(water.bills.title);
  await app.page.getByRole('button', { name: '₹' }).first().click();
  await app.captureScreen('water-bill', water.reverse.action);
  await app.pressControl(water.reverse.action);
  await app.captureScreen('water-reverse', water.reverse.message);

  await app.pressControl(water.reverse.action);
  await waitForToastToClose(app, water.reverse.done);
  await app.pressControl(water.bills.title);
  await app.captureScreen('water-bills', water.bill.reversed);
  await app.page.getByRole('button', { name: water.bill.reversed }).click();
  await app.captureScreen('water-bill-reversed', water.bill.postedBy);
}

async function lowerDecemberReading(app: PreviewPage) {
  const { home, meter } = app.text.caretaker;
  await app.openDemoBuilding('caretaker');
  await app.pressControl(home.meter);
  await app.getControl(app.text.common.month, 'radiogroup').getByRole('radio').first().click();
  await app.pressControl('A-101');
  await app.pressControl(meter.backspace);
  await app.pressControl(app.text.common.save);
  const syncResponse = app.page.waitForResponse(/\/caretaker\/sync/);
  await app.pressControl(meter.confirm);
  await syncResponse;
}

test('water billing', async ({ app, context, openSecondApp }) => {
  const { common, water } = app.text;
  await app.openDemoBuilding('admin');
  await openMenuItem(app, 'WaterBilling');
  await app.captureScreen('water-blocked', water.readings.fix);
  await app.getControl(common.search, 'searchbox').fill('Z-9');
  await app.captureScreen('water-no-results', common.noResults.title);
  await app.getControl(common.search, 'searchbox').clear();
  await captureReadingFixes(app);

  await app.pressControl(water.preview.title);
  await app.captureScreen('water-preview', water.preview.post);
  await context.setOffline(true);
  await app.captureScreen('water-preview-offline', water.offline);
  await context.setOffline(false);

  await app.pressControl(water.preview.post);
  await waitForToastToClose(app, water.preview.posted);
  await app.captureScreen('water-posted', water.reverse.action);

  const tenantApp = await openSecondApp();
  await tenantApp.openDemoBuilding('tenant');
  await openMenuItem(tenantApp, 'MyWater');
  await tenantApp.captureScreen('water-mine', water.mine.ownUse);

  await captureReversal(app);
  await tenantApp.page.reload();
  await openMenuItem(tenantApp, 'MyWater');
  await tenantApp.captureScreen('water-mine-cancelled', water.mine.cancelled);

  await app.goBack();
  await app.goBack();
  await tenantApp.goBack();
  await signOut(tenantApp);
  await lowerDecemberReading(tenantApp);
  await app.pressControl(water.preview.title);
  await app.captureScreen('water-preview-blocked', water.preview.fixReadings);
});

test('an overdue water share', async ({ app, context, server, openSecondApp }) => {
  const { common, water } = app.text;
  const adminApp = await openSecondApp();
  await adminApp.openDemoBuilding('admin');
  await openMenuItem(adminApp, 'WaterBilling');
  await adminApp.pressControl(water.readings.fix);
  await replaceMeter(adminApp);
  await adminApp.pressControl(common.save);
  await addMissingReading(adminApp);
  await adminApp.pressControl(water.preview.title);
  await adminApp.pressControl(water.preview.post);
  await adminApp.getText(water.preview.posted).waitFor();

  await context.request.post(`${server.url}/dev/clock`, {
    data: { now: DAY_AFTER_DUE_DATE },
    failOnStatusCode: true,
  });
  await context.clock.setSystemTime(DAY_AFTER_DUE_DATE);
  await app.openDemoBuilding('tenant');
  await openMenuItem(app, 'MyWater');
  await app.captureScreen('water-mine-overdue', water.mine.overdue);
});

test.describe('a new building', () => {
  test.use({ hasDemoData: false });

  test('the first water bill', async ({ app, context, openSecondApp }) => {
    const { activity, buildings, common, members, water } = app.text;
    await app.signIn(DEMO_LOGINS.newUser.phone);
    await createBuilding(app, 'Green Meadows', '101, 102');
    await submitWelcomeForm(app, 'Anita Rao');
    await app.pressControl(buildings.setup.owners);
    await app.pressControl(members.invite.actionLabel);
    const inviteMessage = await shareInvite(app, 'owner', OWNER_PHONE);
    const ownerApp = await openSecondApp();
    await joinWithInvite(ownerApp, OWNER_PHONE, inviteMessage);
    await submitWelcomeForm(ownerApp, 'Meera Nair');
    await waitForToastToClose(ownerApp, buildings.join.joined);
    await openMenuItem(ownerApp, 'MyWater');
    await ownerApp.captureScreen('water-mine-empty', water.mine.emptyMessage);
    await ownerApp.goBack();
    await openMenuItem(ownerApp, 'MyVisitors');
    await ownerApp.captureScreen('activity-my-visitors-empty', activity.noVisitors.own);

    await app.page.reload();
    await app.page.route(WATER_MONTH_URL, () => {});
    await openMenuItem(app, 'WaterBilling');
    await app.captureScreen('water-loading', water.title, { isLoading: true });

    await app.page.route(WATER_MONTH_URL, route => route.abort());
    await app.page.reload();
    await openMenuItem(app, 'WaterBilling');
    await app.captureScreen('water-error', common.loadFailed);

    await app.page.unrouteAll();
    await app.pressControl(common.retry);
    await app.captureScreen('water-first-month', water.firstBill.title);

    await app.pressControl(`${water.readings.add}: 101`);
    await app.captureScreen('water-reading-first', water.edit.saveAndNext);
    await app.goBack();

    await app.pressControl(water.bills.title);
    await app.captureScreen('water-bills-empty', water.bills.emptyTitle);
    await app.goBack();

    await app.pressControl(water.method.title);
    await app.captureScreen('water-method', water.method.equalOption);
    await app.pressControl(water.method.equalOption, 'radio');
    await waitForToastToClose(app, water.method.equalSaved);
    await app.captureScreen('water-no-meters', water.method.equalTitle);

    await context.setOffline(true);
    await app.captureScreen('water-offline', water.offline);
  });
});
