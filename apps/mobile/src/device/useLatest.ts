import { useEffect, useRef, type RefObject } from 'react';

/** Lets a long-lived native listener read the value of the latest render. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useEffect(() => {
    ref.current = value;
  });
  return ref;
}
