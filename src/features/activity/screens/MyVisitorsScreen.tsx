export function MyVisitorsScreen(): null {
  return null;
}
