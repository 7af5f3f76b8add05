import { Piscina } from 'piscina';
import { describe, expect, it, vi } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { FlatDetail } from '../../src/modules/flats/schemas.ts';
import type { FlatListPreview } from '../../src/modules/imports/flat-list/schemas.ts';
import {
  createTestBuilding,
  createTestUser,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { CURRENT_MONTH, runJobsOn, setUpTestContext } from '../support/context.ts';
import { getCollection, getFinances, recordPayment } from '../support/ledger.ts';
import { createSampleBuilding, readFixture, readFlats } from './support.ts';

const EXPECTED_COLLECTIONS = [
  { flatLabel: 'A-001', totalDueAmount: 250_000, arrearsAmount: 0, status: 'pending' },
  { flatLabel: 'A-102', totalDueAmount: 250_000, arrearsAmount: 500_000 },
  { flatLabel: 'A-103', totalDueAmount: 320_000, arrearsAmount: 0 },
  { flatLabel: 'B-001', totalDueAmount: 250_000, status: 'paid' },
  { flatLabel: 'B-102', totalDueAmount: 320_000, arrearsAmount: 11_250_050 },
];

const context = setUpTestContext();

function postImport({ admin }: TestBuilding, content: string | Buffer, startMonth?: string) {
  return admin.post('/imports/flats', { rows: readFlats(content).rows, startMonth });
}

function listCollections({ admin }: TestBuilding, month = CURRENT_MONTH) {
  return listItems(admin, '/collections', { month });
}

function getFirstFlat({ admin, flatId }: TestBuilding) {
  return readBody<FlatDetail>(admin.get(`/flats/${flatId}`));
}

describe('before a building exists', () => {
  it('previews a file', async () => {
    const user = await createTestUser(context);

    const response = await user.uploadFile(
      '/imports/flats/preview',
      readFixture('flats-typed.xlsx'),
    );

    expect(response.json().rows).toHaveLength(5);
  });

  it('validates a corrected row of pasted text', async () => {
    const user = await createTestUser(context);
    const preview = await readBody<FlatListPreview>(
      user.post('/imports/flats/preview-text', { text: 'Flat\tPhone\n101\t9E+09' }),
    );
    const rows = preview.rows.map(row => ({
      ...row,
      cells: { ...row.cells, ownerPhone: '9000000101' },
    }));

    const response = await user.post('/imports/flats/validate', { rows });

    expect(response.json().rows).toMatchObject([{ status: 'new', ownerPhone: '+919000000101' }]);
  });

  it('creates the building with its rates and opening balances', async () => {
    expect(await listCollections(await createSampleBuilding(context))).toMatchObject(
      EXPECTED_COLLECTIONS,
    );
  });

  it('does not count an opening advance as income', async () => {
    expect((await getFinances(await createSampleBuilding(context))).corpusBalance).toBe(0);
  });
});

describe('in a building', () => {
  it('classifies rows as new, changed and unchanged', async () => {
    const { admin } = await createSampleBuilding(context);
    const { rows } = readFlats('Flat,Owner\nC-1,Mary\na-001,K. Rao\nB-102,Imran Ali');

    const response = await admin.post('/imports/flats/compare', { rows });

    expect(response.json().rows).toMatchObject([
      { status: 'new' },
      { status: 'changed', stored: { ownerName: 'K. Srinivas' } },
      { status: 'unchanged' },
    ]);
  });

  it('adds flats with their rates and opening balances', async () => {
    const building = await createTestBuilding(context, { flats: [] });

    await readBody(postImport(building, readFixture('flats-typed.csv')));

    expect(await listCollections(building)).toMatchObject(EXPECTED_COLLECTIONS);
  });

  it('bills a new flat at its own rate from the chosen month', async () => {
    const building = await createTestBuilding(context, { flats: [], startMonth: '2026-11' });

    await readBody(postImport(building, 'Flat,Maintenance\n101,3000', '2026-12'));

    expect(await listCollections(building, '2026-12')).toMatchObject([{ totalDueAmount: 300_000 }]);
  });

  it('changes nothing when a file is imported again', async () => {
    const building = await createTestBuilding(context);
    const text = 'Flat,Owner,Phone,Maintenance,Arrears\n101,Rao,9000000101,3000,-50\n201,Ali,,0,70';
    await readBody(postImport(building, text));
    const expectedAuditEntries = await listItems(building.admin, '/audit');

    const result = await readBody(postImport(building, text));

    expect(result).toEqual({ newCount: 0, changedCount: 0, unchangedCount: 2 });
    expect(await listItems(building.admin, '/audit')).toEqual(expectedAuditEntries);
  });

  it('keeps the stored value of a blank cell', async () => {
    const building = await createSampleBuilding(context);

    const result = await readBody(
      postImport(building, 'Flat,Owner,Arrears\nA-102,,\nA-001,K. Srinivas,0'),
    );

    expect(result).toMatchObject({ unchangedCount: 2 });
  });

  it('applies a changed monthly due from next month', async () => {
    const building = await createTestBuilding(context);

    await readBody(postImport(building, 'Flat,Maintenance\n101,3000'));
    await runJobsOn(context, '2027-02-01');

    expect((await getCollection(building, '2027-01'))?.totalDueAmount).toBe(200_000);
    expect((await getCollection(building, '2027-02'))?.totalDueAmount).toBe(300_000);
  });

  it('issues a join code for a changed phone number', async () => {
    const building = await createTestBuilding(context);
    const owner = await createTestUser(context);
    await readBody(postImport(building, `Flat,Phone\n101,${owner.identity.phone}`));

    const response = await owner.post('/join', {
      code: (await getFirstFlat(building)).ownerCode?.code,
    });

    expect(response.json()).toMatchObject({ id: building.id });
  });

  it('keeps the join code when only the name changes', async () => {
    const building = await createSampleBuilding(context);
    const { ownerCode } = await getFirstFlat(building);

    await readBody(postImport(building, 'Flat,Owner\nA-001,Kota Srinivas'));

    expect(await getFirstFlat(building)).toMatchObject({ ownerName: 'Kota Srinivas', ownerCode });
  });

  it('does not hold the building lock while it waits for a worker thread', async () => {
    const building = await createTestBuilding(context);
    vi.spyOn(Piscina.prototype, 'run').mockImplementationOnce(async function (
      this: Piscina,
      task,
      options,
    ) {
      await recordPayment(building);
      return this.run(task, options);
    });

    const response = await postImport(building, 'Flat\n901');

    expect(response.json()).toMatchObject({ newCount: 1 });
  });

  it('stores no row if one is invalid', async () => {
    const building = await createTestBuilding(context, { flats: [] });

    const response = await postImport(building, readFixture('flats-errors.csv'));

    expect(response.json()).toMatchObject({ code: 'import_row_invalid', details: { row: 2 } });
    expect(await listItems(building.admin, '/flats')).toEqual([]);
  });
});
