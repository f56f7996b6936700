import { useEffect, useState } from 'react';
import { alertPermission, askAlertPermission } from '../device/alerts';
import { openAppSettings } from '../device/appSettings';
import { onForegroundChange } from '../device/foreground';

/**
 * Whether the device lets the app show alerts, read again on each return from its settings.
 * `turnOn` asks or opens those settings; it is null where the app can do neither.
 */
export function useAlertPermission() {
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const read = () => alertPermission().then(setPermission);
    read();
    return onForegroundChange(read);
  }, []);

  const ask = () => askAlertPermission().then(setPermission);
  return { permission, turnOn: permission === 'undetermined' ? ask : openAppSettings };
}
