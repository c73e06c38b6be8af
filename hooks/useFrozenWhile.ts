import { useState } from 'react';

/** The value or, while it is frozen, the value as it was just before. */
export function useFrozenWhile<Value>(value: Value, isFrozen: boolean): Value {
  const [last, setLast] = useState(value);
  if (!isFrozen && last !== value) setLast(value);
  return isFrozen ? last : value;
}
