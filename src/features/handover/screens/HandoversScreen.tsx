export function HandoversScreen(): null {
  return null;
}
