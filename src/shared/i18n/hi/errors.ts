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
  offline: 'इंटरनेट नहीं है। इंटरनेट चालू करके फिर कोशिश करें।',
  server_unreachable: 'निलयम से संपर्क नहीं हो पाया। इंटरनेट देखकर फिर कोशिश करें।',
  validation_failed: 'भरी हुई कोई जानकारी सेव नहीं हो सकती। जाँचकर फिर कोशिश करें।',
  payload_too_large: 'यह भेजने के लिए बहुत बड़ा है।',
  unauthenticated: 'फिर से साइन इन करें।',
  forbidden: 'आपको इसकी अनुमति नहीं है।',
  not_found: 'यह अब मौजूद नहीं है।',
  rate_limited: 'बहुत बार कोशिश हो चुकी। {{retryAfterMinutes}} मिनट बाद फिर कोशिश करें।',
  version_conflict: 'किसी और ने अभी इसे बदला है। बदलाव देखें, फिर कोशिश करें।',
  idempotency_key_reused: 'आपकी पिछली कोशिश सेव हो गई थी। इसे सेव करने से पहले वापस जाकर देख लें।',
  internal_error: 'हमारी तरफ़ कुछ गड़बड़ हुई। फिर कोशिश करें।',
  sms_code_invalid: 'कोड सही नहीं है',
  sms_resend_too_soon: 'नया कोड माँगने से पहले {{retryAfterSeconds}} सेकंड रुकें।',
  sms_delivery_failed: 'SMS नहीं भेज पाए। फिर कोशिश करें।',
  phone_locked: 'कई बार गलत कोड डाला गया। {{retryAfterMinutes}} मिनट बाद कोशिश करें।',
  join_code_invalid: 'कोड सही नहीं है',
  start_month_out_of_range: 'यह महीना बहुत पुराना है या अभी आया नहीं। दूसरा चुनें।',
  flat_limit_exceeded: 'एक बिल्डिंग में {{limit}} फ़्लैट तक हो सकते हैं।',
  flat_number_duplicate: 'फ़्लैट {{label}} पहले से है। आर्काइव किया हो तो फ़्लैट सूची से वापस लाएँ।',
  flat_archived: 'यह फ़्लैट आर्काइव में है। पहले इसे वापस लाएँ।',
  block_limit_exceeded: 'एक बिल्डिंग में {{limit}} ब्लॉक तक हो सकते हैं।',
  block_name_duplicate: '{{name}} नाम का ब्लॉक पहले से है।',
  month_out_of_range: 'शुरुआती महीने और इस महीने के बीच का महीना चुनें।',
  date_in_future: 'तारीख आज के बाद की नहीं हो सकती।',
  date_before_start_month: 'तारीख हिसाब शुरू होने से पहले की नहीं हो सकती।',
  reference_duplicate: 'यह रेफ़रेंस {{flatLabel}} की रसीद {{receiptNumber}} पर पहले से है।',
  balance_changed: 'चुनने के बाद इसका बकाया बदल गया।',
  payment_deleted: 'यह भुगतान पहले ही हटाया जा चुका है।',
  file_type_unsupported: 'JPEG, PNG, WebP फ़ोटो या PDF लगाएँ।',
  file_damaged: 'यह फ़ाइल खराब है। दूसरी कॉपी लगाएँ।',
  file_too_large: 'फ़ाइल 10 MB तक की हो सकती है।',
  image_too_large: 'फ़ोटो {{limit}} मेगापिक्सल तक की हो सकती है।',
  file_storage_failed: 'फ़ाइल सेव नहीं हो पाई। बाद में कोशिश करें।',
  record_duplicate: 'यह पहले से मौजूद है।',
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
