export const expenses = {
  errors: {
    expense_deleted: 'ఈ ఖర్చును ఇప్పటికే తొలగించారు.',
    expense_already_repeated: 'ఈ ఖర్చును ఇప్పటికే చేర్చారు.',
    income_deleted: 'ఈ ఆదాయాన్ని ఇప్పటికే తొలగించారు.',
    contract_dates_invalid: 'ముగింపు తేదీ మొదలయ్యే తేదీ కంటే ముందు ఉండకూడదు.',
    contract_already_renewed: 'ఈ కాంట్రాక్ట్‌ను ఇప్పటికే రెన్యూ చేశారు.',
  },
};
