import { CARETAKER_ERROR_CODES } from './error-codes/caretaker.ts';
import { IMPORT_ERROR_CODES } from './error-codes/import.ts';
import { REPORT_ERROR_CODES } from './error-codes/report.ts';
import { WATER_ERROR_CODES } from './error-codes/water.ts';
import { CLAIM_ERROR_CODES } from './error-codes/claim.ts';
import { COMMUNITY_ERROR_CODES } from './error-codes/community.ts';
import { DUE_ERROR_CODES } from './error-codes/due.ts';
import { EXPENSE_ERROR_CODES } from './error-codes/expense.ts';
import { MEMBER_ERROR_CODES } from './error-codes/member.ts';

/** Every `code` of an error response. The app has translated text for each. */
export const ERROR_CODES = [
  // Any route
  'validation_failed',
  'payload_too_large',
  'unauthenticated',
  'forbidden',
  'not_found',
  'rate_limited',
  'version_conflict',
  'record_duplicate',
  'idempotency_key_reused',
  'internal_error',

  // Sign-in and joining
  'sms_code_invalid',
  'sms_resend_too_soon',
  'sms_delivery_failed',
  'phone_locked',
  'join_code_invalid',

  // Buildings and flats
  'start_month_out_of_range',
  'flat_limit_exceeded',
  'flat_number_duplicate',
  'flat_archived',
  'block_limit_exceeded',
  'block_name_duplicate',

  // Payments
  'month_out_of_range',
  'date_in_future',
  'date_before_start_month',
  'reference_duplicate',
  'balance_changed',
  'payment_deleted',

  // Files
  'file_type_unsupported',
  'file_damaged',
  'file_too_large',
  'image_too_large',
  'file_storage_failed',

  ...MEMBER_ERROR_CODES,
  ...CLAIM_ERROR_CODES,
  ...DUE_ERROR_CODES,
  ...EXPENSE_ERROR_CODES,
  ...COMMUNITY_ERROR_CODES,
  ...CARETAKER_ERROR_CODES,
  ...IMPORT_ERROR_CODES,
  ...REPORT_ERROR_CODES,
  ...WATER_ERROR_CODES,
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
