export function ContactsScreen(): null {
  return null;
}
