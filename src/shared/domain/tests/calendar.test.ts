import {
  addMonths,
  convertFromDeviceDate,
  formatCalendarValue,
  formatTime,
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
    expect(formatTime('2027-01-12T04:11:00Z')).toBe('9:41 am');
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
