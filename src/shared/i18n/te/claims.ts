export const claims = {
  errors: {
    claim_confirmed: 'ఈ క్లెయిమ్ ఇప్పటికే నిర్ధారణ అయింది.',
    claim_rejected: 'ఈ క్లెయిమ్‌ను ఇప్పటికే తిరస్కరించారు.',
    claim_withdrawn: 'ఈ క్లెయిమ్‌ను వెనక్కి తీసుకున్నారు.',
    claim_reference_recorded: 'దీని రిఫరెన్స్ ఈ ఫ్లాట్ చెల్లింపులో ఇప్పటికే ఉంది.',
  },
};
