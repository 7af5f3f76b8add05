import { describe, expect, it } from 'vitest';
import { readStatement } from '../../src/modules/imports/statement/read-statement.ts';
import { buildSpreadsheet, buildStatement, readFixture, TEXT_ENCODERS } from './support.ts';

const TEXT_SAMPLES = ['sbi.xls', 'hdfc.txt', 'axis.csv', 'kotak.csv'];
const AXIS_TEXT = readFixture('statement-axis.csv').toString();
const EXPECTED_STATEMENT = {
  balanceMismatch: null,
  closingBalance: 10_101_250,
  transactions: [
    { date: '2027-01-02', amount: 250_000, method: 'upi', ref: '700212345601' },
    { date: '2027-01-03', amount: 320_000, method: 'bank', ref: 'HDFCN27003123456' },
    { date: '2027-01-04', amount: -1_200_000, method: 'bank', ref: null },
    { date: '2027-01-05', amount: 250_000, method: 'bank', ref: '700512345602' },
    { date: '2027-01-06', amount: 200_000, method: 'cash', ref: null },
    { date: '2027-01-06', amount: 200_000, method: 'cash', ref: null },
    { date: '2027-01-08', amount: 81_250, method: 'bank', ref: null },
  ],
};

function readText(text: string) {
  return readStatement(Buffer.from(text));
}

it.each([...TEXT_SAMPLES, 'icici.xls'])('reads statement-%s', name => {
  expect(readStatement(readFixture(`statement-${name}`))).toMatchObject(EXPECTED_STATEMENT);
});

describe.each(TEXT_SAMPLES)('statement-%s saved again', name => {
  const text = readFixture(`statement-${name}`).toString();

  it.each(TEXT_ENCODERS)('reads it with %s', (_, encodeText) => {
    expect(readStatement(encodeText(text))).toMatchObject(EXPECTED_STATEMENT);
  });

  it('reads it in lower case', () => {
    expect(readText(text.toLowerCase())).toMatchObject(EXPECTED_STATEMENT);
  });
});

describe('other layouts', () => {
  const EXPECTED_DEBIT = { date: '2027-01-04', amount: -50_000, description: 'TANKER' };

  it.each([
    'Post Date|Account Description|Withdrawals|Deposits|Running Balance\n04-Jan-27|TANKER|500||1,000.00 Cr',
    'Date,Tran Id,Remarks,Amount(Rs.),Balance(Rs.)\n04/01/2027,S1,TANKER,500.0 (Dr),1000.0 (Cr)',
    'Type;Amount;Details;Value Dt\nDebit;500,00;TANKER;4.1.2027',
    'txn_date,narration,dr_amount,cr_amount\n2027-01-04,TANKER,-500,-',
    '<table><tr><td>Date</td><td>Particulars</td><td>Amount</td></tr><tr><td>04/01/2027</td><td>TANKER</td><td>-500</td></tr></table>',
  ])('reads %j', text => {
    expect(readText(text).transactions).toMatchObject([EXPECTED_DEBIT]);
  });

  it.each(['xlsx', 'xls'] as const)(
    'reads a date cell of an %s file whatever its format',
    bookType => {
      const rows = [
        ['Date', 'Narration', 'Amount'],
        [{ t: 'n', v: 46_391, z: 'm/d/yy' }, 'TANKER', -500],
      ];

      expect(readStatement(buildSpreadsheet(rows, bookType)).transactions).toMatchObject([
        EXPECTED_DEBIT,
      ]);
    },
  );

  it('finds the Dr/Cr column of the amount in any column order', () => {
    const text =
      'Dr/Cr,Balance,Dr/Cr,Amount,Details,Date\nCR,1500,CR,100,RENT,3/1/27\nCR,1000,DR,500,TANKER,4/1/27';

    expect(readText(text).transactions).toMatchObject([{ amount: 10_000 }, EXPECTED_DEBIT]);
  });

  it('skips the opening balance and totals', () => {
    const bytes = buildStatement(
      '01/01/27,Opening Balance,1500,1500',
      '04/01/27,TANKER,-500,1000',
      ',Total,-500',
    );

    expect(readStatement(bytes).transactions).toMatchObject([EXPECTED_DEBIT]);
  });

  it('joins a narration that continues on the next row', () => {
    const bytes = buildStatement('02/01/27,UPI/RAO/,2500', ',700212345601');

    expect(readStatement(bytes).transactions).toMatchObject([{ ref: '700212345601' }]);
  });
});

describe('damaged statements', () => {
  it('names the row whose amount disagrees with the balance', () => {
    expect(readText(AXIS_TEXT.replace(' 3200.00', ' 3300.00')).balanceMismatch).toEqual({
      rowNumber: 10,
      expectedBalance: 10_580_000,
      statedBalance: 10_570_000,
    });
  });

  it('names the row after a missing one', () => {
    expect(readText(AXIS_TEXT.replace(/04-01.*\n/, '')).balanceMismatch?.rowNumber).toBe(11);
  });

  it.each([
    ['03-01-2027', '01-13-2027', 'statement_date_invalid'],
    ['3200.00', '32OO', 'statement_amount_invalid'],
  ])('names the row in which %s became %s', (original, value, code) => {
    expect(() => readText(AXIS_TEXT.replace(original, value))).toThrow(
      expect.objectContaining({ code, details: { row: 10, value } }),
    );
  });

  it('refuses an amount that is marked neither Dr nor Cr', () => {
    const text = 'Date,Narration,Amount,Dr/Cr\n2/1/27,A,5,CR\n3/1/27,B,5,';

    expect(() => readText(text)).toThrow(/Row 3: expected Dr or Cr/);
  });
});
