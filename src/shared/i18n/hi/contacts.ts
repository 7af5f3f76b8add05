export const contacts = {
  title: 'संपर्क',
  subtitle: 'कमेटी और पड़ोसी',
  unnamed: 'नए सदस्य',
  numberHidden: 'नंबर छिपा है',
  ownNumberHidden: 'पड़ोसियों को आपका नंबर नहीं दिखता।',
  change: 'बदलें',
  hint: 'जो पड़ोसी अपना नंबर दिखाना चुनते हैं, वे यहाँ दिखते हैं।',
  searchPlaceholder: 'नाम या फ़्लैट',
  committee: 'कमेटी',
};
