// Generated from server/openapi.json by `npm run generate:api`.

export const LIMITS = {
  "maxAmount": 100000000000,
  "maxFlatsPerBuilding": 5000,
  "maxBlocksPerBuilding": 100,
  "maxNameLength": 120,
  "maxNoteLength": 2000,
  "maxEmailLength": 254,
  "emailPattern": "^(?:[A-Za-z0-9_'+\\-]+\\.)*[A-Za-z0-9_'+\\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\\-]*\\.)+[A-Za-z]{2,}$",
  "maxBulkItems": 5000,
  "maxStartMonthsBack": 24,
  "maxJsonBodyBytes": 2097152,
  "smsCodeLength": 6,
  "smsResendSeconds": 30,
  "joinCodeLength": 8
} as const;

export const API_SCHEMA_HASH = '4175c0a4a9f6aad2';
