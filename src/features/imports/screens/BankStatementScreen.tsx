export function BankStatementScreen(): null {
  return null;
}
