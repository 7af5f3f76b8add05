import { test } from '../support/fixtures';

test('vendors and contracts', async ({ app }) => {
  const { common, contracts, navigation, vendors } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.pressControl(navigation.menu.Vendors);
  await app.captureScreen('vendors', 'Balaji Plumbing');
  await app.getControl(common.search, 'searchbox').fill('Painter');
  await app.captureScreen('vendors-no-results', common.noResults.title);
  await app.goBack();

  await app.pressControl(navigation.menu.Contracts);
  await app.captureScreen('contracts', 'Pest control');
  await app.pressControl('Lift contract');
  await app.captureScreen('contract', contracts.startDate);
  await app.pressControl(contracts.delete.action);
  await app.captureScreen('contract-delete', contracts.delete.message);
  await app.pressControl(common.cancel);
  await app.pressControl(contracts.actions.renew);
  await app.captureScreen('contract-form', contracts.remindDaysBefore);
  await app.pressControl(common.save);
  await app.captureScreen('contract-renewed', contracts.openRenewal);

  await app.pressControl('Deccan Lift Services');
  await app.captureScreen('vendor', 'Lift maintenance');
  await app.pressControl(vendors.edit);
  await app.captureScreen('vendor-form', vendors.phoneHint);
  await app.goBack();
  await app.pressControl(vendors.remove.action);
  await app.captureScreen('vendor-remove', vendors.remove.message);
  await app.pressControl(vendors.remove.action);
  await app.getControl(contracts.openRenewal).waitFor();
  await app.pressControl('Deccan Lift Services');
  await app.captureScreen('vendor-removed', vendors.archived);
});
