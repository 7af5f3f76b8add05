import { getCalendarDate, type CalendarDate } from '../../../shared/domain/calendar';
import type {
  CaretakerFlat,
  CaretakerJob,
  CaretakerProblem,
  CaretakerSnapshot,
  CaretakerVisitor,
  SyncItem,
} from '../../../shared/infrastructure/api/generated';
import type { QueueEntry } from './queueEntry';

export interface ProblemView extends Omit<CaretakerProblem, 'state'> {
  state: CaretakerProblem['state'] | 'queued' | 'rejected';
}

export interface CaretakerView extends Omit<CaretakerSnapshot, 'generatedAt' | 'problems'> {
  /** Never before the snapshot's date, because a power loss can reset the device clock by years. */
  today: CalendarDate;
  problems: ProblemView[];
}

const PROBLEM_STATES = { pending: 'queued', sent: 'open', rejected: 'rejected' } as const;

const EMPTY_SNAPSHOT: CaretakerSnapshot = {
  generatedAt: new Date(0).toISOString(),
  doneJobs: [],
  visitors: [],
  recentVisitors: [],
  flats: [],
  hasMeters: true,
  postedMonths: [],
  problems: [],
};

function applyTicks(doneJobs: CaretakerJob[], items: SyncItem[]): CaretakerJob[] {
  const jobs = new Set(doneJobs);
  for (const item of items) {
    if (item.type === 'tick') {
      jobs.add(item.job);
    } else if (item.type === 'tick_undo') {
      jobs.delete(item.job);
    }
  }
  return [...jobs];
}

function applyReadings(flats: CaretakerFlat[], items: SyncItem[]): CaretakerFlat[] {
  const flatsById = new Map(flats.map(flat => [flat.id, flat]));
  for (const { flatId, month, reading } of items.filter(item => item.type === 'reading')) {
    const flat = flatsById.get(flatId);
    if (flat) {
      flatsById.set(flatId, { ...flat, readings: { ...flat.readings, [month]: reading } });
    }
  }
  return [...flatsById.values()];
}

function listQueuedVisitors(flats: CaretakerFlat[], items: SyncItem[]): CaretakerVisitor[] {
  const labelsById = new Map(flats.map(flat => [flat.id, flat.label]));
  return items
    .filter(item => item.type === 'visitor')
    .map(({ clientId, flatId, name = null, purpose, capturedAt }) => ({
      id: clientId,
      flatLabel: labelsById.get(flatId) ?? '',
      name,
      purpose,
      at: capturedAt,
    }))
    .reverse();
}

function listQueuedProblems(entries: QueueEntry[]): ProblemView[] {
  return entries
    .flatMap(({ item, status }): ProblemView[] => {
      const state = PROBLEM_STATES[status];
      return item.type === 'problem'
        ? [{ id: item.clientId, title: item.note, state, createdAt: item.capturedAt }]
        : [];
    })
    .reverse();
}

/** The server's last known state with the queue applied, as it stands on `deviceDate`. */
export function buildCaretakerView(
  storedSnapshot: CaretakerSnapshot | null,
  entries: QueueEntry[],
  deviceDate: CalendarDate,
): CaretakerView {
  const { generatedAt, ...snapshot } = storedSnapshot ?? EMPTY_SNAPSHOT;
  const isToday = (instant: string): boolean => getCalendarDate(instant) === deviceDate;
  const snapshotDate = getCalendarDate(generatedAt);
  const items = entries.filter(entry => entry.status !== 'rejected').map(entry => entry.item);
  const queuedVisitors = listQueuedVisitors(snapshot.flats, items);
  const namedVisitors = queuedVisitors.flatMap(({ name, purpose }) =>
    name ? { name, purpose } : [],
  );

  return {
    ...snapshot,
    today: deviceDate < snapshotDate ? snapshotDate : deviceDate,
    doneJobs: applyTicks(
      isToday(generatedAt) ? snapshot.doneJobs : [],
      items.filter(item => isToday(item.capturedAt)),
    ),
    visitors: [...queuedVisitors, ...snapshot.visitors].filter(visitor => isToday(visitor.at)),
    recentVisitors: [...namedVisitors, ...snapshot.recentVisitors],
    flats: applyReadings(snapshot.flats, items),
    problems: [...listQueuedProblems(entries), ...snapshot.problems],
  };
}
