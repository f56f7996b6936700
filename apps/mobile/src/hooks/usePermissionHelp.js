import { useTranslation } from 'react-i18next';
import { openAppSettings } from '../device/appSettings';
import { useConfirm, useToast } from './useOverlays';

/** Returns `explain('camera' | 'library' | 'location')`, for after that permission was refused. */
export function usePermissionHelp() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  return (permission) => {
    const title = t(`permissionHelp.${permission}.title`);
    if (!openAppSettings) return toast({ message: t('permissionHelp.inBrowser', { title }) });
    return confirm({
      title,
      message: t(`permissionHelp.${permission}.why`),
      confirmLabel: t('permissionHelp.openSettings'),
      cancelLabel: t('common.close'),
      action: openAppSettings,
    });
  };
}
