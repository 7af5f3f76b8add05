export const activity = {
  title: 'केयरटेकर',
  calendar: 'हर दिन के काम',
  daySummary: '{{date}}: {{totalCount}} में से {{jobCount}} काम हुए',
  done: 'हो गया',
  notMarked: 'टिक नहीं',
  noJobs: 'इस महीने किसी काम पर टिक नहीं लगा।',
  myVisitors: 'मेरे यहाँ आने वाले',
  retention: 'एक साल तक रखा जाता है',
  noVisitors: {
    title: 'अभी कोई नहीं आया',
    building: 'केयरटेकर के दर्ज करने पर आने वाले यहाँ दिखेंगे।',
    own: 'आप जिस फ़्लैट में रहते हैं, वहाँ किसी के आने पर केयरटेकर दर्ज करेंगे तो आपको सूचना मिलेगी और वह यहाँ दिखेगा।',
  },
  weekdays: {
    sun: 'रवि',
    mon: 'सोम',
    tue: 'मंगल',
    wed: 'बुध',
    thu: 'गुरु',
    fri: 'शुक्र',
    sat: 'शनि',
  },
};
