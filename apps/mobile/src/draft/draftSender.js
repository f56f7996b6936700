// Takes a draft to the server: its photos as they are added, then the request itself.
import { isFinalRefusal, ONLINE, Refusal } from '@ilson/domain';
import { uploadPhoto } from '../services/media.service';
import { postRequest } from '../services/requests.service';
import { checkDraft } from './draft';

export function createDraftSender(store) {
  const draft = () => store.snapshot().draft;
  const photos = () => draft()?.photos ?? [];
  let uploading = Promise.resolve();
  let posting = null;

  async function upload({ id, uri }) {
    try {
      const onProgress = (progress) => store.changePhoto(id, { progress });
      const { key } = await uploadPhoto(uri, { onProgress });
      store.changePhoto(id, { photoKey: key });
    } catch ({ code }) {
      store.changePhoto(id, { error: typeof code === 'string' ? code : 'server_error' });
    }
  }

  // One at a time, so that on a weak signal the first photos finish instead of all timing out.
  async function uploadWaiting() {
    const next = photos().find((photo) => !photo.photoKey && !photo.error);
    if (!next || !store.isSignedIn()) return;
    await upload(next);
    await uploadWaiting();
  }

  /** Uploads what is waiting, and sends again each photo on the device that `isDue` accepts. */
  function uploadPhotos(isDue = () => false) {
    for (const { id } of photos().filter((photo) => photo.uri && isDue(photo))) {
      store.changePhoto(id, { photoKey: null, error: null, progress: 0 });
    }
    uploading = uploading.then(uploadWaiting);
    return uploading;
  }

  async function send(subcategory, isPhotoDue) {
    const { clientId } = draft();
    await uploadPhotos(isPhotoDue);
    if (draft()?.clientId !== clientId || !store.isSignedIn()) throw new Refusal('not_found');

    const failure = photos().find((photo) => photo.error)?.error;
    if (failure) throw new Refusal(failure, isFinalRefusal(failure) ? { field: 'photoKeys' } : {});
    const { data, problems } = checkDraft(draft(), { subcategory, now: Date.now() });
    const [field] = Object.keys(problems);
    if (field) throw new Refusal(problems[field], { field });

    store.update((current) => ({ ...current, wasSent: true }));
    const request = await postRequest(data);
    if (request.regionCode !== ONLINE) store.rememberRegion(request.regionCode);
    return request;
  }

  async function sendWithPhotosRestored(subcategory) {
    try {
      return await send(subcategory, (photo) => photo.error);
    } catch (refusal) {
      // The server deletes uploads left unattached for a week, and does not say which it lacks.
      const isServerMissingOne =
        refusal.code === 'photo_not_found' && photos().every((photo) => photo.photoKey);
      if (!isServerMissingOne) throw refusal;
      return send(subcategory, () => true);
    }
  }

  return {
    uploadPhotos,

    /** Resolves to the request. A second call while the first is under way joins it. */
    post(subcategory) {
      posting ??= sendWithPhotosRestored(subcategory).finally(() => (posting = null));
      return posting;
    },
  };
}
