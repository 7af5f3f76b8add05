export function WaterBillingScreen(): null {
  return null;
}
