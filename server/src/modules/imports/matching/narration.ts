import { calculateSha256 } from '../../../common/hash.ts';

const MONTH_SOURCE =
  'JAN(UARY)?|FEB(RUARY)?|MAR(CH)?|APR(IL)?|MAY|JUNE?|JULY?|AUG(UST)?|SEP(T|TEMBER)?|OCT(OBER)?|NOV(EMBER)?|DEC(EMBER)?';
const UPI_ID_PATTERN = /(?<![A-Z\d._])([A-Z\d._]+(?:-\d{1,2})?)@[A-Z]*/;

/** Text that can contain, but is not, a flat number or a name. */
const CODE_PATTERNS = [
  new RegExp(UPI_ID_PATTERN, 'g'),
  /\b(?=[A-Z]*\d)[A-Z\d]*(\d{6}|XX)[A-Z\d]*\b/g,
  /\bP2[AMP]\b/g,
  /\b\d\d?[/.-]\d\d?[/.-](20)?\d\d\b/g,
  /\b20\d\d-(20)?\d\d\b/g,
  /\b\d\d?(,\d\d)*,\d{3}\b|\b\d{3,}\.\d\d\b/g,
  /\b(RS|INR)[. ]*\d+/g,
  new RegExp(`(?<![A-Z])(${MONTH_SOURCE})([ '-]?(20)?\\d\\d)?\\b`, 'g'),
];

const CHANNEL_WORDS =
  'UPI UPIAB IMPS IMPSAB NEFT NFT RTGS MMT INB INF INFT MB IB FT TPT BIL CR DR TRF TRTR TRANSFER CREDIT INWARD RECD RECEIVED REF UTR RRN CHQ CHEQUE CLG CLEARING CTS MICR CASH DEP DEPOSIT SELF FUND FUNDS ONLINE NETBANK MOBILE';
const BANK_WORDS =
  'HDFC ICICI ICIC ICI SBI SBIN AXIS UTIB KOTAK KKBK YESB PUNB PUNJAB BARB CNRB UBIN IDIB IDFB IDFC INDB FDRL IOBA BKID PYTM PAYTM PHONEPE GPAY BHIM LTD LIMITED';
const REMARK_WORDS =
  'BY TO FROM FOR OF AND THE NA NO PH PAY PAID PAYMENT SENT USING VIA FLAT BLOCK WING TOWER MAINT MAINTENANCE MONTH MONTHLY DUE DUES CHARGES FEE BILL WATER RENT SOCIETY REMARK REMARKS OTHERS';
const NON_NAME_WORD_PATTERN = new RegExp(
  `\\b(${[CHANNEL_WORDS, BANK_WORDS, REMARK_WORDS].join(' ').replaceAll(' ', '|')})\\b`,
  'g',
);
/** Banks truncate the payer's bank too: `STATE BAN`, `BANK OF BA`. */
const BANK_NAME_PATTERN =
  /(\b[A-Z]+ )?\bBANK\b( OF?\b( [A-Z]+)?)?|\b(STATE|UNION|CANARA|INDIAN) BAN?\b/g;
/** The payer's name precedes the remark, except on these channels. */
const REMARK_FIRST_PATTERN = /^(MMT|BIL|INF)\b/i;
const MIN_NAME_LENGTH = 3;

/** Upper-cases a narration and replaces its references, account numbers and dates with `#`. */
export function maskCodes(description: string): string {
  return CODE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ' # '),
    description.toUpperCase(),
  ).replaceAll('_', ' ');
}

/** Upper-case words without punctuation or titles. */
export function splitName(name: string): string[] {
  const words = name.toUpperCase().match(/[\p{L}\p{M}]+/gu) ?? [];
  return words.filter(word => !/^(MR|MRS|MS|MISS|DR|SHRI|SRI|SMT)$/.test(word));
}

/** The runs of words in a narration that can be a person's name, in order. */
export function listNamePhrases(description: string): string[] {
  return maskCodes(description)
    .replace(BANK_NAME_PATTERN, '#')
    .replace(NON_NAME_WORD_PATTERN, '#')
    .replace(/\b([A-Z][ -])?[A-Z]*\d[A-Z\d]*/g, '#')
    .split(/[^\p{L}\p{M} .,']/u)
    .map(phrase => splitName(phrase).join(' '))
    .filter(phrase => phrase.length >= MIN_NAME_LENGTH);
}

export interface PayerHashes {
  payerUpiHash: string | null;
  payerNameHash: string | null;
}

/** Identifies a payer across months. Omits the part of a UPI ID after `@`, which banks truncate. */
export function buildPayerHashes(description: string): PayerHashes {
  const upiUserName = UPI_ID_PATTERN.exec(description.toUpperCase())?.[1];
  const phrases = listNamePhrases(description);
  const name = REMARK_FIRST_PATTERN.test(description) ? phrases.at(-1) : phrases[0];

  return {
    payerUpiHash: upiUserName ? calculateSha256(`${upiUserName}@`) : null,
    payerNameHash: name ? calculateSha256(name) : null,
  };
}
