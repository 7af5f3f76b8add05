import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp, setOnline } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, recordPayment, type TestAdmin } from '../../../../dev/testing/testUsers';
import { pickFile, readSample } from './pickFile';

const SAMPLE = readSample('statement-axis.csv').toString();
const HEADER = 'Date,Narration,Amount\n';
const FLATS = [
  { blockName: 'A', number: '101' },
  { blockName: 'B', number: '102' },
];

const server = setUpTestServer();

async function openStatement(content = SAMPLE) {
  const admin = await createAdmin(server, { flats: FLATS });
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Bank statement');
  await pickFile(admin, content);
  return admin;
}

async function getCorpusBalance({ api, query }: TestAdmin) {
  return (await api.getFinances({ query })).data.corpusBalance;
}

describe('Bank statement', () => {
  it('confirms all suggestions together', async () => {
    const admin = await openStatement();

    await pressControl('Confirm 4 transactions');

    expect(await screen.findByRole('radio', { name: 'Recorded 4' })).toBeOnTheScreen();
    expect(await getCorpusBalance(admin)).toBe(250_000 + 320_000 - 1_200_000 + 81_250);
  });

  it('confirms only the selected suggestions', async () => {
    const admin = await openStatement();

    await pressControl('Select none');
    await pressControl(/^Select A-101/, 'checkbox');
    await pressControl('Confirm 1 transaction');

    await screen.findByText('1 recorded');
    expect(await getCorpusBalance(admin)).toBe(250_000);
  });

  it("suggests a payer's other credit after one is assigned to a flat", async () => {
    await openStatement(
      `${HEADER}2/1/27,IMPS/700212345601/JOHN,100\n9/1/27,IMPS/700912345601/JOHN,200`,
    );

    await pressControl(/700212345601/);
    await pressControl(/^A flat's payment/);
    await pressControl(/^B-102/);
    await pressControl('Confirm 1 transaction');

    expect(await screen.findByText('Paid for this flat before')).toBeOnTheScreen();
  });

  it('records an unmatched credit as other income', async () => {
    const { api, query } = await openStatement(`${HEADER}2/1/27,TOWER LEASE,900`);

    await pressControl(/TOWER LEASE/);
    await pressControl('Other income');
    await pressControl('Rent');
    await pressControl('Confirm 1 transaction');

    await screen.findByText('1 recorded');
    expect((await api.listIncomeEntries({ query })).data.items).toMatchObject([
      { category: 'rent', amount: 90_000 },
    ]);
  });

  it('records an unmatched debit as an expense', async () => {
    const { api, query } = await openStatement(`${HEADER}2/1/27,NEFT BALAJI,-900`);

    await pressControl(/BALAJI/);
    await pressControl('Repairs', 'radio');
    await pressControl('Add as an expense');
    await pressControl('Confirm 1 transaction');

    await screen.findByText('1 recorded');
    const { data } = await api.listExpenses({ query: { ...query, month: '2027-01' } });
    expect(data.items).toMatchObject([{ category: 'repair', amount: 90_000 }]);
  });

  it('records no money for an ignored deposit', async () => {
    const admin = await openStatement(`${HEADER}2/1/27,CASH DEPOSIT,900`);

    await pressControl(/CASH DEPOSIT/);
    await pressControl(/Keep it out of the books/);
    await pressControl('Confirm 1 transaction');

    await screen.findByText('1 ignored');
    expect(await getCorpusBalance(admin)).toBe(0);
  });

  it('shows why one transaction was not saved', async () => {
    const admin = await openStatement();
    await screen.findByText('Suggested 4');
    await recordPayment(admin, { ref: '700212345601' });

    await pressControl('Confirm 4 transactions');

    await screen.findByText('3 recorded · 1 not saved');
    await screen.findByText('Unmatched 4');
    expect(screen.getByText(/A payment of another amount has this reference/)).toBeOnTheScreen();
  });

  it('records a credit beside a similar payment only after a second confirmation', async () => {
    const admin = await openStatement(`${HEADER}2/1/27,IMPS/700212345601/A101,900`);
    await screen.findByText('Suggested 1');
    await recordPayment(admin, { amount: 90_000, paidOn: '2027-01-12' });

    await pressControl('Confirm 1 transaction');
    await screen.findByText('Unmatched 1');
    expect(await getCorpusBalance(admin)).toBe(90_000);

    await pressControl(/700212345601/);
    await pressControl(/^A flat's payment/);
    await pressControl(/^A-101/);
    await pressControl('Confirm 1 transaction');

    await screen.findByText('1 recorded');
    expect(await getCorpusBalance(admin)).toBe(180_000);
  });

  it("overrides the warning about the chosen flat's similar payment when selected again", async () => {
    const admin = await openStatement(`${HEADER}2/1/27,IMPS/700212345601/JOHN,900`);
    await recordPayment(admin, { amount: 90_000, paidOn: '2027-01-12' });
    await pressControl(/700212345601/);
    await pressControl(/^A flat's payment/);
    await pressControl(/^A-101/);
    await pressControl('Confirm 1 transaction');
    await screen.findByText(/This flat has a similar payment/);

    await pressControl(/^Select A-101/, 'checkbox');
    await pressControl('Confirm 1 transaction');

    await screen.findByText('1 recorded');
    expect(await getCorpusBalance(admin)).toBe(180_000);
  });

  it('lists the flat that a line names first', async () => {
    await openStatement(`${HEADER}2/1/27,IMPS/700212345601/B102,900`);

    await pressControl(/700212345601/);
    await pressControl(/^A flat's payment/);

    const [firstOption] = (await screen.findAllByText(/^[AB]-10\d$/)).slice(-FLATS.length);
    expect(firstOption).toHaveTextContent('B-102');
  });

  it('names the row whose balance disagrees', async () => {
    await openStatement(SAMPLE.replace('3200.00', '3300.00'));

    expect(await screen.findByText("The balance doesn't add up at row 10")).toBeOnTheScreen();
  });

  it('asks for the Excel or CSV version of a PDF', async () => {
    await openStatement('%PDF-1.7');

    expect(await screen.findByText(/Download the Excel or CSV version/)).toBeOnTheScreen();
  });

  it('disables confirmation while offline', async () => {
    const { device } = await openStatement();
    await screen.findByText('Suggested 4');

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Confirm 4 transactions' })).toBeDisabled();
  });
});
