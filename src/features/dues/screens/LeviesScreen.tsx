export function LeviesScreen(): null {
  return null;
}
