import { test } from '../support/fixtures';
import { waitForToastToClose } from '../support/membershipFlows';

test('a deletion and the audit log', async ({ app }) => {
  const { audit, common, income, navigation } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.pressControl(navigation.menu.OtherIncome);
  await app.pressControl('Hall for a birthday');
  await app.pressControl(income.delete.action);
  await app.captureScreen('income-delete', income.delete.title);
  await app.pressControl(income.delete.action);
  await waitForToastToClose(app, income.delete.done);
  await app.page.reload();

  await app.openTab('More');
  await app.pressControl(audit.log.title);
  await app.captureScreen('audit-log', `${audit.entities.payment} · A-103`);

  await app.pressControl(audit.log.recordType);
  await app.captureScreen('audit-log-record-types', audit.entities.membership);
  await app.pressControl(audit.entities.due, 'radio');
  await app.captureScreen('audit-log-dues', audit.group.create);
  await app.getText(audit.group.create).click();
  await app.captureScreen('audit-group', `${audit.entities.due} · B-`);
  await app.goBack();

  await app.pressControl(audit.log.recordType);
  await app.pressControl(audit.entities.settings, 'radio');
  await app.captureScreen('audit-log-settings', audit.actions.update);

  await app.pressControl(audit.log.person);
  await app.captureScreen('audit-log-people', audit.log.everyone);
  await app.pressControl('Divya Menon', 'radio');
  await app.captureScreen('audit-log-no-results', common.noResults.title);
});
