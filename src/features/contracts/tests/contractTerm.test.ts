import { buildRenewalTerm } from '../domain/contractTerm';

describe('buildRenewalTerm', () => {
  it.each([
    ['2026-04-01', '2027-03-31', { startDate: '2027-04-01', endDate: '2028-03-31' }],
    ['2027-01-01', '2027-01-31', { startDate: '2027-02-01', endDate: '2027-02-28' }],
    ['2027-01-01', '2027-01-10', { startDate: '2027-01-11', endDate: '2027-01-20' }],
  ])('renews %s to %s as %j', (startDate, endDate, expectedTerm) => {
    expect(buildRenewalTerm({ startDate, endDate })).toEqual(expectedTerm);
  });
});
