import { z } from '@hono/zod-openapi';

import { createNumericParamSchema } from './schemas.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 150;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const limitParamSchema = createNumericParamSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(
  DEFAULT_PAGE_SIZE,
);

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Decodes a `cursor` parameter. A client can forge one, so `sortKeySchema` validates the content. */
export function createCursorSchema<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
): z.ZodType<SortKey, string> {
  return z.string().transform((cursor, context) => {
    try {
      return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      context.addIssue('must be the nextCursor of an earlier response');
      return z.NEVER;
    }
  });
}

/** Builds a page from a query for `limit + 1` rows, whose extra row shows that more follow. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null };
}
