import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageSizeSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);

/** The cursor of a list that is ordered by one increasing integer column. */
export const sequenceCursorSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected the nextCursor of the previous page')
  .transform(Number);

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` must be fetched with a limit of `pageSize + 1`: the extra row signals a next page. */
export function buildPage<Item>(
  rows: Item[],
  pageSize: number,
  getCursor: (item: Item) => string | number,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > pageSize && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? String(getCursor(lastItem)) : null };
}
