/** Everything that is derived from dues, payments or the corpus. */
const LEDGER_RESOURCES = [
  'adminHome',
  'auditEntries',
  'claims',
  'collections',
  'dues',
  'finances',
  'flat',
  'flatBalance',
  'levies',
  'openingBalances',
  'overdue',
  'payment',
  'payments',
  'preview',
  'reports',
  'residentHome',
  'statement',
] as const;

const MEMBER_RESOURCES = [
  'auditEntries',
  'buildings',
  'contacts',
  'flat',
  'flats',
  'members',
] as const;

export type CachedResource =
  | (typeof LEDGER_RESOURCES)[number]
  | (typeof MEMBER_RESOURCES)[number]
  | 'announcements'
  | 'contracts'
  | 'expenses'
  | 'fileMetadata'
  | 'income'
  | 'blocks'
  | 'notifications'
  | 'photo'
  | 'profile'
  | 'rates'
  | 'requests'
  | 'settings'
  | 'splits'
  | 'unreadCount'
  | 'vendors'
  | 'caretaker'
  | 'handovers'
  | 'jobTicks'
  | 'visitors'
  | 'water';

/**
 * `parameters` holds every input of the request, including `buildingId`. Two routes of one
 * resource differ in a parameter, such as `id` or `view`.
 */
export type CacheKey = [resource: CachedResource, parameters?: Record<string, unknown>];

/** A preview depends on typed input, and the system can delete a downloaded photo. */
export const UNPERSISTED_RESOURCES: CachedResource[] = ['photo', 'preview'];

export const STALE_RESOURCES_BY_EVENT = {
  announcementsChanged: ['announcements'],
  handoverCompleted: [...MEMBER_RESOURCES, 'handovers'],
  statementImported: [...LEDGER_RESOURCES, 'expenses', 'income'],
  waterChanged: [...LEDGER_RESOURCES, 'water'],
  claimsChanged: [...LEDGER_RESOURCES],
  contractsChanged: ['adminHome', 'auditEntries', 'contracts', 'vendors'],
  duesChanged: [...LEDGER_RESOURCES, 'rates'],
  expensesChanged: [...LEDGER_RESOURCES, 'expenses', 'requests', 'vendors', 'water'],
  flatsChanged: [...LEDGER_RESOURCES, ...MEMBER_RESOURCES, 'blocks', 'rates', 'water'],
  incomeChanged: [...LEDGER_RESOURCES, 'income'],
  membershipChanged: [...MEMBER_RESOURCES, 'adminHome'],
  notificationsRead: ['notifications', 'unreadCount'],
  paymentsChanged: [...LEDGER_RESOURCES],
  profileChanged: [...MEMBER_RESOURCES, 'collections', 'profile'],
  requestsChanged: [...LEDGER_RESOURCES, 'expenses', 'requests', 'vendors'],
  settingsChanged: [...LEDGER_RESOURCES, 'buildings', 'rates', 'settings'],
  splitsChanged: ['splits'],
  vendorsChanged: ['auditEntries', 'contracts', 'expenses', 'requests', 'vendors'],
} satisfies Record<string, CachedResource[]>;

export type BusinessEvent = keyof typeof STALE_RESOURCES_BY_EVENT;
