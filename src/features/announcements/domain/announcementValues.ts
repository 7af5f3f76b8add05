import type { Announcement } from '../../../shared/infrastructure/api/generated';

export type AnnouncementValues = Pick<Announcement, 'title' | 'body' | 'pinned'>;

export function buildAnnouncementValues({ title, body, pinned }: Announcement): AnnouncementValues {
  return { title, body, pinned };
}
