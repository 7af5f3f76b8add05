export function AddExpenseScreen(): null {
  return null;
}
