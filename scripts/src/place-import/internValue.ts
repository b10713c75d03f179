const valuesByJson = new Map<string, unknown>();

/**
 * Returns one instance for all equal values, which callers must not mutate. A million places have only a
 * few hundred distinct lists of age bands, interests and amenities.
 */
export function internValue<Value extends object>(value: Value): Value {
  const json = JSON.stringify(value);
  if (!valuesByJson.has(json)) valuesByJson.set(json, value);
  return valuesByJson.get(json) as Value;
}
