import { extractJoinCode } from '../domain/extractJoinCode';

describe('extractJoinCode', () => {
  it.each([
    'Join PARADISE on Nilayam.\nGet the app: https://example.com/AAAA4444\n\nACDEFGH3',
    'Sign in with +65 93467934 and enter this code by 19 Jan 2027:  ACDEFGH3 ',
    '19 జన 2027 లోపు ఈ కోడ్ ఇవ్వండి:ACDEFGH3',
  ])('finds the code in %j', text => {
    expect(extractJoinCode(text)).toBe('ACDEFGH3');
  });

  it.each(['ACD', 'acde fgh3'])('keeps the typed text %j', text => {
    expect(extractJoinCode(text)).toBe(text);
  });
});
