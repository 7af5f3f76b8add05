export const contacts = {
  title: 'కాంటాక్ట్‌లు',
  subtitle: 'కమిటీ, ఇరుగుపొరుగు',
  unnamed: 'కొత్త సభ్యులు',
  numberHidden: 'నంబర్ దాచారు',
  ownNumberHidden: 'మీ నంబర్ పొరుగువారికి కనిపించదు.',
  change: 'మార్చండి',
  hint: 'తమ నంబర్ చూపాలని ఎంచుకున్న పొరుగువారు ఇక్కడ కనిపిస్తారు.',
  searchPlaceholder: 'పేరు లేదా ఫ్లాట్',
  committee: 'కమిటీ',
};
