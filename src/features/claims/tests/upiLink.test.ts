import { ANY_UPI_APP, buildUpiLink, buildUpiNote } from '../domain/upiLink';

describe('buildUpiLink', () => {
  it('keeps @ literal, escapes the texts and writes rupees without commas', () => {
    const payment = {
      upiId: 'lake.view@bank',
      payeeName: 'A & B Towers',
      amount: 12_345_605,
      note: 'B-302 dues',
    };

    expect(buildUpiLink(ANY_UPI_APP, payment)).toBe(
      'upi://pay?pa=lake.view@bank&pn=A%20%26%20B%20Towers&am=123456.05&cu=INR&tn=B-302%20dues',
    );
  });
});

describe('buildUpiNote', () => {
  it.each([
    ['B-302', '302', 'B-302 dues Jan 2027'],
    ['Tower 2-1204', '1204', '1204 Tower 2-1204 dues Jan 2027'],
    ['గంగ-302', '302', '302 302 dues Jan 2027'],
    ['9'.repeat(60), '9'.repeat(60), '9'.repeat(50)],
  ])(
    'identifies %s at the start, in at most 50 ASCII characters',
    (flatLabel, flatNumber, expectedNote) => {
      expect(buildUpiNote({ flatLabel, flatNumber }, '2027-01')).toBe(expectedNote);
    },
  );
});
