// In Chromium NetInfo listens to `navigator.connection` alone, which can miss these events.
export function watchNetwork(onChange) {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}
