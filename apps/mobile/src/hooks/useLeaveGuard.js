import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useOverlays';

/**
 * Asks before the screen is left while `hasChanges`.
 * Returns `allowLeaving()`, to call once the changes are saved and before navigating away.
 */
export function useLeaveGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isAllowed = useRef(false);

  const ask = () =>
    confirm({
      title: t('leaveGuard.title'),
      message: t('leaveGuard.message'),
      confirmLabel: t('leaveGuard.leave'),
      cancelLabel: t('leaveGuard.stay'),
      destructive: true,
    });

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isAllowed.current || (await ask())) navigation.dispatch(data.action);
  });

  return () => {
    isAllowed.current = true;
  };
}
