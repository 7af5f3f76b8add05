export function CaretakerActivityScreen(): null {
  return null;
}
