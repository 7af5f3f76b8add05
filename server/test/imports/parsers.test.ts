import dayjs from 'dayjs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/common/calendar.ts';
import { LIMITS } from '../../src/common/limits.ts';
import { dateSchema } from '../../src/common/schemas.ts';
import {
  normalizeReference,
  parseReference,
} from '../../src/modules/imports/statement/parse-reference.ts';
import { getSignedPaise, parseAmount } from '../../src/modules/imports/tables/parse-amount.ts';
import { parseDate } from '../../src/modules/imports/tables/parse-date.ts';

function formatRupees(paise: number, locale: string) {
  return (paise / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
}

describe('parseAmount', () => {
  const paiseArbitrary = fc.integer({ min: 1, max: LIMITS.maxAmount });
  const localeArbitrary = fc.constantFrom(
    'en-IN',
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'hi-IN-u-nu-deva',
    'te-IN-u-nu-telu',
  );

  it('reads any amount in any grouping and currency notation', () => {
    const templates = fc.constantFrom('#', '₹#', 'Rs. #/-', 'INR #', '+#', ' # ', '# Cr');
    fc.assert(
      fc.property(paiseArbitrary, localeArbitrary, templates, (paise, locale, template) => {
        expect(parseAmount(template.replace('#', formatRupees(paise, locale)))?.paise).toBe(paise);
      }),
    );
  });

  it('reads every notation of a negative amount', () => {
    const templates = fc.constantFrom('-#', '−#', '#-', '(#)', '-₹#', '₹-#', '# Dr', '#(Dr)');
    fc.assert(
      fc.property(paiseArbitrary, localeArbitrary, templates, (paise, locale, template) => {
        const amount = parseAmount(template.replace('#', formatRupees(paise, locale)));
        expect(getSignedPaise(amount!, 'credit')).toBe(-paise);
      }),
    );
  });

  it('returns null or a safe integer for any text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\d.,()e -]{0,24}$/), text => {
        expect(parseAmount(text)?.paise ?? 0).toSatisfy(Number.isSafeInteger);
      }),
    );
  });

  it.each(['', 'Rs', 'two thousand', '2.500', '12.345', '2500.505', '2.5E+03', '1,2,3', '25 00'])(
    'refuses "%s"',
    text => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});

describe('parseDate', () => {
  it('reads any date in any supported format', () => {
    const formats = fc.constantFrom(
      'DD/MM/YYYY',
      'D/M/YY',
      'DD.MM.YYYY',
      'DD-MM-YYYY HH:mm:ss',
      'D MMM YYYY',
      'DD-MMM-YY',
      'DDMMMYYYY',
      'dddd, MMMM D, YYYY',
      'YYYY-MM-DD[T]HH:mm:ss',
      'YYYYMMDD',
    );
    fc.assert(
      fc.property(fc.nat(36_000), formats, (dayCount, format) => {
        const expectedDate = addDays('2000-01-01', dayCount);
        expect(parseDate(dayjs(expectedDate).format(format))).toBe(expectedDate);
      }),
    );
  });

  it('returns null or a calendar date for any three numbers', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{1,2}\/\d{1,2}\/\d{1,4}$/), text => {
        expect(dateSchema.nullable().safeParse(parseDate(text)).success).toBe(true);
      }),
    );
  });

  it('reads an Excel day number', () => {
    expect(parseDate('46389')).toBe('2027-01-02');
  });

  it.each(['31/02/2027', '01/13/2027', '0/1/2027', '2 Foo 2027', '######'])(
    'refuses "%s"',
    text => {
      expect(parseDate(text)).toBeNull();
    },
  );
});

describe('parseReference', () => {
  const rrnArbitrary = fc.stringMatching(/^[1-9]\d{11}$/);
  const separatorArbitrary = fc.constantFrom('/', '-', '*', ' ', ':');

  it('finds a UPI reference at any position', () => {
    fc.assert(
      fc.property(rrnArbitrary, separatorArbitrary, fc.nat(4), (ref, separator, index) => {
        const parts = ['K RAO', '919876543210@ybl', 'HDFC0000001', 'A101'].toSpliced(index, 0, ref);
        expect(parseReference(['UPI', ...parts].join(separator))).toEqual({ method: 'upi', ref });
      }),
    );
  });

  it('finds a NEFT or RTGS reference at any position and in any letter case', () => {
    const utrArbitrary = fc.stringMatching(/^(HDFC|SBIN|UTIB)(N\d{11}|R\d{17}|\d{12})$/);
    fc.assert(
      fc.property(utrArbitrary, separatorArbitrary, fc.nat(3), (ref, separator, index) => {
        const parts = ['HDFC0000001', 'IMRAN ALI', 'XXXXXXXX12345678'].toSpliced(index, 0, ref);
        expect(parseReference(['NEFT', ...parts].join(separator).toLowerCase())).toEqual({
          method: 'bank',
          ref,
        });
      }),
    );
  });

  it('normalizes any typed reference to the one in the narration', () => {
    fc.assert(
      fc.property(rrnArbitrary, fc.constantFrom('', 'UTR: ', 'upi ref no. '), (ref, prefix) => {
        expect(normalizeReference(prefix + ref.replace(/\d{4}/g, '$& '))).toBe(ref);
      }),
    );
  });

  it('reads a padded cheque number from the reference column', () => {
    expect(parseReference('CHQ DEP', '0000000000004512')).toEqual({
      method: 'cheque',
      ref: '004512',
    });
  });

  it('ignores a channel that only the remark names', () => {
    expect(parseReference('IMPS/700512345602/MEERA/upi failed').method).toBe('bank');
  });
});
