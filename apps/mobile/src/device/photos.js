import { Refusal } from '@ilson/domain';
import * as ImagePicker from 'expo-image-picker';
import { compressPhoto } from './photoFile';

async function launch(source, limit) {
  const isCamera = source === 'camera';
  const { granted } = await (isCamera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) throw new Refusal('permission_denied');
  if (isCamera) return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
}

/**
 * Takes a photo or picks up to `limit`, and compresses them. Rejects with `permission_denied`.
 * @returns `{photos: [{uri, width, height}], unreadable, surplus}`: the last two count those left out
 */
export async function choosePhotos({ source, limit, onChosen }) {
  const assets = (await launch(source, limit)).assets ?? [];
  // Browsers and some Android galleries ignore `selectionLimit`.
  const wanted = assets.slice(0, limit);
  onChosen?.(wanted.length);
  const results = [];
  // One at a time: a decoded photo can take 200 MB.
  for (const { uri } of wanted) results.push(await compressPhoto(uri).catch(() => null));
  const photos = results.filter(Boolean);
  return {
    photos,
    unreadable: wanted.length - photos.length,
    surplus: assets.length - wanted.length,
  };
}
