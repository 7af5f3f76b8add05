import { z } from 'zod';
import { buildingQuerySchema, idSchema } from '../../common/schemas.ts';
import { STORED_CONTENT_TYPES } from '../../database/schema/files.ts';

export const downloadQuerySchema = buildingQuerySchema.extend({
  variant: z.enum(['full', 'thumbnail']).default('full'),
});

export const storedFileSchema = z
  .object({ id: idSchema, contentType: z.enum(STORED_CONTENT_TYPES), byteCount: z.int() })
  .meta({ id: 'StoredFile' });

export type FileVariant = z.infer<typeof downloadQuerySchema>['variant'];
export type StoredFile = z.infer<typeof storedFileSchema>;
