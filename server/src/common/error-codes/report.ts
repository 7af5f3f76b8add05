export const REPORT_ERROR_CODES = [
  'report_period_out_of_range',
  'document_timed_out',
  'handover_to_self',
  'handover_books_changed',
] as const;
