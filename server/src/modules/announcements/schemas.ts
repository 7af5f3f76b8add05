import { z } from 'zod';
import { LIMITS } from '../../common/limits.ts';
import { pageSizeSchema } from '../../common/pagination.ts';
import {
  buildingQuerySchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  versionSchema,
} from '../../common/schemas.ts';

const contentSchema = z.object({
  title: nameSchema,
  body: createTextSchema(LIMITS.maxAnnouncementLength),
});

export const newAnnouncementSchema = contentSchema.extend({ pinned: z.boolean().optional() });
export const announcementChangesSchema = contentSchema.partial().extend({ version: versionSchema });
export const pinChangeSchema = z.object({ pinned: z.boolean() });

/** `<pinned>:<sequence>` of the previous page's last row. */
const cursorSchema = z
  .string()
  .regex(/^(true|false):\d{1,15}$/, 'Expected the nextCursor of the previous page')
  .transform(cursor => {
    const [pinned, sequence] = cursor.split(':');
    return { pinned: pinned === 'true', sequence: Number(sequence) };
  });

export const announcementsQuerySchema = buildingQuerySchema.extend({
  cursor: cursorSchema.optional(),
  limit: pageSizeSchema,
});

const commonFields = {
  id: idSchema,
  title: z.string(),
  pinned: z.boolean(),
  isUnread: z.boolean(),
  authorName: z.string().nullable(),
  createdAt: instantSchema,
};

export const announcementSummarySchema = z
  .object({ ...commonFields, excerpt: z.string() })
  .meta({ id: 'AnnouncementSummary' });

export const announcementSchema = z
  .object({
    ...commonFields,
    body: z.string(),
    editedAt: instantSchema.nullable(),
    version: versionSchema,
  })
  .meta({ id: 'Announcement' });

export const latestAnnouncementSchema = z
  .object({ announcement: announcementSummarySchema.nullable() })
  .meta({ id: 'LatestAnnouncement' });

export type NewAnnouncement = z.infer<typeof newAnnouncementSchema>;
export type AnnouncementChanges = z.infer<typeof announcementChangesSchema>;
export type PinChange = z.infer<typeof pinChangeSchema>;
export type AnnouncementsQuery = z.infer<typeof announcementsQuerySchema>;
export type AnnouncementSummary = z.infer<typeof announcementSummarySchema>;
export type Announcement = z.infer<typeof announcementSchema>;
