export function PostAnnouncementScreen(): null {
  return null;
}
