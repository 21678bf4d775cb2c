import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the previous object for as long as `value` is deeply equal to it. */
export function useStableValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const stableValue = replaceEqualDeep(previousValue, value);
  if (stableValue !== previousValue) {
    setPreviousValue(stableValue);
  }
  return stableValue;
}
