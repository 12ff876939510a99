import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Follows `value` only while the screen is focused. Mounting the list beneath another screen would
 * slow that screen down, during an import or at each step of the text size.
 */
export function useValueAtLastFocus<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [valueAtLastFocus, setValueAtLastFocus] = useState(value);
  if (isFocused && valueAtLastFocus !== value) setValueAtLastFocus(value);
  return valueAtLastFocus;
}
