import { test } from '../support/fixtures';

test('payments', async ({ app, openSecondApp }) => {
  const { audit, common, payments } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('Collections');
  await app.pressControl('A-104');
  await app.captureScreen('record-payment', payments.effect.clears);

  await app.pressControl(payments.lateFee.change);
  await app.captureScreen('record-payment-late-fee', payments.lateFee.hint);
  await app.pressControl(common.close);

  await app.fillField(payments.amount, '12.345');
  await app.pressControl(payments.record.title);
  await app.captureScreen('record-payment-invalid', common.validation.amountInvalid);

  await app.fillField(payments.amount, '3,000');
  await app.fillField(payments.reference, '700912340087');
  await app.pressControl(payments.record.action);
  await app.captureScreen('record-payment-duplicate', payments.duplicate.title);
  await app.pressControl(common.cancel);
  await app.goBack();
  await app.captureScreen('record-payment-discard', common.discard.title);
  await app.pressControl(common.discard.confirm);

  await app.pressControl('A-101');
  await app.captureScreen('record-payment-nothing-due', payments.record.receipts);
  await app.pressControl(payments.record.addAdvance);
  await app.captureScreen('record-payment-advance', payments.method);
  await app.goBack();

  await app.pressControl('A-103');
  await app.pressControl(common.seeAll);
  await app.captureScreen('payments', '₹1,000.00');

  await app.page.getByRole('button', { name: '₹1,000.00' }).click();
  await app.captureScreen('payment', audit.history);

  await app.pressControl(payments.edit.title);
  await app.captureScreen('payment-edit', common.save);

  const secondApp = await openSecondApp();
  await secondApp.openDemoBuilding('admin');
  await secondApp.pressControl('A-103');
  await secondApp.pressControl(payments.edit.title);
  await secondApp.pressControl(payments.methods.bank, 'radio');
  await secondApp.pressControl(common.save);
  await secondApp.getText(payments.edit.saved).waitFor();
  await app.fillField(payments.amount, '1,100');
  await app.pressControl(common.save);
  await app.captureScreen('payment-edit-conflict', common.conflict.title);
  await app.pressControl(common.save);
  await app.getText(payments.edit.saved).waitFor();

  await app.pressControl(payments.delete.title);
  await app.pressControl(payments.delete.reasons.duplicate);
  await app.captureScreen('payment-delete', payments.delete.reason);

  await app.pressControl(payments.delete.title);
  await app.captureScreen('payment-void', audit.actions.delete);
});
