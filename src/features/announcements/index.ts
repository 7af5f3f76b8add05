import { AnnouncementScreen } from './screens/AnnouncementScreen';
import { AnnouncementsScreen } from './screens/AnnouncementsScreen';
import { EditAnnouncementScreen } from './screens/EditAnnouncementScreen';
import { PostAnnouncementScreen } from './screens/PostAnnouncementScreen';

export { LatestAnnouncementCard } from './components/LatestAnnouncementCard';
export { AnnouncementsScreen } from './screens/AnnouncementsScreen';

export const ANNOUNCEMENT_WRITE_SCREENS = {
  PostAnnouncement: PostAnnouncementScreen,
  EditAnnouncement: EditAnnouncementScreen,
};

export const ANNOUNCEMENT_READ_SCREENS = {
  Announcements: AnnouncementsScreen,
  Announcement: AnnouncementScreen,
};
