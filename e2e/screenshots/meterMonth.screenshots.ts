import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { test } from '../support/fixtures';
import {
  createBuilding,
  joinWithInvite,
  openMenuItem,
  shareInvite,
  submitWelcomeForm,
} from '../support/membershipFlows';
import type { PreviewPage } from '../support/PreviewPage';

const CARETAKER_PHONE = '9000000998';
const FLAT_READINGS = [
  { flatLabel: '101', previousReading: '412', reading: '428' },
  { flatLabel: '102', previousReading: '860', reading: '890' },
  { flatLabel: '103', previousReading: '1204', reading: '1214' },
];

test.use({ hasDemoData: false });

async function enterReadings(caretaker: PreviewPage) {
  const { home, meter } = caretaker.text.caretaker;
  await caretaker.pressControl(home.meter);
  await caretaker.pressControl(meter.next);
  for (const { flatLabel, reading } of FLAT_READINGS) {
    await caretaker.getControl(flatLabel, 'heading').waitFor();
    for (const digit of reading) {
      await caretaker.pressControl(digit);
    }
    await caretaker.pressControl(caretaker.text.common.save);
  }
}

async function postFirstBill(admin: PreviewPage) {
  const { common, water } = admin.text;
  await openMenuItem(admin, 'WaterBilling');
  for (const { flatLabel, previousReading } of FLAT_READINGS) {
    await admin.pressControl(`${water.readings.add}: ${flatLabel}`);
    await admin.getControl(water.edit.replaced, 'switch').waitFor();
    await admin.page.getByRole('textbox').first().fill(previousReading);
    await admin.pressControl(common.save);
  }
  await admin.fillField(water.cost.label, '4,000');
  await admin.pressControl(water.preview.title);
  await admin.pressControl(water.preview.post);
  await admin.getText(water.preview.posted).waitFor();
}

test("the caretaker's finished month", async ({ app: caretaker, openSecondApp }) => {
  const { buildings, members } = caretaker.text;
  const { home, meter } = caretaker.text.caretaker;
  const admin = await openSecondApp();
  await admin.signIn(DEMO_LOGINS.newUser.phone);
  await createBuilding(admin, 'Green Meadows', '101-103');
  await submitWelcomeForm(admin, 'Anita Rao');
  await admin.pressControl(buildings.setup.caretaker);
  await admin.pressControl(members.invite.title.caretaker);
  const inviteMessage = await shareInvite(admin, 'caretaker', CARETAKER_PHONE);
  await joinWithInvite(caretaker, CARETAKER_PHONE, inviteMessage);
  await submitWelcomeForm(caretaker, 'Ramesh');
  await caretaker.getText(buildings.join.joined).waitFor({ state: 'hidden' });

  await enterReadings(caretaker);
  await caretaker.captureScreen('caretaker-meter-complete', meter.complete);

  await admin.page.reload();
  await postFirstBill(admin);
  await caretaker.page.reload();
  await caretaker.pressControl(home.meter);
  await caretaker.captureScreen('caretaker-meter-posted', meter.closedReasons.posted);
});
