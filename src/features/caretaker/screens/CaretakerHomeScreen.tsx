export function CaretakerHomeScreen(): null {
  return null;
}
