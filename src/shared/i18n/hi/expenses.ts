export const expenses = {
  errors: {
    expense_deleted: 'यह खर्च हटाया जा चुका है।',
    expense_already_repeated: 'यह खर्च पहले ही जोड़ा जा चुका है।',
    income_deleted: 'यह आमदनी हटाई जा चुकी है।',
    contract_dates_invalid: 'आखिरी तारीख शुरू की तारीख से पहले नहीं हो सकती।',
    contract_already_renewed: 'यह कॉन्ट्रैक्ट पहले ही रिन्यू हो चुका है।',
  },
};
