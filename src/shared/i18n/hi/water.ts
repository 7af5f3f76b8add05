export const water = {
  errors: {
    reading_frozen: 'यह रीडिंग पानी के बिल में जा चुकी है। अब बदल नहीं सकती।',
    reading_month_invalid: 'इस महीने की रीडिंग सेव नहीं हो सकती।',
    reading_superseded: 'इस फ़्लैट की नई रीडिंग पहले से सेव है।',
    water_bill_blocked: 'बिल जारी करने से पहले ये रीडिंग ठीक करें: {{flatLabels}}।',
    water_bill_exists: 'इस महीने का पानी का बिल जारी हो चुका है।',
    water_bill_reversed: 'यह बिल पहले ही रद्द हो चुका है।',
    water_flats_missing: 'इस महीने का खर्च बाँटने के लिए कोई फ़्लैट नहीं है।',
    water_preview_stale: 'इसके बाद रीडिंग या फ़्लैट बदल गए हैं। नए हिस्से देखकर फिर जारी करें।',
  },
};
