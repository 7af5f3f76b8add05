import { describe, expect, it } from 'vitest';
import {
  createFlatIdentifier,
  type KnownPayer,
} from '../../src/modules/imports/matching/identify-flats.ts';
import { buildPayerHashes } from '../../src/modules/imports/matching/narration.ts';
import { readStatement } from '../../src/modules/imports/statement/read-statement.ts';
import { buildStatement } from './support.ts';

const FLATS = Object.entries({
  'A-101': 'K. Srinivas',
  'A-102': 'Rao, Anita',
  'B-102': 'Imran Ali & Sana Ali',
  'B-304': 'Ramesh Kumar',
  'B-2027': 'Ramesh Kumar',
  'B-2500': null,
}).map(([label, ownerName]) => ({
  id: label,
  label,
  blockName: label[0]!,
  number: label.slice(2),
  ownerName,
}));

function identifyLabels(narration: string, knownPayers: KnownPayer[] = []) {
  const [credit] = readStatement(buildStatement(`02/01/27,"${narration}",2500`)).transactions;
  return createFlatIdentifier(FLATS, knownPayers)(credit!).flats.map(flat => flat.label);
}

describe('remarks', () => {
  it.each([
    'B102',
    'b-102',
    'B/102',
    'FLAT B 102',
    '102B',
    'Block B flat no 102',
    'B102Jan',
    'flatB102',
    'B102maintenance',
  ])('finds B-102 in "%s"', remark => {
    expect(identifyLabels(`UPI/700212345601/K SRINIVAS/${remark}`)).toEqual(['B-102']);
  });

  it('finds a number that only one block has', () => {
    expect(identifyLabels('UPI/700212345601/JOHN/304 Jan')).toEqual(['B-304']);
  });

  it.each([
    ['flat 102', ['A-102', 'B-102']],
    ['A101 and B304', ['A-101', 'B-304']],
  ])('finds two flats in "%s"', (remark, expectedLabels) => {
    expect(identifyLabels(`UPI/700212345601/K SRINIVAS/${remark}`)).toEqual(expectedLabels);
  });

  it.each(['A304', 'C 304', 'Jan 2027', 'maint 2500', 'XX304', 'john.304@ybl', '3041'])(
    'finds no flat in "%s"',
    remark => {
      expect(identifyLabels(`UPI/700212345601/JOHN/${remark}`)).toEqual([]);
    },
  );
});

it.each(['2196 plus water 304', 'maint 2,304', 'bal 304.50', 'BRANCH 304'])(
  'does not read the number in "%s" as another flat',
  remark => {
    expect(identifyLabels(`UPI/700212345601/K SRINIVAS/${remark}`)).toEqual(['A-101']);
  },
);

describe('owner names', () => {
  it.each([
    ['K SRINIV', ['A-101']],
    ['SRINIVAS KOTA', ['A-101']],
    ['MRS ANITA RAO', ['A-102']],
    ['SANA ALI', ['B-102']],
    ['RAMESH KUMAR', ['B-304', 'B-2027']],
    ['P SRINIVAS', []],
    ['SURESH RAO', []],
    ['ALI', []],
  ])('matches %s to %j', (name, expectedLabels) => {
    expect(identifyLabels(`IMPS/700212345601/${name}/HDFC BANK/maint`)).toEqual(expectedLabels);
  });
});

describe('known payers', () => {
  function buildPayers(narration: string) {
    return [{ ...buildPayerHashes(narration), flatId: 'B-102' }];
  }

  it('prefers a confirmed payer to an owner of the same name', () => {
    const payers = buildPayers('IMPS/600212345601/K SRINIVAS/Dec');

    expect(identifyLabels('IMPS/700212345601/K SRINIVAS/Jan', payers)).toEqual(['B-102']);
  });

  it('selects the block of a number that two blocks have', () => {
    const payers = buildPayers('UPI/600212345601/john@ybl/102');

    expect(identifyLabels('UPI/700212345601/john@ybl/102', payers)).toEqual(['B-102']);
  });

  it('does not select one of two owners by the name that they share', () => {
    const payers = [{ ...buildPayerHashes('UPI/RAMESH KUMAR/rk1@ybl'), flatId: 'B-304' }];

    expect(identifyLabels('UPI/RAMESH KUMAR/rk2@ybl', payers)).toEqual(['B-304', 'B-2027']);
    expect(identifyLabels('UPI/RAMESH KUMAR/rk1@ybl', payers)).toEqual(['B-304']);
  });

  it('does not treat the branch of a cheque deposit as its payer', () => {
    const payers = buildPayers('CHQ DEP - MICR CLG - BANJARA HILLS 123456');

    expect(identifyLabels('CHQ DEP - MICR CLG - BANJARA HILLS 654321', payers)).toEqual([]);
  });

  it('recognizes a one-word name whatever the remark', () => {
    const payers = buildPayers('IMPS/600212345601/JOHN/new year');

    expect(identifyLabels('IMPS/700212345601/JOHN/late sorry', payers)).toEqual(['B-102']);
  });

  it.each([
    'IMPS/700212345601/#/STATE BANK OF INDIA/lake view',
    'MMT/IMPS/700212345601/lake view/#/ICICI',
    'NEFT CR-HDFC0000001-#-LAKE VIEW RESIDENCY-HDFCN27003123456',
  ])('distinguishes two payers who share the rest of "%s"', template => {
    const payers = buildPayers(template.replace('#', 'JOHN'));

    expect(identifyLabels(template.replace('#', 'PETER'), payers)).toEqual([]);
  });
});
