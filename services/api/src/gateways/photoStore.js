import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '@ilson/domain';
import pLimit from 'p-limit';
import { makeFolder, writeDurably } from './durableFiles.js';
import { normalisePhoto } from './photoCodec.js';

// Node has four worker threads. Decoding gets two, which leaves two for commits and reads.
const oneOfTwoWorkers = pLimit(2);

const storageFailure = (cause) => Object.assign(new Refusal('storage_unavailable'), { cause });

export const photoFolder = (dataDir) => path.join(dataDir, 'photos');

/** Keeps each photo and its thumbnail under DATA_DIR/photos. A stored photo never changes. */
export function createPhotoStore(dataDir) {
  function locate(key) {
    if (!/^[\w-]{2,}$/.test(key)) throw new Refusal('not_found');
    // A key's end is random, so it spreads the files evenly over folders of a workable size.
    const folder = path.join(photoFolder(dataDir), key.slice(-2).toLowerCase());
    const names = { full: `${key}.jpg`, thumb: `${key}.thumb.jpg`, upload: `${key}.upload` };
    return { folder, names };
  }

  /** An upload waits for its turn in a file, so that memory does not grow with the queue. */
  async function receive({ folder, names }, upload) {
    const file = path.join(folder, names.upload);
    await makeFolder(folder);
    try {
      await writeFile(file, upload, { mode: 0o600 });
      return await oneOfTwoWorkers(async () => {
        const { full, thumb, width, height } = await normalisePhoto(file);
        await writeDurably(folder, { [names.full]: full, [names.thumb]: thumb });
        return { width, height };
      });
    } finally {
      await rm(file, { force: true });
    }
  }

  return {
    /** Takes a Buffer or a stream. Resolves to `{width, height}` once both sizes are on the disk. */
    async save(key, upload) {
      try {
        return await receive(locate(key), upload);
      } catch (error) {
        throw error instanceof Refusal ? error : storageFailure(error);
      }
    },

    /** A JPEG in a Buffer. `size` is `full` or `thumb`. */
    async read(key, size = 'full') {
      const { folder, names } = locate(key);
      try {
        return await readFile(path.join(folder, names[size]));
      } catch (error) {
        throw error.code === 'ENOENT' ? new Refusal('not_found') : storageFailure(error);
      }
    },

    async remove(key) {
      const { folder, names } = locate(key);
      for (const name of Object.values(names)) await rm(path.join(folder, name), { force: true });
    },
  };
}
