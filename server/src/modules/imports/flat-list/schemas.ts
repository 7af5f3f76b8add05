import { z } from 'zod';
import { LIMITS } from '../../../common/limits.ts';
import { monthSchema, paiseSchema } from '../../../common/schemas.ts';
import { FLAT_FIELDS, NO_COLUMN } from './fields.ts';

const CELL_ERROR_CODES = [
  'flat_missing',
  'flat_duplicate',
  'flat_similar',
  'flat_archived',
  'flat_is_date',
  'flat_is_note',
  'flat_has_details',
  'phone_damaged',
  'phone_invalid',
  'amount_invalid',
  'amount_negative',
  'amount_too_large',
  'text_too_long',
  'text_damaged',
] as const;

const flatFieldSchema = z.enum(FLAT_FIELDS).meta({ id: 'FlatField' });

function createFieldsSchema<Value extends z.ZodType>(
  valueSchema: Value,
): z.ZodObject<Record<FlatField, Value>> {
  const shape = Object.fromEntries(FLAT_FIELDS.map(field => [field, valueSchema]));
  return z.object(shape as Record<FlatField, Value>);
}

export const columnChoicesSchema = createFieldsSchema(
  z.coerce
    .number()
    .int()
    .min(NO_COLUMN)
    .optional()
    .describe(`The index of the field's column, or ${NO_COLUMN} if it has none`),
);

export const pastedFlatListSchema = z.object({ text: z.string() });

const sourceRowSchema = z.object({
  rowNumber: z.int().positive(),
  cells: createFieldsSchema(z.string()).describe('The text as it was written'),
});

export const sourceRowsSchema = z.object({
  rows: z.array(sourceRowSchema).max(LIMITS.maxFlatsPerBuilding),
});

export const flatImportSchema = sourceRowsSchema.extend({
  startMonth: monthSchema.optional().describe('The first billed month of the new flats'),
});

const flatValuesSchema = z.object({
  blockName: z.string().nullable(),
  number: z.string(),
  ownerName: z.string().nullable(),
  ownerPhone: z.string().nullable(),
  dueAmount: paiseSchema.nullable(),
  openingBalance: paiseSchema.describe('Positive for arrears, negative for an advance'),
});

const cellErrorSchema = z
  .object({ row: z.int(), column: flatFieldSchema, code: z.enum(CELL_ERROR_CODES) })
  .meta({ id: 'FlatCellError' });

const flatListRowSchema = z
  .object({
    ...sourceRowSchema.shape,
    ...flatValuesSchema.shape,
    label: z.string(),
    status: z.enum(['invalid', 'new', 'changed', 'unchanged']),
    stored: flatValuesSchema.nullable().describe("The flat's values before the import"),
    errors: z.array(cellErrorSchema),
  })
  .meta({ id: 'FlatListRow' });

const columnQuestionSchema = z
  .object({
    field: flatFieldSchema,
    options: z.array(
      z.object({ columnIndex: z.int(), title: z.string(), samples: z.array(z.string()) }),
    ),
  })
  .meta({ id: 'ColumnQuestion' });

export const checkedRowsSchema = z.object({ rows: z.array(flatListRowSchema) });

export const flatListPreviewSchema = checkedRowsSchema
  .extend({
    questions: z
      .array(columnQuestionSchema)
      .describe('`rows` is empty until the query answers each'),
    unreadColumns: z.array(z.string()),
    unreadSheets: z.array(z.string()),
  })
  .meta({ id: 'FlatListPreview' });

export const flatImportResultSchema = z.object({
  newCount: z.int(),
  changedCount: z.int(),
  unchangedCount: z.int(),
});

export type FlatField = (typeof FLAT_FIELDS)[number];
export type ColumnChoices = z.infer<typeof columnChoicesSchema>;
export type ColumnQuestion = z.infer<typeof columnQuestionSchema>;
export type SourceRow = z.infer<typeof sourceRowSchema>;
export type CellErrorCode = (typeof CELL_ERROR_CODES)[number];
export type CellError = z.infer<typeof cellErrorSchema>;
export type FlatValues = z.infer<typeof flatValuesSchema>;
export type FlatListRow = z.infer<typeof flatListRowSchema>;
export type FlatListPreview = z.infer<typeof flatListPreviewSchema>;
export type FlatImportResult = z.infer<typeof flatImportResultSchema>;
