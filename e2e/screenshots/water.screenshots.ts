import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { test } from '../support/fixtures';

test('water billing', async ({ app }) => {
  const { common, water } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.pressControl(water.title);
  await app.captureScreen('water-blocked', water.readings.fix);

  await app.pressControl('A-302');
  await app.captureScreen('water-reading-leak', water.edit.leak);
  await app.goBack();

  await app.pressControl(water.readings.fix);
  const baseline = await app.page.getByRole('textbox').first().inputValue();
  await app.pressControl(water.edit.replaced, 'switch');
  await app.fillField(water.edit.oldMeterFinal, baseline);
  await app.fillField(water.edit.newMeterFirst, '0');
  await app.captureScreen('water-reading-replaced', water.edit.newMeterFirst);
  await app.pressControl(common.save);

  await app.pressControl(water.readings.add);
  await app.fillField(water.edit.reading, '1050');
  await app.pressControl(common.save);
  await app.pressControl(water.preview.title);
  await app.captureScreen('water-preview', water.preview.post);

  await app.pressControl(water.preview.post);
  await app.captureScreen('water-posted', water.reverse.action);
  await app.goBack();

  await app.pressControl(water.mine.title);
  await app.captureScreen('water-mine', water.mine.ownUse);
  await app.goBack();

  await app.pressControl(water.title);
  await app.pressControl(water.bills.title);
  await app.page.getByRole('button', { name: '₹' }).first().click();
  await app.pressControl(water.reverse.action);
  await app.captureScreen('water-reverse', water.reverse.message);

  await app.pressControl(water.reverse.action);
  await app.getControl(water.preview.title).waitFor();
  await app.pressControl(water.bills.title);
  await app.captureScreen('water-bills', water.bill.reversed);
});

test('water billing without readings', async ({ app }) => {
  const { water } = app.text;
  await app.signIn(DEMO_LOGINS.admin.phone);
  await app.pressControl('Sai Enclave');
  await app.openTab('More');
  await app.pressControl(water.title);
  await app.captureScreen('water-first-month', water.readings.none);

  await app.pressControl(`${water.readings.add}: 101`);
  await app.captureScreen('water-reading-first', water.edit.saveAndNext);
  await app.goBack();

  await app.pressControl(water.bills.title);
  await app.captureScreen('water-bills-empty', water.bills.emptyTitle);
  await app.goBack();

  await app.pressControl(water.method.title);
  await app.captureScreen('water-method', water.method.equalOption);
  await app.pressControl(water.method.equalOption, 'radio');
  await app.captureScreen('water-no-meters', water.method.equalTitle);
});
