import type { OsmTags } from './osmElements';

/** The accepted values of each key. */
export type TagMatcher = Record<string, string[]>;

export function matchesAnyTag(tags: OsmTags, matcher: TagMatcher): boolean {
  for (const key in matcher) {
    const value = tags[key];
    if (value !== undefined && matcher[key]?.includes(value)) return true;
  }
  return false;
}

/** The whole years in `min_age` or `max_age`, or undefined when the value is absent or not in years. */
export function parseAge(value: string | undefined): number | undefined {
  const years = value?.match(/^(\d+)\s*(\+|years?)?$/)?.[1];
  return years === undefined ? undefined : Number(years);
}
