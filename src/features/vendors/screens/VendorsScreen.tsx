export function VendorsScreen(): null {
  return null;
}
