import { z } from 'zod';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, idSchema, instantSchema, paiseSchema } from '../../common/schemas.ts';
import { AUDIT_ACTIONS, AUDIT_ENTITIES } from '../../database/schema/audit.ts';

const auditEntitySchema = z.enum(AUDIT_ENTITIES).meta({ id: 'AuditEntity' });

const entryIdSchema = z.coerce.number().int().min(1);

const snapshotSchema = z
  .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]))
  .meta({ id: 'AuditSnapshot' });

export const auditGroupsQuerySchema = buildingQuerySchema.extend({
  entity: auditEntitySchema.optional(),
  byUser: idSchema.optional(),
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
});

export const auditQuerySchema = auditGroupsQuerySchema.extend({
  entityId: idSchema.optional(),
  minId: entryIdSchema.optional(),
  maxId: entryIdSchema.optional(),
});

export const auditEntrySchema = z
  .object({
    id: z.int(),
    entity: auditEntitySchema,
    entityId: idSchema,
    action: z.enum(AUDIT_ACTIONS),
    byUser: idSchema.nullable(),
    byUserName: z.string().nullable(),
    flatLabel: z.string().nullable(),
    memberName: z.string().nullable().describe('The subject of a membership entry'),
    at: instantSchema,
    before: snapshotSchema.nullable(),
    after: snapshotSchema.nullable(),
  })
  .meta({ id: 'AuditEntry' });

export const auditGroupSchema = z
  .object({
    newestEntry: auditEntrySchema,
    oldestEntryId: z.int(),
    entryCount: z.int(),
    totalAmount: paiseSchema.describe("The sum of the records' amounts; 0 if they have none"),
  })
  .meta({ id: 'AuditGroup' });

export const auditActorSchema = z
  .object({ id: idSchema, name: z.string().nullable() })
  .meta({ id: 'AuditActor' });

export type AuditActor = z.infer<typeof auditActorSchema>;
export type AuditQuery = z.infer<typeof auditQuerySchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditGroup = z.infer<typeof auditGroupSchema>;
export type AuditGroupsQuery = z.infer<typeof auditGroupsQuerySchema>;
