export const water = {
  errors: {
    reading_frozen: 'ఈ రీడింగ్ ఇప్పటికే నీటి బిల్లులో చేరింది. ఇక మార్చలేరు.',
    reading_month_invalid: 'ఈ నెలకు రీడింగ్ సేవ్ చేయలేరు.',
    reading_superseded: 'ఈ ఫ్లాట్‌కు కొత్త రీడింగ్ ఇప్పటికే సేవ్ అయింది.',
    water_bill_blocked: 'బిల్లు వేసే ముందు ఈ రీడింగ్‌లు సరిచేయండి: {{flatLabels}}.',
    water_bill_exists: 'ఈ నెల నీటి బిల్లు ఇప్పటికే వేశారు.',
    water_bill_reversed: 'ఈ బిల్లు ఇప్పటికే రద్దయింది.',
    water_flats_missing: 'ఈ నెల ఖర్చు పంచడానికి ఫ్లాట్లు లేవు.',
    water_preview_stale: 'దీని తర్వాత రీడింగ్‌లు లేదా ఫ్లాట్లు మారాయి. కొత్త వాటాలు చూసి మళ్ళీ బిల్లు వేయండి.',
  },
};
