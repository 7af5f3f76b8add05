import {
  addMonths,
  convertFromDeviceDate,
  formatCalendarValue,
  formatTimeOfDay,
  getCalendarDate,
} from '../calendar';

describe('calendar on a device in Los Angeles', () => {
  it('dates 2027-01-31T19:00Z on 1 February', () => {
    expect(getCalendarDate('2027-01-31T19:00:00Z')).toBe('2027-02-01');
  });

  it('shows 1 April as 1 April', () => {
    expect(formatCalendarValue('2027-04-01', 'dayMonthYear', 'en')).toBe('1 Apr 2027');
  });

  it('shows times in Asia/Kolkata', () => {
    expect(formatTimeOfDay('2027-01-12T04:11:00Z', 'en')).toBe('9:41 am');
  });

  it.each([
    ['00:05', 'hi', 'रात 12:05'],
    ['04:00', 'hi', 'सुबह 4:00'],
    ['12:00', 'hi', 'दोपहर 12:00'],
    ['11:59', 'te', 'ఉదయం 11:59'],
    ['16:00', 'te', 'సాయంత్రం 4:00'],
    ['23:50', 'te', 'రాత్రి 11:50'],
  ])('shows %s in language %s as %s', (time, language, expectedText) => {
    expect(formatTimeOfDay(`2027-01-12T${time}:00+05:30`, language)).toBe(expectedText);
  });

  it('names months in Telugu', () => {
    expect(formatCalendarValue('2027-01', 'month', 'te')).toBe('జనవరి');
  });

  it('subtracts months across a year boundary', () => {
    expect(addMonths('2027-01', -2)).toBe('2026-11');
  });

  it('reads the local date of a value from a date picker', () => {
    expect(convertFromDeviceDate(new Date(2027, 0, 12, 23, 30))).toBe('2027-01-12');
  });
});
