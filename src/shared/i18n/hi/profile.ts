export const profile = {
  title: 'प्रोफ़ाइल',
  welcomeTitle: 'निलयम में स्वागत है',
  welcomeSubtitle: 'पड़ोसियों को अपना परिचय दें',
  name: 'आपका नाम',
  email: 'ईमेल',
  emailInvalid: 'ईमेल ऐसे लिखें: name@example.com',
  showPhone: 'मेरा नंबर पड़ोसियों को दिखाएँ',
  showPhoneHint: 'कमेटी इसे हमेशा देख सकती है।',
  saved: 'प्रोफ़ाइल सेव हो गई',
};
