export function UpiIdScreen(): null {
  return null;
}
