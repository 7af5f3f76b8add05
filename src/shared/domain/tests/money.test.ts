import { formatAmount, parseAmount } from '../money';

describe('formatAmount', () => {
  it.each([
    [0, '₹0.00'],
    [5, '₹0.05'],
    [99_900, '₹999.00'],
    [12_345_600, '₹1,23,456.00'],
    [3_000_000_000, '₹3,00,00,000.00'],
    [-120_050, '−₹1,200.50'],
  ])('formats %i paise as %s', (paise, expectedText) => {
    expect(formatAmount(paise)).toBe(expectedText);
  });
});

describe('parseAmount', () => {
  it.each([
    ['1200', 120_000],
    ['1,200.5', 120_050],
    ['₹ 1,200.50', 120_050],
    ['Rs. 1,23,456/-', 12_345_600],
    ['1.15', 115],
    ['1200.', 120_000],
  ])('reads %s as %i paise', (text, expectedPaise) => {
    expect(parseAmount(text)).toBe(expectedPaise);
  });

  it.each(['', '1.005', '12,50', '-5', '1e3', 'ten'])('returns null for "%s"', text => {
    expect(parseAmount(text)).toBeNull();
  });
});
