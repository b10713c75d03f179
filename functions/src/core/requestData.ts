/** Deeper than any contract nests. It bounds every recursion over a request. */
export const MAX_REQUEST_DEPTH = 16;

/** False for what the SDK's decoder can throw on: nesting that overflows its stack, and a `@type` field. */
export function isDecodable(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (depth === MAX_REQUEST_DEPTH || '@type' in value) return false;
  return Object.values(value).every((item) => isDecodable(item, depth + 1));
}
