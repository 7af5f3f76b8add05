export const auth = {
  appName: 'Nilayam',
  headline: "Your building's accounts, open to every neighbour",
  phoneLabel: 'Mobile number',
  phoneHint: 'We will send a 6-digit code by SMS.',
  sendCode: 'Send code',
  retry: 'Try again',
  verifyTitle: 'Enter the code',
  codeSent: 'We sent an SMS to this number',
  changeNumber: 'Change',
  codeLabel: '6-digit code',
  codeHint: 'The code works for 5 minutes.',
  codeIncomplete: 'Enter all 6 digits.',
  verify: 'Verify',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  codeResent: 'We sent a new code',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your buildings are cleared from this phone. You will need an SMS code to sign in again.',
    unsentTitle: 'Some work is not sent yet',
    unsentMessage:
      'Not sent: {{unsentCount}}. If you sign out, the committee will not see this work until you sign in again on this phone.',
  },
};
