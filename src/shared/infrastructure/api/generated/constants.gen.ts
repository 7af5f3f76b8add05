// Generated from server/openapi.json by `npm run generate:api`.

export const LIMITS = {
  "maxAmount": 100000000000,
  "maxFlatsPerBuilding": 5000,
  "maxBlocksPerBuilding": 100,
  "maxNameLength": 120,
  "maxNoteLength": 2000,
  "maxEmailLength": 254,
  "emailPattern": "^(?:[A-Za-z0-9_'+\\-]+\\.)*[A-Za-z0-9_'+\\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\\-]*\\.)+[A-Za-z]{2,}$",
  "upiIdPattern": "^[\\w.-]{2,}@[A-Za-z][\\w.-]+$",
  "maxAnnouncementLength": 10000,
  "maxDueDay": 28,
  "maxReminderEveryDays": 28,
  "maxRemindDaysBefore": 365,
  "maxBulkItems": 5000,
  "maxSyncItems": 500,
  "maxMeterReading": 999999999,
  "maxDayForPreviousReading": 5,
  "maxImportRows": 20000,
  "maxImportUncompressedBytes": 104857600,
  "maxStartMonthsBack": 24,
  "maxJsonBodyBytes": 2097152,
  "maxUploadBytes": 10485760,
  "maxImageMegapixels": 50,
  "smsCodeLength": 6,
  "smsResendSeconds": 30,
  "joinCodeLength": 8
} as const;

export const API_SCHEMA_HASH = '2d62dc8fea1eabfe';
