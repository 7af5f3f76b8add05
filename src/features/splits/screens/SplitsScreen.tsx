export function SplitsScreen(): null {
  return null;
}
