const SMALL_NUMBERS = (
  'Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen Fifteen ' +
  'Sixteen Seventeen Eighteen Nineteen'
).split(' ');
const TENS = 'Zero Ten Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');

const SCALES = [
  { size: 10_000_000, name: 'Crore' },
  { size: 100_000, name: 'Lakh' },
  { size: 1_000, name: 'Thousand' },
  { size: 100, name: 'Hundred' },
];

function spellNumber(value: number): string {
  const smallNumber = SMALL_NUMBERS[value];
  if (smallNumber) {
    return smallNumber;
  }

  const scale = SCALES.find(({ size }) => value >= size);
  const divisor = scale?.size ?? 10;
  const quotient = Math.floor(value / divisor);
  const remainder = value % divisor;

  const words = scale ? [spellNumber(quotient), scale.name] : [TENS[quotient]];
  return (remainder > 0 ? [...words, spellNumber(remainder)] : words).join(' ');
}

/** As on a cheque: `Rupees One Lakh Twenty Thousand and Fifty Paise Only`. */
export function formatAmountInWords(amount: number): string {
  const paise = amount % 100;
  const paiseText =
    paise > 0 ? ` and ${spellNumber(paise)} ${paise === 1 ? 'Paisa' : 'Paise'}` : '';
  return `Rupees ${spellNumber(Math.floor(amount / 100))}${paiseText} Only`;
}
