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
  offline: 'ఇంటర్నెట్ లేదు. కనెక్ట్ అయి మళ్లీ ప్రయత్నించండి.',
  server_unreachable: 'నిలయం అందుబాటులోకి రాలేదు. ఇంటర్నెట్ చూసుకుని మళ్లీ ప్రయత్నించండి.',
  validation_failed: 'మీరు రాసిన వివరాల్లో ఏదో సరిగా లేదు. చూసి మళ్లీ ప్రయత్నించండి.',
  payload_too_large: 'ఇది పంపడానికి చాలా పెద్దది.',
  unauthenticated: 'మళ్లీ సైన్ ఇన్ చేయండి.',
  forbidden: 'దీనికి మీకు అనుమతి లేదు.',
  not_found: 'ఇది ఇప్పుడు అందుబాటులో లేదు.',
  rate_limited: 'చాలాసార్లు ప్రయత్నించారు. {{retryAfterMinutes}} నిమి. తర్వాత ప్రయత్నించండి.',
  version_conflict: 'దీన్ని ఇప్పుడే వేరొకరు మార్చారు. ఆ మార్పు చూసి, మళ్లీ ప్రయత్నించండి.',
  idempotency_key_reused: 'మీ మునుపటి ప్రయత్నం సేవ్ అయింది. దీన్ని సేవ్ చేసే ముందు వెనక్కి వెళ్లి చూడండి.',
  internal_error: 'మా వైపు ఏదో పొరపాటు జరిగింది. మళ్లీ ప్రయత్నించండి.',
  sms_code_invalid: 'కోడ్ చెల్లదు',
  sms_resend_too_soon: 'కొత్త కోడ్ కోసం {{retryAfterSeconds}} సెకన్లు ఆగండి.',
  sms_delivery_failed: 'SMS పంపలేకపోయాం. మళ్లీ ప్రయత్నించండి.',
  phone_locked: 'చాలాసార్లు తప్పు కోడ్ ఇచ్చారు. {{retryAfterMinutes}} నిమి. తర్వాత ప్రయత్నించండి.',
  join_code_invalid: 'కోడ్ చెల్లదు',
  start_month_out_of_range: 'ఆ నెల మరీ పాతది లేదా ఇంకా రాలేదు. వేరేది ఎంచుకోండి.',
  flat_limit_exceeded: 'ఒక బిల్డింగ్‌లో {{limit}} ఫ్లాట్ల వరకే ఉండవచ్చు.',
  flat_number_duplicate: 'ఫ్లాట్ {{label}} ఇప్పటికే ఉంది. ఆర్కైవ్ చేసి ఉంటే ఫ్లాట్ల జాబితా నుంచి తిరిగి తెండి.',
  flat_archived: 'ఈ ఫ్లాట్ ఆర్కైవ్‌లో ఉంది. ముందు దాన్ని తిరిగి తెండి.',
  block_limit_exceeded: 'ఒక బిల్డింగ్‌లో {{limit}} బ్లాక్‌ల వరకే ఉండవచ్చు.',
  block_name_duplicate: '{{name}} పేరుతో బ్లాక్ ఇప్పటికే ఉంది.',
  month_out_of_range: 'మొదటి నెలకు, ఈ నెలకు మధ్య ఉన్న నెల ఎంచుకోండి.',
  date_in_future: 'తేదీ ఈరోజు తర్వాతది కాకూడదు.',
  date_before_start_month: 'తేదీ లెక్కలు మొదలవడానికి ముందుది కాకూడదు.',
  reference_duplicate: 'ఈ రిఫరెన్స్ {{flatLabel}} రసీదు {{receiptNumber}}లో ఇప్పటికే ఉంది.',
  balance_changed: 'మీరు ఎంచుకున్నాక దీని బకాయి మారింది.',
  payment_deleted: 'ఈ చెల్లింపును ఇప్పటికే తొలగించారు.',
  file_type_unsupported: 'JPEG, PNG, WebP ఫోటో లేదా PDF వాడండి.',
  file_damaged: 'ఈ ఫైల్ పాడైంది. వేరే కాపీ ప్రయత్నించండి.',
  file_too_large: 'ఫైల్ 10 MB వరకే ఉండాలి.',
  image_too_large: 'ఫోటో {{limit}} మెగాపిక్సెల్స్ వరకే ఉండాలి.',
  file_storage_failed: 'ఫైల్ సేవ్ కాలేదు. తర్వాత ప్రయత్నించండి.',
  record_duplicate: 'ఇది ఇప్పటికే ఉంది.',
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
};
