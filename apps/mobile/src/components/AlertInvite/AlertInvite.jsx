import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { alertPermission, askAlertPermission } from '../../device/alerts';
import Notice from '../Notice/Notice';

/** Offers the system's permission prompt, for as long as the system would still show it. */
export default function AlertInvite() {
  const { t } = useTranslation();
  const [permission, setPermission] = useState(null);
  useEffect(() => {
    alertPermission().then(setPermission);
  }, []);
  if (permission !== 'undetermined') return null;
  return (
    <Notice
      icon="notifications"
      message={t('notifications.invite')}
      onPress={() => askAlertPermission().then(setPermission)}
    />
  );
}
