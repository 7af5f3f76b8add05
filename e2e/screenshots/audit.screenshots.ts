import { test } from '../support/fixtures';

test('audit log', async ({ app }) => {
  const { audit } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.pressControl(audit.log.title);
  await app.captureScreen('audit-log', audit.actions.create);

  await app.pressControl(audit.log.recordType);
  await app.pressControl(audit.entities.settings, 'radio');
  await app.captureScreen('audit-log-settings', audit.actions.update);
});
