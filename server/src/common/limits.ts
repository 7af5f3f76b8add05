import { z } from 'zod';

/** Input limits. They are published in the OpenAPI file, from which the app's forms read them. */
export const LIMITS = {
  maxAmount: 100_000_000_000,
  maxFlatsPerBuilding: 5_000,
  maxBlocksPerBuilding: 100,
  maxNameLength: 120,
  maxNoteLength: 2_000,
  maxEmailLength: 254,
  emailPattern: z.regexes.email.source,
  upiIdPattern: /^[\w.-]{2,}@[A-Za-z][\w.-]+$/.source,
  maxAnnouncementLength: 10_000,
  maxDueDay: 28,
  maxReminderEveryDays: 28,
  maxRemindDaysBefore: 365,
  maxBulkItems: 5_000,
  maxSyncItems: 500,
  maxMeterReading: 999_999_999,
  /** Through this day of a month, a caretaker's reading defaults to the previous month. */
  maxDayForPreviousReading: 5,
  maxImportRows: 20_000,
  maxImportUncompressedBytes: 100 * 1024 * 1024,
  maxStartMonthsBack: 24,
  maxJsonBodyBytes: 2 * 1024 * 1024,
  maxUploadBytes: 10 * 1024 * 1024,
  maxImageMegapixels: 50,
  smsCodeLength: 6,
  smsResendSeconds: 30,
  joinCodeLength: 8,
} as const;
