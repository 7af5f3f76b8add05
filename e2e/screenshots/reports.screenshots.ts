import { test } from '../support/fixtures';

test('reports and handover', async ({ app }) => {
  const { common, finances, handover, reports } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.page.route(/monthly\/summary/, route => route.abort());
  await app.pressControl(reports.title);
  await app.captureScreen('reports-error', common.loadFailed);
  await app.page.unrouteAll();
  await app.pressControl(common.retry);
  await app.captureScreen('reports-monthly', reports.collection.due);

  await app.pressControl(common.blockName, 'radio');
  await app.captureScreen('reports-block', reports.collection.due);

  await app.pressControl(reports.kinds.yearly, 'radio');
  await app.captureScreen('reports-yearly', reports.incomeKinds.interest);
  await app.page.route(/reports\/yearly\?/, () => {});
  await app.pressControl(reports.sharePdf);
  await app
    .getText(finances.byMonth)
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await app.captureScreen('reports-preparing', reports.preparing, { isLoading: true });

  await app.goBack();
  await app.pressControl(handover.title);
  await app.captureScreen('handover-empty', handover.emptyTitle);

  await app.pressControl(handover.start);
  await app.captureScreen('handover-successors', 'Anita Rao');

  await app.pressControl('Anita Rao');
  await app.captureScreen('handover-review', handover.review.counts.changeCount);

  await app.pressControl(handover.review.submit);
  await app.captureScreen('handover-confirm', handover.confirm.message);

  await app.page.route(
    /\/handover\?/,
    route => route.fallback({ postData: { ...route.request().postDataJSON(), booksVersion: 0 } }),
    { times: 1 },
  );
  await app.pressControl(handover.confirm.action);
  await app.captureScreen('handover-conflict', reports.errors.handover_books_changed);

  await app.pressControl(handover.review.submit);
  await app.pressControl(handover.confirm.action);
  await app.getText(app.text.navigation.tabs.Splits).waitFor();
  await app.captureScreen('handover-done', handover.done.message);

  await app.pressControl(common.done);
  await app.openTab('More');
  await app.pressControl(handover.title);
  await app.captureScreen('handover-list', 'Anita Rao');
});
