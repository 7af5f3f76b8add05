import { test } from '../support/fixtures';
import { openMenuItem } from '../support/membershipFlows';

const JOB_TICKS_URL = /\/job-ticks/;

test('caretaker activity', async ({ app, context }) => {
  const { activity, caretaker, common } = app.text;
  await app.openDemoBuilding('admin');
  await app.page.route(JOB_TICKS_URL, () => {});
  await openMenuItem(app, 'CaretakerActivity');
  await app.captureScreen('activity-loading', activity.title, { isLoading: true });

  await app.page.route(JOB_TICKS_URL, route => route.abort());
  await app.page.reload();
  await openMenuItem(app, 'CaretakerActivity');
  await app.captureScreen('activity-error', common.loadFailed);

  await app.page.unrouteAll();
  await app.pressControl(common.retry);
  await app.captureScreen('activity-jobs', activity.notMarked);
  await app.pressControl(caretaker.home.visitors, 'radio');
  await app.captureScreen('activity-visitors', 'Amazon');
  await app.goBack();

  await openMenuItem(app, 'MyVisitors');
  await app.captureScreen('activity-my-visitors', 'Amazon');
  await context.setOffline(true);
  await app.captureScreen('activity-my-visitors-offline', common.offline.cached);
});
