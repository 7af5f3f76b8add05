import { describe, expect, it } from 'vitest';
import { listEndingContracts } from '../../src/modules/contracts/queries.ts';
import { createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext, TODAY } from '../support/context.ts';
import { buildContract, createContract, createVendor } from '../support/expenses.ts';

const context = setUpTestContext();

describe('contracts', () => {
  it.each([
    ['2027-01-11', 'ended', -1],
    ['2027-01-12', 'ending', 0],
    ['2027-02-11', 'ending', 30],
    ['2027-02-12', 'active', 31],
  ])('with endDate %s have status %s', async (endDate, status, remainingDayCount) => {
    const building = await createTestBuilding(context);

    expect(await createContract(building, { endDate })).toMatchObject({
      status,
      remainingDayCount,
    });
  });

  it('keep their history after deletion', async () => {
    const building = await createTestBuilding(context);
    const { id } = await createContract(building);
    await building.admin.patch(`/contracts/${id}`, { version: 1, endDate: '2027-06-30' });

    await building.admin.delete(`/contracts/${id}`, { version: 2 });

    expect(await listItems(building.admin, '/audit', { entityId: id })).toMatchObject([
      { action: 'delete', before: { name: 'Lift contract' } },
      { action: 'update', before: { endDate: '2027-03-31' }, after: { endDate: '2027-06-30' } },
      { action: 'create', byUserName: 'Test Admin' },
    ]);
  });

  it('get no history entry for an edit that changes nothing', async () => {
    const building = await createTestBuilding(context);
    const { id, title } = await createContract(building);

    await building.admin.patch(`/contracts/${id}`, { version: 1, title });

    expect(await listItems(building.admin, '/audit', { entityId: id })).toHaveLength(1);
  });

  it('refuse an edit that puts endDate before startDate', async () => {
    const building = await createTestBuilding(context);
    const { id } = await createContract(building);

    const response = await building.admin.patch(`/contracts/${id}`, {
      version: 1,
      endDate: '2026-03-31',
    });

    expect(response.json().code).toBe('contract_dates_invalid');
  });

  it('refuse an edit with a stale version', async () => {
    const building = await createTestBuilding(context);
    const { id } = await createContract(building);
    await building.admin.patch(`/contracts/${id}`, { version: 1, title: 'Lifts' });

    const response = await building.admin.patch(`/contracts/${id}`, {
      version: 1,
      title: 'Lift A',
    });

    expect(response.json().code).toBe('version_conflict');
  });

  it.each([
    ['vendorId', createVendor],
    ['renewedContractId', createContract],
  ])('refuse a %s of another building', async (fieldName, createRecord) => {
    const { id } = await createRecord(await createTestBuilding(context));
    const { admin } = await createTestBuilding(context);

    const response = await admin.post('/contracts', buildContract({ [fieldName]: id }));

    expect(response.statusCode).toBe(404);
  });
});

describe('renewal', () => {
  async function createRenewedContract() {
    const building = await createTestBuilding(context);
    const original = await createContract(building);
    const renewal = await createContract(building, {
      renewedContractId: original.id,
      endDate: '2028-03-31',
    });
    return { admin: building.admin, original, renewal };
  }

  it('keeps the original, marked renewed', async () => {
    const { admin, renewal } = await createRenewedContract();

    expect(await listItems(admin, '/contracts')).toMatchObject([
      { status: 'renewed', renewalId: renewal.id },
      { status: 'active' },
    ]);
  });

  it('is refused a second time', async () => {
    const { admin, original } = await createRenewedContract();

    const response = await admin.post(
      '/contracts',
      buildContract({ renewedContractId: original.id }),
    );

    expect(response.json().code).toBe('contract_already_renewed');
  });

  it('is undone by deleting the new contract', async () => {
    const { admin, original, renewal } = await createRenewedContract();

    await admin.delete(`/contracts/${renewal.id}`, { version: 1 });

    expect(await listItems(admin, '/contracts')).toEqual([original]);
  });
});

describe('listEndingContracts', () => {
  it('lists the unrenewed contracts within 30 days of their end, earliest first', async () => {
    const building = await createTestBuilding(context);
    for (const endDate of ['2027-02-12', '2027-02-11', TODAY, '2026-12-13', '2026-12-12']) {
      await createContract(building, { endDate });
    }
    const renewed = await createContract(building, { endDate: '2027-01-20' });
    await createContract(building, { renewedContractId: renewed.id });

    const contracts = await listEndingContracts(context.database, building.id, TODAY);

    expect(contracts.map(contract => contract.endDate)).toEqual([
      '2026-12-13',
      TODAY,
      '2027-02-11',
    ]);
  });
});
