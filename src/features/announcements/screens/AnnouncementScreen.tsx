import type { StaticScreenProps } from '@react-navigation/native';

export function AnnouncementScreen(_props: StaticScreenProps<{ announcementId: string }>): null {
  return null;
}
