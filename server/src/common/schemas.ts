import { z } from 'zod';
import { ERROR_CODES } from './error-codes.ts';
import { LIMITS } from './limits.ts';
import { normalizeBusinessPhone, normalizePhone } from './phone.ts';

const MAX_TYPED_PHONE_LENGTH = 32;

/** Lower-cased, because ids from requests are compared with ids from PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();
export const monthSchema = z.string().regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');
export const dateSchema = z.iso
  .date()
  .refine(date => /^(19|20)/.test(date), 'Expected a year from 1900 to 2099');
export const instantSchema = z.iso.datetime();
export const versionSchema = z.int32().positive();

/** A calculated amount in paise, which can be negative or exceed the limit of one amount. */
export const paiseSchema = z.int();
export const nonNegativeAmountSchema = z.int().min(0).max(LIMITS.maxAmount);
export const positiveAmountSchema = z.int().min(1).max(LIMITS.maxAmount);

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(
      text => text.isWellFormed() && !text.includes('\0'),
      'Expected text without NUL characters or unpaired surrogates',
    );
}

export const nameSchema = createTextSchema(LIMITS.maxNameLength);
export const noteSchema = createTextSchema(LIMITS.maxNoteLength);

const typedPhoneSchema = z.string().trim().max(MAX_TYPED_PHONE_LENGTH);

export const businessPhoneSchema = typedPhoneSchema
  .transform(normalizeBusinessPhone)
  .pipe(z.string('Expected a mobile, landline or toll-free number'));

export const phoneSchema = typedPhoneSchema
  .transform(normalizePhone)
  .pipe(z.string('Expected a mobile number'));

export const idParamsSchema = z.object({ id: idSchema });
export const buildingQuerySchema = z.object({ buildingId: idSchema });
export const createdRecordSchema = z.object({ id: idSchema });
export const noContentSchema = z.undefined();
export const binarySchema = z
  .custom<Buffer>(value => Buffer.isBuffer(value), 'Expected a file')
  .meta({ type: 'string', format: 'binary' });

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': nameSchema.optional(),
});

export const errorCodeSchema = z.enum(ERROR_CODES).meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}
