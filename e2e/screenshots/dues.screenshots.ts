import { test } from '../support/fixtures';
import { waitForToastToClose } from '../support/membershipFlows';

test('settings', async ({ app }) => {
  const { claims, common, dues, navigation, settings } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.pressControl(navigation.menu.Settings);
  await app.captureScreen('settings', settings.sections.dues);

  const forms = [
    ['settings-reminders', settings.reminders.title, settings.reminders.sentOn],
    ['settings-late-fee', settings.lateFee.title, settings.lateFee.waiverRule],
    ['settings-corpus', settings.corpusOpening.title, settings.corpusOpening.hint],
    ['settings-name', settings.name, settings.nameHint],
  ] as const;
  for (const [screenshotName, title, expectedText] of forms) {
    await app.pressControl(title);
    await app.captureScreen(screenshotName, expectedText);
    await app.goBack();
  }

  await app.pressControl(settings.dueAmount.title);
  await app.fillField(settings.dueAmount.label, '2,800');
  await app.captureScreen('settings-due-amount', settings.dueAmount.hint);
  await app.pressControl(settings.effectiveMonth);
  await app.page.getByRole('radio').first().click();
  await app.pressControl(common.save);
  await app.captureScreen('settings-repricing', settings.repricing.title);
  await app.pressControl(common.cancel);
  await app.goBack();
  await app.pressControl(common.discard.confirm);

  await app.page.getByRole('button', { name: 'lakeview@examplebank' }).click();
  await app.pressControl(claims.upiId.remove);
  await app.captureScreen('upi-id-remove', claims.upiId.removeTitle);
  await app.pressControl(common.cancel);
  await app.goBack();

  await app.pressControl(dues.opening.title);
  await app.captureScreen('opening-balances', dues.opening.totalArrears);
  await app.pressControl('A-301');
  await app.captureScreen('opening-balance-edit', dues.opening.hint);
  await app.goBack();
  await app.goBack();

  await app.pressControl(dues.rates.title);
  await app.getControl(common.search, 'searchbox').fill('50');
  await app.pressControl('A-503');
  await app.pressControl('A-504');
  await app.captureScreen('flat-rates', dues.rates.own);
  await app.pressControl(dues.rates.action_other);
  await app.captureScreen('flat-rates-edit', dues.rates.type);

  await app.fillField(dues.rates.amount, '3,200');
  await app.pressControl(common.save);
  await waitForToastToClose(app, dues.rates.saved_other);
  await app.captureScreen('flat-rates-scheduled', dues.rates.hint);
  await app.page.getByRole('checkbox', { name: /A-503/ }).click();
  await app.pressControl(dues.rates.action_one);
  await app.captureScreen('flat-rates-undo', settings.scheduled.title);
});

test('overdue flats, statement and levies', async ({ app }) => {
  const { common, dues, navigation } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.pressControl(navigation.menu.Overdue);
  await app.captureScreen('overdue', 'B-401');
  await app.pressControl(dues.reminders.send);
  await app.captureScreen('overdue-remind', dues.reminders.confirmMessage);
  await app.pressControl(dues.reminders.send);
  await app.captureScreen('overdue-reminded', dues.overdue.reminded);
  await app.getText(dues.reminders.sent_other).waitFor({ state: 'hidden' });

  await app.pressControl('A-104');
  await app.captureScreen('statement', dues.statement.adminHint);
  await app.page.getByRole('button', { name: '₹100.00' }).click();
  await app.captureScreen('due-edit', dues.edit.waive);
  await app.pressControl(dues.edit.waive, 'switch');
  await app.pressControl(common.save);
  await waitForToastToClose(app, dues.edit.waived);
  await app.page.getByRole('button', { name: '₹100.00' }).click();
  await app.captureScreen('due-waived', app.text.audit.actions.waive);
  await app.goBack();
  await app.page.route('**/api/dues?*', route => route.fulfill({ json: { items: [] } }));
  await app.page.getByRole('button', { name: '₹100.00' }).click();
  await app.captureScreen('due-removed', dues.edit.removedTitle);
  await app.goBack();
  await app.goBack();
  await app.goBack();

  await app.pressControl(navigation.menu.Levies);
  await app.captureScreen('levies', 'Terrace waterproofing');
  await app.pressControl(dues.levies.add);
  await app.fillField(dues.levies.name, 'Exterior painting');
  await app.fillField(dues.levies.amount, '4,000');
  await app.captureScreen('levy-add', dues.levies.total);
  await app.pressControl(dues.levies.scopes.chosen, 'radio');
  await app.pressControl(common.continue);
  await app.pressControl('A-102');
  await app.captureScreen('levy-add-flats', 'A-102');
  await app.goBack();
  await app.goBack();
  await app.pressControl(common.discard.confirm);

  await app.pressControl('Terrace waterproofing');
  await app.captureScreen('levy', dues.levies.raised);
  await app.pressControl(dues.levies.cancel);
  await app.captureScreen('levy-cancel', dues.levies.keep);
  await app.pressControl(dues.levies.cancel);
  await app.captureScreen('levies-empty', dues.levies.emptyTitle);
});
