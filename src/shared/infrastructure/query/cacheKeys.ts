export type CachedResource =
  | 'adminHome'
  | 'auditEntries'
  | 'blocks'
  | 'buildings'
  | 'collections'
  | 'finances'
  | 'flat'
  | 'flatBalance'
  | 'flats'
  | 'payment'
  | 'paymentPreview'
  | 'payments'
  | 'profile';

/** `parameters` holds every input of the request, including `buildingId`. */
export type CacheKey = [resource: CachedResource, parameters?: Record<string, unknown>];

/** Results that depend on typed input and are not worth a row in device storage. */
export const UNPERSISTED_RESOURCES: CachedResource[] = ['paymentPreview'];

const LEDGER_RESOURCES: CachedResource[] = [
  'adminHome',
  'auditEntries',
  'collections',
  'finances',
  'flat',
  'flatBalance',
  'payment',
  'paymentPreview',
  'payments',
];

export const STALE_RESOURCES_BY_EVENT = {
  flatsChanged: [...LEDGER_RESOURCES, 'blocks', 'buildings', 'flats'],
  joinCodesChanged: ['flat', 'flats'],
  membershipChanged: ['buildings', 'flat', 'flats'],
  paymentsChanged: LEDGER_RESOURCES,
  profileChanged: ['auditEntries', 'collections', 'flat', 'flats', 'profile'],
} satisfies Record<string, CachedResource[]>;

export type BusinessEvent = keyof typeof STALE_RESOURCES_BY_EVENT;
