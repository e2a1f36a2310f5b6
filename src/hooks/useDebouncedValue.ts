import { useEffect, useState } from 'react';

const DELAY_MS = 300;

/** Follows `value` once it stops changing, so that typing sends one request and not one per key. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
