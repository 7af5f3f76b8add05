import { writeFileSync } from 'node:fs';
import { test } from '../support/fixtures';

const FIXTURE_DIRECTORY = 'server/test/imports/fixtures';

test.use({ hasDemoData: false });

function writeInputFile(fileName: string, content: string) {
  const filePath = test.info().outputPath(fileName);
  writeFileSync(filePath, content);
  return filePath;
}

test.beforeEach(async ({ app }) => {
  const { buildings, common, imports, profile } = app.text;
  await app.signIn('9000000998');
  await app.pressControl(buildings.create.title);
  await app.fillField(buildings.create.dueAmount, '2500');
  await app.fillField(buildings.create.name, 'Lake View Residency');
  await app.pressControl(common.continue);
  await app.pressControl(imports.flats.title);
  await app.pickFile(imports.chooseFile, `${FIXTURE_DIRECTORY}/flats-typed.xlsx`);
  await app.captureScreen('import-new-building', imports.flats.ownFlatHint);

  await app.pressControl(buildings.create.action);
  await app.fillField(profile.name, 'Anita Rao');
  await app.pressControl(common.continue);
  await app.openTab('More');
});

test("flat list import, and a new building's handover and report", async ({ app }) => {
  const { common, flats, handover, imports, reports } = app.text;
  await app.pressControl(flats.title);
  await app.captureScreen('import-flats-entry', 'A-001');
  await app.pressControl(imports.flats.shortTitle);
  await app.captureScreen('import-flats-source', imports.flats.sourceTitle);

  await app.pickFile(imports.chooseFile, `${FIXTURE_DIRECTORY}/flats-errors.csv`);
  await app.captureScreen('import-flats-errors', imports.flats.cellErrors.phone_damaged);
  await app.pressControl(imports.flats.fixRows_other);
  await app.captureScreen('import-flats-row', imports.flats.balanceHint);
  await app.pressControl(common.close);

  await app.goBack();
  await app.fillField(
    imports.flats.paste,
    'Block,Flat,Mobile,Amount\nA,001,,2500\nA,102,,2800\nA,103,9000000103,3500\nC,101,,2500',
  );
  await app.pressControl(common.continue);
  await app.captureScreen('import-flats-question', imports.flats.noColumn);
  await app.pressControl('Amount');
  await app.captureScreen('import-flats-changes', imports.flats.reviewHint);

  await app.goBack();
  await app.pickFile(imports.chooseFile, `${FIXTURE_DIRECTORY}/flats-clean.csv`);
  await app.captureScreen('import-flats-unchanged', imports.flats.upToDate);
  await app.pressControl(common.done);
  await app.getControl(imports.flats.shortTitle).waitFor();
  await app.goBack();

  await app.pressControl(handover.title);
  await app.pressControl(handover.start);
  await app.captureScreen('handover-no-successors', handover.successor.emptyTitle);
  await app.goBack();
  await app.goBack();
  await app.pressControl(reports.title);
  await app.captureScreen('reports-no-activity', reports.noActivity);
});

test('bank statement', async ({ app }) => {
  const { common, errors, imports } = app.text;
  const { statement } = imports;
  await app.pressControl(statement.title);
  await app.captureScreen('bank-statement-empty', statement.emptyTitle);
  await app.pickFile(imports.chooseFile, writeInputFile('statement.pdf', '%PDF-1.7'));
  await app.captureScreen('bank-statement-pdf', errors.import_file_pdf);

  let resumeUpload = () => {};
  const uploadGate = new Promise<void>(resolve => (resumeUpload = resolve));
  await app.page.route(/statements\/preview/, route => uploadGate.then(() => route.fallback()));
  await app.pickFile(imports.chooseFile, `${FIXTURE_DIRECTORY}/statement-icici.xls`);
  await app.captureScreen('bank-statement-loading', statement.title, { isLoading: true });
  resumeUpload();
  await app.captureScreen('bank-statement-suggested', statement.reasons.owner_name);
  await app.pressControl(app.text.expenses.categories.salary);
  await app.captureScreen('bank-statement-debit', statement.addExpense);
  await app.pressControl(common.close);

  await app.pressControl(statement.statuses.unmatched, 'radio');
  await app.pressControl(statement.moneyIn);
  await app.captureScreen('bank-statement-credit', statement.flatPaymentHint);
  await app.pressControl(statement.otherIncome);
  await app.captureScreen('bank-statement-income', app.text.income.categories.rent);
  await app.pressControl(common.close);
  await app.pressControl(statement.moneyIn);
  await app.pressControl(statement.flatPayment);
  await app.captureScreen('bank-statement-flats', 'A-103');
  await app.pressControl('A-103');
  await app.captureScreen('bank-statement-unmatched', statement.chosen);

  await app.page.context().setOffline(true);
  await app.captureScreen('bank-statement-offline', statement.offline);
  await app.page.context().setOffline(false);
  await app.pressControl(statement.confirm_other);
  await app.getControl(common.done).waitFor();
  await app.pressControl(statement.statuses.recorded, 'radio');
  await app.captureScreen('bank-statement-recorded', 'A-103');

  const editedStatement =
    'Date,Narration,Amount,Balance\n9/1/27,UPI/JOHN/flat 102,2500,2500\n10/1/27,NEFT BALAJI,-900,600\n11/1/27,CHQ RETURN 123456,-500,100';
  await app.pickFile(statement.changeFile, writeInputFile('edited.csv', editedStatement));
  await app.captureScreen('bank-statement-mismatch', statement.mismatchTitle);

  await app.pressControl(statement.statuses.recorded, 'radio');
  await app.captureScreen('bank-statement-none-recorded', statement.empty.recorded);

  await app.page.route(/statements\/confirm/, route => {
    const body = route.request().postDataJSON();
    body.items[0].date = '2027-02-01';
    return route.fallback({ postData: body });
  });
  await app.pressControl(statement.statuses.unmatched, 'radio');
  await app.pressControl(statement.moneyIn);
  await app.pressControl(statement.flatPayment);
  await app.pressControl('A-102');
  await app.pressControl(statement.confirm_one);
  await app.getText(errors.date_in_future).scrollIntoViewIfNeeded();
  await app.captureScreen('bank-statement-failed', errors.date_in_future);
});
