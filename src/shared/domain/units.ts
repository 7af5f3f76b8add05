/** `1,23,456.5`: Indian grouping, and only the decimals that the value has. */
export function formatUnits(units: number): string {
  return String(units).replace(/^\d+/, digits => digits.replace(/\B(?=(\d\d)*\d{3}$)/g, ','));
}
