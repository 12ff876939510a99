import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Follows `value` only while the screen is focused. A list that mounts beneath another screen
 * cannot measure its rows, and slows that screen down.
 */
export function useValueAtLastFocus<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [valueAtLastFocus, setValueAtLastFocus] = useState(value);
  if (isFocused && valueAtLastFocus !== value) setValueAtLastFocus(value);
  return valueAtLastFocus;
}
