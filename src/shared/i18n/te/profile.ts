export const profile = {
  title: 'ప్రొఫైల్',
  welcomeTitle: 'నిలయానికి స్వాగతం',
  welcomeSubtitle: 'పొరుగువారికి మిమ్మల్ని పరిచయం చేసుకోండి',
  name: 'మీ పేరు',
  email: 'ఈమెయిల్',
  emailInvalid: 'ఈమెయిల్‌ను name@example.com లా రాయండి.',
  showPhone: 'నా నంబర్ పొరుగువారికి చూపండి',
  showPhoneHint: 'కమిటీకి ఇది ఎప్పుడూ కనిపిస్తుంది.',
  saved: 'ప్రొఫైల్ సేవ్ అయింది',
};
