import { File } from 'expo-file-system';
import { describePhoto, picker, savePhoto, unreleased, userChooses } from '../../test/phoneCamera';
import { keptPhotos } from './keptPhotos';
import { choosePhotos } from './photos';

jest.mock('expo-image-picker', () => require('../../test/phoneCamera').picker);
jest.mock('expo-image-manipulator', () => require('../../test/phoneCamera').manipulator);

const small = () => savePhoto({ width: 400, height: 300 });

test('a turned HEIC becomes an upright JPEG of 2048 px, and a small photo is not enlarged', async () => {
  const heic = savePhoto({ width: 4000, height: 3000, orientation: 6, format: 'heic' }, 'heic');
  userChooses([heic, small()]);
  const { photos } = await choosePhotos({ source: 'library', limit: 10 });
  expect(photos.map(({ uri }) => describePhoto(uri))).toEqual([
    { width: 1536, height: 2048, format: 'jpeg' },
    { width: 400, height: 300, format: 'jpeg' },
  ]);
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(unreleased.size).toBe(0);
});

test('photos that cannot be opened, or exceed the limit, are counted and the rest kept', async () => {
  userChooses([savePhoto({ isBroken: true }), small(), small()]);
  const { photos, ...leftOut } = await choosePhotos({ source: 'library', limit: 2 });
  expect(photos).toHaveLength(1);
  expect(leftOut).toEqual({ unreadable: 1, surplus: 1 });
  expect(unreleased.size).toBe(0);
});

test('a cancelled picker gives nothing', async () => {
  userChooses(null);
  expect((await choosePhotos({ source: 'camera', limit: 1 })).photos).toEqual([]);
});

test.each(['camera', 'library'])('the %s does not open without permission', async (source) => {
  userChooses([small()], { granted: false });
  await expect(choosePhotos({ source, limit: 1 })).rejects.toThrow('permission_denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("a kept photo outlives the picker's cache, and belongs to one account", async () => {
  const picked = small();
  const [mine, removed, theirs] = await Promise.all(
    ['mina', 'mina', 'jun'].map((userId) => keptPhotos(userId).keep(picked)),
  );
  new File(picked).delete();
  await keptPhotos('mina').remove(removed);

  expect(describePhoto(await keptPhotos('mina').uriOf(mine))).toEqual({ width: 400, height: 300 });
  expect(await keptPhotos('mina').uriOf(removed)).toBeNull();
  expect(await keptPhotos('mina').uriOf(theirs)).toBeNull();

  await keptPhotos('mina').clear();
  expect(await keptPhotos('mina').uriOf(mine)).toBeNull();
  expect(await keptPhotos('jun').uriOf(theirs)).not.toBeNull();
});
