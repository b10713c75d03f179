import { useEffect, useState } from 'react';

/** The last `value` that stayed the same for `delayMs`, or `initialValue` until one has. */
export function useDebouncedValue<Value>(value: Value, delayMs: number, initialValue: Value = value): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
