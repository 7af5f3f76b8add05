export const WATER_ERROR_CODES = [
  'reading_frozen',
  'reading_month_invalid',
  'reading_superseded',
  'water_bill_blocked',
  'water_bill_exists',
  'water_bill_reversed',
  'water_flats_missing',
  'water_preview_stale',
] as const;
