import { z } from 'zod';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import { idSchema, instantSchema, nameSchema } from '../../common/schemas.ts';
import { NOTIFICATION_TARGETS } from '../../database/schema/notifications.ts';

const MAX_POLL_TIMEOUT_SECONDS = 25;

const notificationIdSchema = z.int().min(0);

export const notificationSchema = z
  .object({
    id: notificationIdSchema,
    buildingId: idSchema,
    buildingName: z.string(),
    title: z.string(),
    body: z.string(),
    target: z.enum(NOTIFICATION_TARGETS).meta({ id: 'NotificationTarget' }),
    targetId: idSchema.nullable(),
    createdAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'Notification' });

export const inboxQuerySchema = z.object({
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const pollQuerySchema = z.object({
  afterId: z.coerce.number().pipe(notificationIdSchema),
  timeoutSeconds: z.coerce
    .number()
    .min(0)
    .max(MAX_POLL_TIMEOUT_SECONDS)
    .default(MAX_POLL_TIMEOUT_SECONDS),
});

export const readRangeSchema = z.object({
  firstId: notificationIdSchema,
  lastId: notificationIdSchema,
});

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const deviceSchema = z.object({ token: nameSchema });

export const deviceRegistrationSchema = z.object({ latestNotificationId: notificationIdSchema });

export type Notification = z.infer<typeof notificationSchema>;
export type InboxQuery = z.infer<typeof inboxQuerySchema>;
export type PollQuery = z.infer<typeof pollQuerySchema>;
export type ReadRange = z.infer<typeof readRangeSchema>;
