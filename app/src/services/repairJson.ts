import type { z } from 'zod';

type IssuePath = PropertyKey[];

/** Removes, for each path, the item of the outermost list on it. An item is never kept in part. */
function removeListItems(data: unknown, paths: IssuePath[]): unknown {
  if (Array.isArray(data)) return data.filter((_, index) => !paths.some(([key]) => key === index));
  if (typeof data !== 'object' || data === null) return data;
  return Object.fromEntries(
    Object.entries(data).map(([fieldName, field]) => {
      const fieldPaths = paths.filter(([key]) => key === fieldName).map((path) => path.slice(1));
      return [fieldName, removeListItems(field, fieldPaths)];
    }),
  );
}

export interface RepairedValue<Value> {
  /** Null when nothing usable remains. */
  value: Value | null;
  wasCorrupt: boolean;
}

/** Parses `json` without the list items that `schema` rejects, so that one corrupt item does not cost the others. */
export function repairJson<Value>(json: string, schema: z.ZodType<Value>): RepairedValue<Value> {
  let data: unknown;
  try {
    data = JSON.parse(json);
  } catch {
    return { value: null, wasCorrupt: true };
  }
  const result = schema.nullable().safeParse(data);
  if (result.success) return { value: result.data, wasCorrupt: false };
  const paths = result.error.issues.map(({ path }) => path);
  return { value: schema.safeParse(removeListItems(data, paths)).data ?? null, wasCorrupt: true };
}
