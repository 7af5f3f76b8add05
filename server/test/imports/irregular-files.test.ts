import { describe, expect, it } from 'vitest';
import { checkRows } from '../../src/modules/imports/flat-list/check-rows.ts';
import { readStatement } from '../../src/modules/imports/statement/read-statement.ts';
import { readFixture, readFlats } from './support.ts';

function readAmounts(text: string) {
  return readStatement(Buffer.from(text)).transactions.map(transaction => transaction.amount);
}

describe('statements', () => {
  it('finds a Dr/Cr column by its values', () => {
    const text = 'Date,Narration,Amount,Nature\n2/1/27,RENT,500,CR\n3/1/27,TANKER,200,DR';

    expect(readAmounts(text)).toEqual([50_000, -20_000]);
  });

  it.each([
    'Date,Narration,Amount,,Balance\n,,Debit,Credit\n2/1/27,RENT,,500\n3/1/27,TANKER,200',
    'Date,Narration,Remarks,Amount\n2/1/27,RENT,Total,500\n3/1/27,TANKER,,-200',
    'Date,Narration,Amount\n1/1/27,Opening balance as on 1/1/27,9\n2/1/27,RENT,500\n3/1/27,TANKER,-200',
    'Date (Value Date),Narration,Amount\n02-Jan-27 (03-Jan-2027),RENT,500\n3/1/27,TANKER,-200',
  ])('reads one credit and one debit from %j', text => {
    expect(readAmounts(text)).toEqual([50_000, -20_000]);
  });

  it('keeps an unquoted comma in a narration that is the last column', () => {
    const { transactions } = readStatement(
      Buffer.from('Date,Amount,Narration\n2/1/27,5,A101,A102'),
    );

    expect(transactions).toMatchObject([{ description: 'A101,A102' }]);
  });

  it('refuses an unsigned amount that lowers the balance', () => {
    const text = 'Date,Narration,Amount,Balance\n2/1/27,RENT,500,1500\n3/1/27,TANKER,200,1300';

    expect(() => readAmounts(text)).toThrow(
      expect.objectContaining({ code: 'statement_direction_unknown', details: { row: 3 } }),
    );
  });

  it('keeps an unquoted comma in the narration if the balances then agree', () => {
    const text = readFixture('statement-axis.csv').toString().replace('B 102', 'B 102,103');

    expect(readStatement(Buffer.from(text)).transactions[1]).toMatchObject({
      amount: 320_000,
      description: expect.stringMatching(/B 102,103$/),
    });
  });

  it.each([
    'Date,Narration,Amount\n2/1/27,RENT,100\n3/1/27,RENT,2,500.00',
    'Date,Narration,Amount,Balance\n2/1/27,RENT,100,100\n3/1/27,RENT,2,500.00,2600',
  ])('refuses the unquoted comma of an amount in %j', text => {
    expect(() => readAmounts(text)).toThrow(
      expect.objectContaining({ code: 'import_row_misaligned', details: { row: 3 } }),
    );
  });
});

describe('flat lists', () => {
  it.each([
    ['A,A-101\nA,a 102\nB,B101\nB,BG1', ['A-101', 'A-102', 'B-101', 'B-BG1']],
    ['A,101\n,102\nB,101\n,102', ['A-101', 'A-102', 'B-101', 'B-102']],
    ['A,101\nA,102\n,Shop 1', ['A-101', 'A-102', 'Shop 1']],
    ['A,101\n,Shop 1', ['A-101', 'Shop 1']],
  ])('reads the blocks of %j', (lines, expectedLabels) => {
    expect(readFlats(`Block,Flat\n${lines}`).rows.map(row => row.label)).toEqual(expectedLabels);
  });

  it('skips floor headings', () => {
    const { rows } = readFlats('Flat,Owner\nGround Floor\nG1,Rao\nFloor 1\n101\n2nd floor,Ali');

    expect(rows.map(row => row.label)).toEqual(['G1', '101', '2nd floor']);
  });

  it.each(['101 - Rao', '101 Anita Rao', '101 Rao 9000000101'])(
    'does not accept the pasted line "%s" as a flat number',
    line => {
      expect(readFlats(line).rows).toMatchObject([{ errors: [{ code: 'flat_has_details' }] }]);
    },
  );

  it('applies a Dr/Cr column to the opening balance', () => {
    const { rows } = readFlats('Flat,Opening Balance,Dr/Cr\n101,500,Dr\n102,700,Cr\n103,,Cr');

    expect(rows).toMatchObject(
      [50_000, -70_000, 0].map(openingBalance => ({ openingBalance, errors: [] })),
    );
  });

  it('does not read a count of pending months as rupees', () => {
    expect(readFlats('Flat,Pending months\n101,3').rows).toMatchObject([{ openingBalance: 0 }]);
  });

  it('does not read a paid amount as arrears', () => {
    expect(readFlats('Flat,Balance paid\n101,3').rows).toMatchObject([{ openingBalance: 0 }]);
  });

  it.each([
    ['A,1', ['flat_similar']],
    [',A102', ['flat_similar']],
    ['Block A,102', ['flat_similar']],
    [',103', ['flat_similar']],
    [',A-102', []],
    ['C,102', []],
  ])('beside the sample flats gives "%s" the errors %j', (line, expectedCodes) => {
    const storedFlats = readFlats(readFixture('flats-clean.csv')).rows.map(row => ({
      ...row,
      id: row.label,
      archived: false,
    }));

    const [row] = checkRows({ rows: readFlats(`Block,Flat\n${line}`).rows, storedFlats });

    expect(row!.errors.map(error => error.code)).toEqual(expectedCodes);
  });
});
