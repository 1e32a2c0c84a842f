// Like the router's useFocusEffect, which renders its caller a second time after mounting.
import { useEffect } from 'react';
import { useIsFocused } from 'expo-router';

/** `effect` must keep its identity between renders, and returns its clean-up. */
export function useEffectWhileFocused(effect) {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? effect() : undefined), [isFocused, effect]);
}
