export const buildings = {
  roles: {
    admin: 'एडमिन',
    resident: 'निवासी',
    caretaker: 'केयरटेकर',
  },
  flatRoles: {
    owner: '{{flatLabel}} के मालिक',
    tenant: '{{flatLabel}} के किरायेदार',
  },
  join: {
    title: 'अपनी बिल्डिंग से जुड़ें',
    subtitle: 'न्योते में मिला कोड डालें',
    code: 'जुड़ने का कोड',
    hint: 'कोड एक बार, 7 दिन तक और सिर्फ़ फ़्लैट सूची वाले मोबाइल नंबर पर चलता है। कमेटी या फ़्लैट मालिक से कोड माँगें।',
    action: 'जुड़ें',
    joined: 'आप {{name}} से जुड़ गए',
    committeeHeading: 'कमेटी में हैं?',
  },
  picker: {
    title: 'आपकी बिल्डिंग',
    subtitle: 'खोलने के लिए चुनें',
    current: 'खुली',
    addHeading: 'बिल्डिंग जोड़ें',
    joinWithCode: 'कोड से जुड़ें',
  },
  create: {
    title: 'बिल्डिंग बनाएँ',
    description: 'फ़्लैट और मासिक मेंटेनेंस तय करें',
    steps: {
      details: 'नाम और रकम',
      layout: 'ब्लॉक और फ़्लैट',
      preview: 'अपने फ़्लैट जाँचें',
    },
    name: 'बिल्डिंग का नाम',
    dueAmount: 'हर फ़्लैट का मासिक मेंटेनेंस',
    startMonth: 'शुरुआती महीना',
    startMonthHint: 'हर फ़्लैट का बिल इसी महीने से बनेगा।',
    corpusOpening: 'कॉर्पस की शुरुआती रकम',
    corpusOpeningHint: '{{date}} को बैंक और नकद में बिल्डिंग का कुल पैसा।',
    skipFlats: 'फ़्लैट बाद में जोड़ें',
    created: '{{name}} तैयार है',
  },
};
