import { sumBy } from '../../../src/common/arrays.ts';

const CANDIDATE_COUNT = 8;

export type Entity = 'payment' | 'expense' | 'income' | 'claim' | 'due' | 'levy';

export interface ExpectedRecord {
  entity: Entity;
  id: string;
  amount: number;
  version: number;
  /** False for a deleted record, a cancelled levy and a claim that is no longer pending. */
  isActive: boolean;
  writeCount: number;
}

/** What one building must contain, built only from the responses that its clients received. */
export class ExpectedLedger {
  readonly records: ExpectedRecord[] = [];
  /** Each acknowledged opening balance, as an absolute amount. */
  readonly openingBalances: { flatId: string; amount: number }[] = [];

  addRecord(entity: Entity, id: string, amount: number) {
    const record: ExpectedRecord = {
      entity,
      id,
      amount,
      version: 1,
      isActive: true,
      writeCount: 1,
    };
    this.records.push(record);
    return record;
  }

  updateRecord(record: ExpectedRecord, changes: Partial<ExpectedRecord>) {
    Object.assign(record, changes, { writeCount: record.writeCount + 1 });
  }

  /** Selects among the latest records, so that concurrent admins often change the same one. */
  selectRecord(entity: Entity, selector: number): ExpectedRecord | undefined {
    const candidates = this.listActiveRecords(entity).slice(-CANDIDATE_COUNT);
    return candidates[selector % candidates.length];
  }

  sumAmounts(entity: Entity) {
    return sumBy(this.listActiveRecords(entity), record => record.amount);
  }

  private listActiveRecords(entity: Entity) {
    return this.records.filter(record => record.entity === entity && record.isActive);
  }
}
