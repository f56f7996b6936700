// The browser's own notifications, for a tab that is open but out of sight.
// Browsers on phones allow them only through a service worker, which the web build has not.
const isOffered = 'Notification' in window && !/Android/.test(navigator.userAgent);

const shown = new Map();
const tapListeners = new Set();

const stateOf = (permission) => (permission === 'default' ? 'undetermined' : permission);

export const alertPermission = async () =>
  isOffered ? stateOf(Notification.permission) : 'denied';

export const askAlertPermission = async () =>
  isOffered ? stateOf(await Notification.requestPermission()) : 'denied';

export async function showAlert({ title, body, link }) {
  if ((await alertPermission()) !== 'granted') return;
  const alert = new Notification(title, { body, tag: link.path });
  alert.onclick = () => {
    window.focus();
    dismissAlert(link.path);
    tapListeners.forEach((listener) => listener(link));
  };
  shown.set(link.path, alert);
}

export function dismissAlert(path) {
  shown.get(path)?.close();
  shown.delete(path);
}

export const dismissAllAlerts = () => [...shown.keys()].forEach(dismissAlert);

export function onAlertTap(listener) {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
}
