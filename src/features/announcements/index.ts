import { AnnouncementScreen } from './screens/AnnouncementScreen';
import { AnnouncementsScreen } from './screens/AnnouncementsScreen';
import { PostAnnouncementScreen } from './screens/PostAnnouncementScreen';

export { AnnouncementsScreen } from './screens/AnnouncementsScreen';

export const ANNOUNCEMENT_WRITE_SCREENS = { PostAnnouncement: PostAnnouncementScreen };
export const ANNOUNCEMENT_READ_SCREENS = {
  Announcements: AnnouncementsScreen,
  Announcement: AnnouncementScreen,
};
