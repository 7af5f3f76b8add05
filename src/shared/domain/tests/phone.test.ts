import { isValidPhone, parseTypedPhone, splitPhone } from '../phone';

function typeCharacters(text: string) {
  return [...text].reduce((phone, character) => {
    const { callingCode, nationalNumber } = splitPhone(phone);
    return parseTypedPhone(nationalNumber + character, callingCode);
  }, '+91');
}

const SPELLINGS = [
  ['9123456789', '+919123456789'],
  ['09123456789', '+919123456789'],
  ['+91 98765 43210', '+919876543210'],
  ['91 98765-43210', '+919876543210'],
  ['+1 (202) 555-0143', '+12025550143'],
  ['+971 50 123 4567', '+971501234567'],
];

describe('parseTypedPhone', () => {
  it.each(SPELLINGS)('reads pasted %s as %s', (text, expectedPhone) => {
    expect(parseTypedPhone(text, '+91')).toBe(expectedPhone);
  });

  it.each(SPELLINGS)('reads %s typed character by character as %s', (text, expectedPhone) => {
    expect(typeCharacters(text)).toBe(expectedPhone);
  });
});

describe('isValidPhone', () => {
  it.each(['+91', '+91912345678', '+9191234567890', '+911234567890'])('refuses %s', phone => {
    expect(isValidPhone(phone)).toBe(false);
  });
});
