import type { TestServer } from '../../dev/testing/startTestServer';
import { TEST_PHOTO_PATH } from '../../dev/testing/testFiles';
import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { test } from '../support/fixtures';
import type { PreviewPage } from '../support/PreviewPage';

/** Sends `buildBody` of the app's next write before the write itself, as another admin would. */
async function precedeNextWrite(
  { app, server }: { app: PreviewPage; server: TestServer },
  urlPattern: RegExp,
  buildBody: (body: { items: unknown[] }) => object,
) {
  let isPending = true;
  await app.page.route(urlPattern, async route => {
    const request = route.request();
    if (isPending && request.method() !== 'GET') {
      isPending = false;
      await app.page.request.fetch(request.url().replace(/^.*?\/api/, server.url), {
        method: request.method(),
        headers: { authorization: request.headers().authorization! },
        data: buildBody(request.postDataJSON()),
      });
    }
    await route.fallback();
  });
}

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
  await app.page.context().grantPermissions([]);
  await app.pressControl(files.sources.camera);
  await app.getControl(common.openSettings).scrollIntoViewIfNeeded();
  await app.captureScreen('attachment-denied', files.denied);

  await app.page.route(/\/files\?/, () => {}, { times: 1 });
  await app.pickFile(files.sources.library, TEST_PHOTO_PATH);
  await app.getText(files.uploading).scrollIntoViewIfNeeded();
  await app.captureScreen('attachment-uploading', files.uploading);
  await app.pressControl(files.remove);
  await app.page.route(/\/files\?/, route => route.abort(), { times: 1 });
  await app.pickFile(files.sources.library, TEST_PHOTO_PATH);
  await app.getControl(files.retryUpload).scrollIntoViewIfNeeded();
  await app.captureScreen('attachment-failed', files.retryUpload);
  await app.pressControl(files.retryUpload);
  await app.captureScreen('attachment-uploaded', files.tapToView);
});

test('finding, changing and deleting an expense', async ({ app, server }) => {
  const { common, expenses, payments } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('Expenses');
  await app.getControl(common.search, 'searchbox').fill('Diwali');
  await app.captureScreen('expenses-no-results', common.noResults.title);
  await app.pressControl(expenses.allMonths, 'radio');
  await app.captureScreen('expenses-search', 'Diwali lights');
  await app.pressControl(common.clearSearch);

  await app.pressControl('Garbage collection');
  await app.pressControl(expenses.edit);
  await app.fillField(payments.amount, '2600');
  await precedeNextWrite({ app, server }, /\/expenses\//, body => ({ ...body, amount: 250_000 }));
  await app.pressControl(common.save);
  await app.captureScreen('expense-conflict', common.conflict.title);
  await app.pressControl(common.save);

  await app.pressControl(expenses.delete.action);
  await app.pressControl(expenses.delete.action);
  await app.pressControl(expenses.filter);
  await app.captureScreen('expenses-filter', expenses.deleted);
  await app.pressControl(expenses.deleted, 'radio');
  await app.captureScreen('expenses-deleted', 'Garbage collection');
  await app.pressControl('Garbage collection');
  await app.captureScreen('expense-deleted', expenses.paidBy);
});

test('repeating last month and other income', async ({ app, server }) => {
  const { audit, common, expenses, income, navigation, payments } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('Expenses');
  await app.pressControl('Common area power');
  await app.pressControl(expenses.delete.action);
  await app.pressControl(expenses.delete.action);
  await app.pressControl(expenses.repeat.title);
  await app.pressControl(expenses.repeat.change);
  await app.captureScreen('expenses-repeat', payments.amount);
  await app.pressControl('Fire extinguishers refilled', 'checkbox');
  await precedeNextWrite({ app, server }, /\/expenses\/bulk/, ({ items }) => ({
    items: items.slice(1),
  }));
  await app.pressControl(expenses.repeat.action_other);
  await app.captureScreen('expenses-repeat-partial', expenses.repeat.partialMessage);
  await app.pressControl(common.done);

  await app.openTab('More');
  await app.pressControl(navigation.menu.OtherIncome);
  await app.captureScreen('income', income.categories.interest);
  await app.pressControl('Hall for a birthday');
  await app.captureScreen('income-entry', audit.history);
  await app.pressControl(income.edit);
  await app.captureScreen('income-form', income.category);
});

test("a resident's view of the books", async ({ app }) => {
  const { expenses, files, navigation } = app.text;
  await app.openDemoBuilding('tenant');
  await app.openTab('More');
  await app.pressControl(navigation.menu.Vendors);
  await app.captureScreen('vendors-resident', 'Balaji Plumbing');
  await app.goBack();

  await app.pressControl(navigation.menu.Handovers);
  await app.captureScreen('handover-empty-resident', app.text.handover.emptyResidentMessage);
  await app.goBack();

  await app.pressControl(navigation.menu.BuildingExpenses);
  await app.captureScreen('expenses-resident', expenses.categories.salary);
  await app.pressControl('Terrace valve replaced');
  await app.captureScreen('expense-resident', files.tapToView);
  await app.page.route(/variant=full/, route => route.abort());
  await app.pressControl(expenses.bill);
  await app.captureScreen('photo-viewer-error', app.text.common.loadFailed);
});

test('empty books', async ({ app }) => {
  const { common, contracts, expenses, income, navigation, vendors } = app.text;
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
  await app.captureScreen('expenses-empty', expenses.empty.title);
  await app.pressControl(expenses.repeat.title);
  await app.captureScreen('expenses-repeat-empty', expenses.repeat.emptyTitle);
  await app.pressControl(expenses.add);
  await app.pressControl(common.save);
  await app.captureScreen('expense-form-invalid', common.validation.required);
  await app.goBack();
  await app.page.context().setOffline(true);
  await app.captureScreen('expenses-empty-offline', expenses.offline);
});
