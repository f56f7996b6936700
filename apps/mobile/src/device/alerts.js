// Local notifications only: the app asks no vendor for a push token.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';

const CHANNEL = 'alerts';

// Android shows neither its permission prompt nor a banner until there is a channel.
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('common.notifications'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function stateOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Resolves to `granted`, `undetermined` (the app may ask) or `denied` (only Settings can help). */
export const alertPermission = async () => stateOf(await Notifications.getPermissionsAsync());

export async function askAlertPermission() {
  await openChannel();
  return stateOf(await Notifications.requestPermissionsAsync());
}

/** Shows an alert outside the app, in place of any earlier one with the same `link.path`. */
export async function showAlert({ title, body, link }) {
  if ((await alertPermission()) !== 'granted') return;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: link.path,
    content: { title, body, data: link, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

export const dismissAlert = (path) => Notifications.dismissNotificationAsync(path);

export const dismissAllAlerts = () => Notifications.dismissAllNotificationsAsync();

/** Calls back with the `link` of each tapped alert, first of all the one that started the app. */
export function onAlertTap(listener) {
  function take(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
