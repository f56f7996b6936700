import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isInForeground, onForegroundChange } from '../device/foreground';

/** Whether the user can see this screen: none covers it, and the app is in view. */
export function useIsOnScreen() {
  const isFocused = useIsFocused();
  return useSyncExternalStore(onForegroundChange, isInForeground) && isFocused;
}
