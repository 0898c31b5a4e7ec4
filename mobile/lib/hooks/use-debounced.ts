import { useEffect, useState } from 'react';

/** The value once it has rested, so that a search does not ask the server for every letter. */
export function useDebounced<Value>(value: Value, restMs = 150): Value {
  const [rested, setRested] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setRested(value), restMs);
    return () => clearTimeout(timer);
  }, [value, restMs]);
  return rested;
}
