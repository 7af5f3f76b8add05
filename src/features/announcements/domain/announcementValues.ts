import type { Announcement } from '../../../shared/infrastructure/api/generated';

export type AnnouncementValues = Pick<Announcement, 'title' | 'body' | 'pinned'>;
