import type { ApiErrorCode } from '../../infrastructure/api/ApiError';
import { caretaker } from './caretaker';
import { imports } from './imports';
import { reports } from './reports';
import { water } from './water';
import { claims } from './claims';
import { dues } from './dues';
import { expenses } from './expenses';
import { members } from './members';
import { requests } from './requests';
import { splits } from './splits';

export const errors = {
  offline: "You're offline. Connect and try again.",
  server_unreachable: "We couldn't reach Nilayam. Check your connection and try again.",
  validation_failed: "Something you entered can't be saved. Check it and try again.",
  payload_too_large: 'This is too large to send.',
  unauthenticated: 'Please sign in again.',
  forbidden: "You don't have access to this.",
  not_found: 'This is no longer available.',
  rate_limited: 'Too many tries. Try again in {{retryAfterMinutes}} min.',
  version_conflict: 'Someone else just changed this. Check their change, then try again.',
  idempotency_key_reused:
    'Your earlier try was saved. Go back and check it before saving this one.',
  internal_error: 'Something went wrong on our side. Try again.',
  sms_code_invalid: 'Code not valid',
  sms_resend_too_soon: 'Wait {{retryAfterSeconds}} seconds before asking for a new code.',
  sms_delivery_failed: "We couldn't send the SMS. Try again.",
  phone_locked: 'Too many wrong codes. Try again in {{retryAfterMinutes}} min.',
  join_code_invalid: 'Code not valid',
  start_month_out_of_range: 'That start month is too far back or still ahead. Pick another.',
  flat_limit_exceeded: 'A building can have up to {{limit}} flats.',
  flat_number_duplicate:
    'Flat {{label}} already exists. If you archived it, restore it from Flats.',
  flat_archived: 'This flat is archived. Restore it first.',
  block_limit_exceeded: 'A building can have up to {{limit}} blocks.',
  block_name_duplicate: 'There is already a block named {{name}}.',
  month_out_of_range: 'Pick a month between your start month and this month.',
  date_in_future: "The date can't be after today.",
  date_before_start_month: "The date can't be before your books start.",
  reference_duplicate: 'This reference is already on receipt {{receiptNumber}} for {{flatLabel}}.',
  balance_changed: 'Its dues changed after you selected it.',
  payment_deleted: 'This payment has already been deleted.',
  file_type_unsupported: 'Use a JPEG, PNG or WebP photo, or a PDF.',
  file_damaged: 'This file is damaged. Try another copy.',
  file_too_large: 'A file can be up to 10 MB.',
  image_too_large: 'A photo can be up to {{limit}} megapixels.',
  file_storage_failed: "We couldn't store the file. Try again later.",
  record_duplicate: 'This already exists.',
  ...claims.errors,
  ...caretaker.errors,
  ...imports.errors,
  ...reports.errors,
  ...water.errors,
  ...dues.errors,
  ...expenses.errors,
  ...members.errors,
  ...requests.errors,
  ...splits.errors,
} satisfies Record<ApiErrorCode, string>;
