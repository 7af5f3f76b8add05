export const dues = {
  errors: {
    effective_month_out_of_range: 'లెక్కలు మొదలైన నెల నుంచి వచ్చే ఏడాది లోపు నెలను ఎంచుకోండి.',
    due_date_in_past: 'ఈరోజు లేదా తర్వాతి తేదీని ఎంచుకోండి.',
    levy_without_flats: 'కనీసం ఒక ఫ్లాట్ ఎంచుకోండి.',
    reminder_nothing_due: 'ఈ ఫ్లాట్‌కు ఇప్పుడు బకాయి లేదు.',
    reminder_claim_pending: 'చెల్లించామని చెప్పారు. ముందు దాన్ని సరిచూడండి.',
    reminder_no_resident: 'ఈ ఫ్లాట్ వారు ఇంకా యాప్‌లో లేరు. మెసేజ్ షేర్ చేయండి.',
  },
};
