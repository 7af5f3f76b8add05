export const members = {
  errors: {
    last_admin: 'बिल्डिंग में एक एडमिन होना ज़रूरी है। पहले किसी और को एडमिन बनाएँ।',
    handover_required: 'आप {{buildingName}} के अकेले एडमिन हैं। पहले वहाँ किसी और को एडमिन बनाएँ।',
    member_is_caretaker: 'केयरटेकर एडमिन नहीं बन सकते।',
  },
};
