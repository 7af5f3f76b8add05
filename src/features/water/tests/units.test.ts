import { formatUnits } from '../../../shared/domain/units';
import { parseReading } from '../domain/units';

describe('formatUnits', () => {
  it.each([
    [0, '0'],
    [950, '950'],
    [1204.125, '1,204.125'],
    [1234567.5, '12,34,567.5'],
  ])('formats %p as %s', (units, expectedText) => {
    expect(formatUnits(units)).toBe(expectedText);
  });
});

describe('parseReading', () => {
  it.each([
    ['0', 0],
    [' 00412 ', 412],
    ['1,204.125', 1204.125],
  ])('parses %p', (text, expectedReading) => {
    expect(parseReading(text)).toBe(expectedReading);
  });

  it.each(['', '-1', '12,5', '1.2345', '1e3', '1000000000'])('returns null for %p', text => {
    expect(parseReading(text)).toBeNull();
  });
});
