import { TEST_PHOTO_PATH } from '../../dev/testing/testFiles';
import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { test } from '../support/fixtures';

test('expenses and bills', async ({ app }) => {
  const { common, expenses, files, payments, vendors } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('Expenses');
  await app.captureScreen('expenses', expenses.categories.salary);

  await app.pressControl('Terrace valve replaced');
  await app.captureScreen('expense', files.tapToView);
  await app.pressControl(expenses.bill);
  await app.captureScreen('photo-viewer', common.share);
  await app.goBack();
  await app.pressControl(expenses.delete.action);
  await app.captureScreen('expense-delete', expenses.delete.title);
  await app.pressControl(common.cancel);

  await app.pressControl(expenses.edit);
  await app.captureScreen('expense-form', payments.amount);
  await app.pressControl(vendors.vendor);
  await app.captureScreen('vendor-picker', vendors.add);
  await app.pressControl(common.close);

  await app.pressControl(files.remove);
  await app.page.route(/\/files\?/, route => route.abort(), { times: 1 });
  await app.pickFile(files.sources.library, TEST_PHOTO_PATH);
  await app.getControl(files.retryUpload).scrollIntoViewIfNeeded();
  await app.captureScreen('attachment-failed', files.retryUpload);
  await app.pressControl(files.retryUpload);
  await app.captureScreen('attachment-uploaded', files.tapToView);
});

test('repeating last month and other income', async ({ app }) => {
  const { audit, expenses, income, navigation, payments } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('Expenses');
  await app.pressControl('Common area power');
  await app.pressControl(expenses.delete.action);
  await app.pressControl(expenses.delete.action);
  await app.pressControl(expenses.repeat.title);
  await app.pressControl(expenses.repeat.change);
  await app.captureScreen('expenses-repeat', payments.amount);
  await app.goBack();

  await app.openTab('More');
  await app.pressControl(navigation.menu.OtherIncome);
  await app.captureScreen('income', income.categories.interest);
  await app.pressControl('Hall for a birthday');
  await app.captureScreen('income-entry', audit.history);
  await app.pressControl(income.edit);
  await app.captureScreen('income-form', income.category);
});

test('vendors and contracts', async ({ app }) => {
  const { contracts, navigation, vendors } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.pressControl(navigation.menu.Vendors);
  await app.captureScreen('vendors', 'Balaji Plumbing');
  await app.goBack();

  await app.pressControl(navigation.menu.Contracts);
  await app.captureScreen('contracts', 'Pest control');
  await app.pressControl('Lift contract');
  await app.captureScreen('contract', contracts.startDate);
  await app.pressControl(contracts.actions.renew);
  await app.captureScreen('contract-form', contracts.remindDaysBefore);
  await app.goBack();

  await app.pressControl('Deccan Lift Services');
  await app.captureScreen('vendor', 'Lift maintenance');
  await app.pressControl(vendors.edit);
  await app.captureScreen('vendor-form', vendors.phoneHint);
});

test('empty books', async ({ app }) => {
  const { contracts, expenses, income, navigation, vendors } = app.text;
  await app.signIn(DEMO_LOGINS.admin.phone);
  await app.pressControl('Sai Enclave');
  await app.openTab('More');
  for (const [name, menuLabel, title] of [
    ['income-empty', navigation.menu.OtherIncome, income.empty.title],
    ['vendors-empty', navigation.menu.Vendors, vendors.empty.title],
    ['contracts-empty', navigation.menu.Contracts, contracts.empty.title],
  ] as const) {
    await app.pressControl(menuLabel);
    await app.captureScreen(name, title);
    await app.goBack();
  }

  await app.openTab('Expenses');
  await app.pressControl(expenses.repeat.title);
  await app.captureScreen('expenses-repeat-empty', expenses.repeat.emptyTitle);
  await app.goBack();
  await app.page.context().setOffline(true);
  await app.captureScreen('expenses-empty-offline', expenses.offline);
});
