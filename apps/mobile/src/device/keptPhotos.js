import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './ids';

/**
 * Copies of an account's unsent photos, since the system may empty the picker's cache at any time.
 * Store the id, never the uri: iOS moves the app's folder on every update.
 */
export function keptPhotos(userId) {
  const folder = () => new Directory(Paths.document, 'kept-photos', userId);
  const fileOf = (id) => new File(folder(), `${id}.jpg`);
  const erase = (entry) => void (entry.exists && entry.delete());
  return {
    async keep(uri) {
      const id = newId();
      folder().create({ intermediates: true, idempotent: true });
      await new File(uri).copy(fileOf(id));
      return id;
    },
    uriOf: async (id) => (fileOf(id).exists ? fileOf(id).uri : null),
    remove: async (id) => erase(fileOf(id)),
    clear: async () => erase(folder()),
  };
}
