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
  maxBulkItems: 5_000,
  maxStartMonthsBack: 24,
  maxJsonBodyBytes: 2 * 1024 * 1024,
  smsCodeLength: 6,
  smsResendSeconds: 30,
  joinCodeLength: 8,
} as const;
