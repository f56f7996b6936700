import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { choosePhotos } from '../device/photos';
import { askPhotoSource } from '../device/photoSource';
import { uploadPhoto } from '../services/media.service';
import { useToast } from './useOverlays';
import { usePermissionHelp } from './usePermissionHelp';

/**
 * Returns `pick({limit, onChosen?})`, which resolves to compressed `[{uri, width, height}]` and
 * itself tells the user about any that it left out. `onChosen(count)` comes before compression.
 */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const toast = useToast();
  const explain = usePermissionHelp();

  return async function pick({ limit = 1, onChosen } = {}) {
    const source = await askPhotoSource({
      title: t('photos.add'),
      camera: t('photos.camera'),
      library: t('photos.library'),
      cancel: t('common.cancel'),
    });
    if (!source) return [];
    try {
      const { photos, unreadable, surplus } = await choosePhotos({ source, limit, onChosen });
      const leftOut = [
        unreadable && t('photos.unreadable', { count: unreadable }),
        surplus && t('photos.surplus', { count: surplus }),
      ].filter(Boolean);
      if (leftOut.length > 0) toast({ message: leftOut.join(' ') });
      return photos;
    } catch ({ code }) {
      if (code === 'permission_denied') explain(source);
      else toast({ message: t(`photos.failed.${source}`) });
      return [];
    }
  };
}

/** A mutation from a picked photo's uri to `{key}`. */
export const usePhotoUpload = () => useMutation({ mutationFn: (uri) => uploadPhoto(uri) });
