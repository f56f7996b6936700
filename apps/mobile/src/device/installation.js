import { Platform } from 'react-native';
import { newId } from './ids';
import { deviceStorage } from './storage';

/** `{token, platform}`, where the token is an id made once per install and not a vendor's. */
export async function describeInstallation() {
  let token = await deviceStorage.get('installId');
  if (!token) {
    token = newId();
    await deviceStorage.set('installId', token);
  }
  return { token, platform: Platform.OS };
}
