import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getCalendarDate } from '../../common/calendar.ts';
import { assertVersion, ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { contracts } from '../../database/schema/contracts.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { setAttachment } from '../files/set-attachment.ts';
import { getVendor } from '../vendors/queries.ts';
import { buildContractSnapshot } from './audit-snapshot.ts';
import { getContract } from './queries.ts';
import { assertContractDates, rescheduleReminder, scheduleReminder } from './rules.ts';
import type { Contract, ContractChanges, NewContract } from './schemas.ts';

function loadContract(
  { transaction, building, now }: UserWriteContext,
  contractId: string,
): Promise<Contract> {
  return getContract(
    transaction,
    { buildingId: building.id, today: getCalendarDate(now) },
    contractId,
  );
}

async function validateFields(
  { transaction, building }: UserWriteContext,
  fields: NewContract,
): Promise<void> {
  assertContractDates(fields);
  if (fields.vendorId) {
    await getVendor(transaction, building.id, fields.vendorId);
  }
}

async function markRenewed(
  context: UserWriteContext,
  contractId: string,
  renewalId: string,
): Promise<void> {
  const contract = await loadContract(context, contractId);
  if (contract.renewalId) {
    throw new ConflictError(
      'contract_already_renewed',
      `Contract ${contractId} already has renewal ${contract.renewalId}`,
    );
  }
  await context.transaction
    .update(contracts)
    .set({ renewalId })
    .where(eq(contracts.id, contractId));
}

export async function createContract(
  context: UserWriteContext,
  { renewedContractId, ...fields }: NewContract,
): Promise<Contract> {
  await validateFields(context, fields);

  const id = randomUUID();
  await setAttachment(context, { ownerType: 'contract', ownerId: id }, fields.fileId ?? null);
  await context.transaction.insert(contracts).values({
    ...fields,
    id,
    buildingId: context.building.id,
    pendingReminderDate: scheduleReminder(fields, getCalendarDate(context.now)),
  });
  if (renewedContractId) {
    await markRenewed(context, renewedContractId, id);
  }

  const contract = await loadContract(context, id);
  const after = buildContractSnapshot(contract);
  await recordAuditEntries(context, [
    { entity: 'contract', entityId: id, action: 'create', before: null, after },
  ]);
  return contract;
}

export async function updateContract(
  context: UserWriteContext,
  contractId: string,
  { version, ...changes }: ContractChanges,
): Promise<Contract> {
  const previous = await loadContract(context, contractId);
  assertVersion('Contract', previous, version);
  const updated = { ...previous, ...changes };
  await validateFields(context, updated);

  const pendingReminderDate = rescheduleReminder(previous, updated, getCalendarDate(context.now));
  await setAttachment(context, { ownerType: 'contract', ownerId: contractId }, updated.fileId);
  await context.transaction
    .update(contracts)
    .set({ ...changes, pendingReminderDate, version: version + 1 })
    .where(eq(contracts.id, contractId));

  const contract = await loadContract(context, contractId);
  const before = buildContractSnapshot(previous);
  const after = buildContractSnapshot(contract);
  if (!isDeepStrictEqual(before, after)) {
    await recordAuditEntries(context, [
      { entity: 'contract', entityId: contractId, action: 'update', before, after },
    ]);
  }
  return contract;
}

/** The contract that this one renewed takes over its `renewalId`, which can be null. */
export async function deleteContract(
  context: UserWriteContext,
  contractId: string,
  version: number,
): Promise<Contract> {
  const contract = await loadContract(context, contractId);
  assertVersion('Contract', contract, version);

  await context.transaction
    .update(contracts)
    .set({ renewalId: contract.renewalId })
    .where(eq(contracts.renewalId, contractId));
  await context.transaction.delete(contracts).where(eq(contracts.id, contractId));
  await setAttachment(context, { ownerType: 'contract', ownerId: contractId }, null);

  const before = buildContractSnapshot(contract);
  await recordAuditEntries(context, [
    { entity: 'contract', entityId: contractId, action: 'delete', before, after: null },
  ]);
  return contract;
}
