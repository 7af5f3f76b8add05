export function ContractsScreen(): null {
  return null;
}
