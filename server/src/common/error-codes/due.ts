export const DUE_ERROR_CODES = [
  'effective_month_out_of_range',
  'rate_already_started',
  'levy_without_flats',
  'reminder_nothing_due',
  'reminder_claim_pending',
  'reminder_no_resident',
] as const;
