export function OverdueScreen(): null {
  return null;
}
