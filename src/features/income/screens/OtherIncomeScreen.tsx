export function OtherIncomeScreen(): null {
  return null;
}
