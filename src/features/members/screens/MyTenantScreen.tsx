export function MyTenantScreen(): null {
  return null;
}
