export const requests = {
  errors: {
    request_cost_required: 'खर्च के लिए लागत ज़रूरी है। लागत हटानी हो तो उसका खर्च हटाएँ।',
  },
  request: 'शिकायत',
  subtitle: 'मरम्मत और परेशानियाँ',
  state: 'स्टेटस',
  states: {
    open: 'खुली',
    in_progress: 'काम चालू',
    done: 'पूरी',
    closed: 'बंद',
  },
  caretaker: 'केयरटेकर',
  formerMember: 'एक पूर्व सदस्य',
  photo: 'फ़ोटो',
  timeline: 'अब तक क्या हुआ',
  raisedToday: 'आज दर्ज हुई',
  age_one: '{{count}} दिन पुरानी',
  age_other: '{{count}} दिन पुरानी',
  events: {
    raised: '{{name}} ने दर्ज की',
    updated: '{{name}} ने नई जानकारी दी',
    open: '{{name}} ने फिर से खोली',
    in_progress: '{{name}} ने काम शुरू कराया',
    done: '{{name}} ने काम पूरा बताया',
    closed: '{{name}} ने बंद की',
    vendor: 'वेंडर: {{vendorName}}',
    cost: 'लागत: {{amount}}',
  },
  raise: {
    title: 'शिकायत दर्ज करें',
    action: 'शिकायत भेजें',
    flat: 'फ़्लैट',
    problem: 'क्या ठीक कराना है?',
    problemPlaceholder: 'बाथरूम का पाइप टपक रहा है',
    description: 'पूरी बात',
    descriptionPlaceholder: 'कहाँ है, कब से है, और आप घर पर कब मिलेंगे',
    sent: 'कमेटी को भेज दी गई',
  },
  update: {
    title: 'शिकायत अपडेट करें',
    note: 'नोट',
    noteHints: {
      resident: 'यह फ़्लैट में रहने वालों को दिखेगा।',
      caretaker: 'केयरटेकर को सिर्फ़ स्टेटस दिखेगा।',
    },
    saved: 'शिकायत अपडेट हो गई',
  },
  cost: {
    label: 'लागत',
    linked: 'लागत, खर्चों में दर्ज',
    unlinked: 'लागत, खर्चों में दर्ज नहीं',
    linkedHint: 'लागत या वेंडर बदलने पर उसका खर्च भी बदलेगा।',
  },
  expense: {
    create: 'खर्चों में जोड़ें',
    createHint: 'इस मरम्मत का पैसा बिल्डिंग ने दिया',
    date: 'भुगतान की तारीख',
    note: 'खर्चों में इस नाम से दिखेगा',
    noteHint: 'इसे हर निवासी पढ़ सकता है।',
  },
  empty: {
    resident: {
      title: 'अभी कोई शिकायत नहीं',
      message: 'कमेटी को बताएँ कि क्या ठीक कराना है, और काम का हाल यहाँ देखें।',
    },
    noFlat: {
      title: 'यहाँ आपका कोई फ़्लैट नहीं',
      message: 'शिकायत दर्ज करने के लिए कमेटी से अपने फ़्लैट का कोड माँगें।',
    },
    open: {
      title: 'कोई खुली शिकायत नहीं',
      message: 'कोई निवासी या केयरटेकर कुछ बताएगा तो आपको सूचना मिलेगी।',
    },
    in_progress: {
      title: 'कोई काम चालू नहीं',
      message: 'काम शुरू होने पर खुली शिकायत को अपडेट करें।',
    },
    done: {
      title: 'अभी कोई काम पूरा नहीं हुआ',
      message: 'काम हो जाने पर शिकायत में “पूरी” चुनें और लागत लिखें।',
    },
    closed: {
      title: 'कोई बंद शिकायत नहीं',
      message: 'जब कुछ करना बाकी न हो, शिकायत बंद कर दें।',
    },
  },
};
