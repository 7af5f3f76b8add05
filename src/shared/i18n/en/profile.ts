export const profile = {
  title: 'Profile',
  welcomeTitle: 'Welcome to Nilayam',
  welcomeSubtitle: 'Tell your neighbours who you are',
  name: 'Your name',
  email: 'Email',
  emailInvalid: 'Enter an email like name@example.com.',
  showPhone: 'Show my number to neighbours',
  showPhoneHint: 'The committee can always see it.',
  saved: 'Profile saved',
};
