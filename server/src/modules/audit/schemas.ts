import { z } from 'zod';
import { pageSizeSchema, sequenceCursorSchema } from '../../common/pagination.ts';
import { buildingQuerySchema, idSchema, instantSchema } from '../../common/schemas.ts';
import { AUDIT_ACTIONS, AUDIT_ENTITIES } from '../../database/schema/audit.ts';

const auditEntitySchema = z.enum(AUDIT_ENTITIES).meta({ id: 'AuditEntity' });

const snapshotSchema = z
  .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]))
  .meta({ id: 'AuditSnapshot' });

export const auditQuerySchema = buildingQuerySchema.extend({
  entity: auditEntitySchema.optional(),
  entityId: idSchema.optional(),
  byUser: idSchema.optional(),
  cursor: sequenceCursorSchema.optional(),
  limit: pageSizeSchema,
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

export const auditActorSchema = z
  .object({ id: idSchema, name: z.string().nullable() })
  .meta({ id: 'AuditActor' });

export type AuditActor = z.infer<typeof auditActorSchema>;
export type AuditQuery = z.infer<typeof auditQuerySchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
