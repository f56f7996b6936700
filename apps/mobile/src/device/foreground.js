import { AppState } from 'react-native';

// iOS is briefly `inactive` under a system sheet, with the app still in view.
export const isInForeground = () => AppState.currentState !== 'background';

/** Calls back when the app, or the browser's tab, comes into view or leaves it. */
export function onForegroundChange(listener) {
  let wasInForeground = isInForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (isInForeground() === wasInForeground) return;
    wasInForeground = !wasInForeground;
    listener(wasInForeground);
  });
  return () => subscription.remove();
}
