import { groupBy } from '../../../common/arrays.ts';
import { getCalendarDate } from '../../../common/calendar.ts';
import type { AuditEntry } from '../../audit/schemas.ts';
import { joinLabels, UNNAMED_MEMBER_LABEL } from '../labels.ts';
import type { LateEntryGroup } from '../queries/changes.ts';
import { describeChange, describeRecord, ENTITY_LABELS } from './describe-change.ts';
import { buildTable, defineColumn, type Table } from './table.ts';

const MAX_UNMERGED_ENTRY_COUNT = 20;

function getActorName({ byUser, byUserName }: Pick<AuditEntry, 'byUser' | 'byUserName'>): string {
  return byUser ? (byUserName ?? UNNAMED_MEMBER_LABEL) : 'Automatic';
}

/** One write that makes the same change to many flats, such as a repricing, becomes one entry. */
function mergeBulkChanges(entries: AuditEntry[]): AuditEntry[] {
  const groups = groupBy(entries, entry =>
    [
      entry.at,
      entry.byUser,
      describeRecord({ ...entry, flatLabel: null }),
      describeChange(entry),
    ].join(),
  );

  return [...groups.values()].flatMap(group =>
    group.length > MAX_UNMERGED_ENTRY_COUNT
      ? group.slice(0, 1).map(entry => ({ ...entry, flatLabel: `${group.length} flats` }))
      : group,
  );
}

export function buildChangeTable(title: string, entries: AuditEntry[]): Table {
  return buildTable(title, mergeBulkChanges(entries), [
    defineColumn('Changed on', 'date', entry => getCalendarDate(entry.at)),
    defineColumn('By', 'text', getActorName),
    defineColumn('Record', 'text', describeRecord),
    defineColumn('Change', 'text', describeChange),
  ]);
}

export function buildLateEntryTable(groups: LateEntryGroup[]): Table {
  return buildTable('Entered later', groups, [
    defineColumn('Entered on', 'date', group => group.date),
    defineColumn('By', 'text', getActorName),
    defineColumn('Record', 'text', group =>
      joinLabels([
        ENTITY_LABELS[group.entity],
        group.isBeforePeriod ? 'in the opening balance' : null,
      ]),
    ),
    defineColumn('Entries', 'number', group => group.recordCount),
    defineColumn('Amount', 'balance', group => group.amount),
  ]);
}
