const PAISE_PER_RUPEE = 100;

/** Commas must group digits the Indian or the Western way, so that `12,50` is not read as 1250. */
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/;
const CURRENCY_AFFIX_PATTERN = /^(₹|rs\.?|inr)|\/-$/gi;

/** Formats the absolute value without a currency sign: `1,23,456.00`. */
export function formatRupees(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const rupees = digits.slice(0, -2).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return `${rupees}.${digits.slice(-2)}`;
}

export function formatAmount(paise: number): string {
  return `${paise < 0 ? '−' : ''}₹${formatRupees(paise)}`;
}

/** Returns paise, or null when `text` is not rupees with at most two decimals. */
export function parseAmount(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim().replace(CURRENCY_AFFIX_PATTERN, '').trim());
  if (!match) {
    return null;
  }
  const [, rupees = '', decimals = ''] = match;
  return Number(rupees.replaceAll(',', '')) * PAISE_PER_RUPEE + Number(decimals.padEnd(2, '0'));
}

/** For text that a form has already validated. */
export function parseValidAmount(text: string): number {
  const amount = parseAmount(text);
  if (amount === null) {
    throw new Error(`Expected an amount in rupees, received "${text}"`);
  }
  return amount;
}

export function sumAmounts<Item>(
  items: readonly Item[],
  getAmount: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getAmount(item), 0);
}
