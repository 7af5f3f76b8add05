import { test } from '../support/fixtures';

test('collections', async ({ app }) => {
  const { collections, common, home, payments } = app.text;
  await app.openDemoBuilding('admin');
  await app.captureScreen('admin-home', home.collected);

  await app.pressControl(home.quickActions);
  await app.captureScreen('admin-home-actions', home.recordPaymentHint);

  await app.pressControl(payments.record.title);
  for (const flatLabel of ['A-102', 'A-103', 'A-201']) {
    await app.page.getByRole('checkbox', { name: flatLabel }).click();
  }
  await app.captureScreen('collections', collections.quickCollect.title);

  await app.pressControl(collections.quickCollect.title);
  await app.captureScreen('quick-collect', collections.quickCollect.total_other);
  await app.pressControl(payments.record.action);
  await app.getText(collections.quickCollect.recorded_other).waitFor();
  await app.getControl(common.clearSelection).waitFor({ state: 'hidden' });
  await app.captureScreen('quick-collect-saved', collections.quickCollect.recorded_other);

  await app.pressControl(common.month);
  await app.captureScreen('collections-month', '2026-27');
  await app.pressControl(common.close);

  await app.getControl(common.search, 'searchbox').fill('Z-9');
  await app.captureScreen('collections-no-results', common.noResults.title);
});

test('quick collect with a changed balance', async ({ app, openSecondApp }) => {
  const { collections, payments } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('Collections');
  await app.pressControl(app.text.common.selectAll);
  await app.pressControl(collections.quickCollect.title);

  const secondApp = await openSecondApp();
  await secondApp.openDemoBuilding('admin');
  await secondApp.openTab('Collections');
  await secondApp.pressControl('A-102');
  await secondApp.pressControl(payments.record.action);
  await secondApp.getText(payments.record.recorded).waitFor();

  await app.pressControl(payments.record.action);
  await app.captureScreen('quick-collect-partial', collections.quickCollect.partialMessage);
});

test('loading, error and offline states', async ({ app }) => {
  const { collections, common, payments } = app.text;
  await app.page.route('**/api/home/admin?*', () => {});
  await app.openDemoBuilding('admin');
  await app.captureScreen('admin-home-loading', 'Lake View Residency', { isLoading: true });

  await app.page.route('**/api/collections?*', () => {});
  await app.openTab('Collections');
  await app.captureScreen('collections-loading', collections.title, { isLoading: true });

  await app.page.route('**/api/collections?*', route => route.abort());
  await app.page.route('**/api/home/admin?*', route => route.abort());
  await app.page.reload();
  await app.captureScreen('admin-home-error', common.loadFailed);
  await app.openTab('Collections');
  await app.captureScreen('collections-error', common.loadFailed);

  await app.page.unrouteAll();
  await app.pressControl(common.retry);
  await app.pressControl('A-102');
  await app.getText(payments.effect.clears).waitFor();
  await app.page.route('**/api/payments?*', route => route.abort());
  await app.pressControl(payments.record.action);
  await app.captureScreen('record-payment-error', app.text.errors.server_unreachable);
  await app.page.context().setOffline(true);
  await app.captureScreen('record-payment-offline', payments.offline);

  await app.goBack();
  await app.captureScreen('record-payment-unconfirmed', common.unconfirmed.title);
  await app.pressControl(common.unconfirmed.confirm);
  await app.captureScreen('collections-offline', payments.offline);

  await app.pressControl('A-103');
  await app.captureScreen('record-payment-offline-uncached', common.offline.title);
});

test('empty lists', async ({ app }) => {
  const { collections, common, dues, home, navigation, payments } = app.text;
  await app.page.route(/\/api\/(collections|payments|flats\/.+\/statement)\?/, route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await app.openDemoBuilding('admin');
  await app.pressControl(common.seeAll);
  await app.captureScreen('payments-empty', payments.history.emptyTitle);

  await app.pressControl(payments.record.title);
  await app.pressControl(common.month);
  await app.page.getByRole('radio').first().click();
  await app.captureScreen('collections-no-dues', collections.noDues.title);

  await app.openTab('More');
  await app.pressControl(navigation.menu.MyFlat);
  await app.captureScreen('my-flat', home.youOwe);
  await app.pressControl(home.statement);
  await app.captureScreen('statement-empty', dues.statement.emptyTitle);

  await app.page.route('**/api/home/resident?*', route =>
    route.fulfill({ json: { flats: [], finances: { corpusBalance: 0, recentMonths: [] } } }),
  );
  await app.goBack();
  await app.goBack();
  await app.pressControl(navigation.menu.MyFlat);
  await app.captureScreen('my-flat-none', home.noFlatTitle);
});
