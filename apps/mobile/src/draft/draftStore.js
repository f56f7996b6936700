// One account's draft: in memory for the screens, and on the device for the next start.
import { LIMITS, textLength } from '@ilson/domain';
import { accountStorage } from '../device/storage';
import { newId } from '../device/ids';
import { keptPhotos } from '../device/keptPhotos';

const storable = (draft) => ({
  ...draft,
  photos: draft.photos.map(({ id, isKept, photoKey }) => ({ id, isKept, photoKey })),
});

/** Two descriptions of the same standing pass or fail the form's check alike. */
function standingOf(description) {
  const length = textLength(description);
  if (length > LIMITS.description.max) return 'long';
  if (length >= LIMITS.description.min) return 'fine';
  return length > 0 ? 'short' : 'empty';
}

/**
 * Its snapshot is `{isLoaded, draft, lastRegion, isUnsaved}`. A photo of the draft is
 * `{id, isKept, uri, photoKey, progress, error}`, with a `uri` while the device has the file
 * and a `photoKey` once the server does.
 */
export function createDraftStore({ userId, isSignedIn }) {
  const storage = accountStorage(userId);
  const kept = keptPhotos(userId);
  const listeners = new Set();
  let state = { isLoaded: false, draft: null, lastRegion: null, isUnsaved: false };
  let outline = state;
  let loads = 0;

  function publish(changes, { isMinor } = {}) {
    state = { ...state, ...changes };
    if (!isMinor) outline = state;
    listeners.forEach((listener) => listener());
  }

  async function put(draft, options) {
    publish({ draft }, options);
    // An upload can finish after sign-out has cleared the device.
    if (!isSignedIn()) return;
    const [{ status }] = await Promise.allSettled([
      draft ? storage.set('draft', storable(draft)) : storage.remove('draft'),
    ]);
    const isUnsaved = status === 'rejected';
    if (isUnsaved !== state.isUnsaved) publish({ isUnsaved });
  }

  const update = (change) => state.draft && put(change(state.draft));

  const eraseCopies = (photos) => Promise.allSettled(photos.map(({ id }) => kept.remove(id)));

  async function reopened(photo) {
    const open = state.draft?.photos.find(({ id }) => id === photo.id);
    const uri = open?.uri ?? (photo.isKept ? await kept.uriOf(photo.id).catch(() => null) : null);
    return { ...photo, uri, error: uri || photo.photoKey ? null : 'photo_not_found' };
  }

  async function load() {
    const turn = (loads += 1);
    const [stored, lastRegion] = await Promise.all(
      ['draft', 'lastRegion'].map((name) => storage.get(name).catch(() => null)),
    );
    const draft = stored && { ...stored, photos: await Promise.all(stored.photos.map(reopened)) };
    if (turn === loads) publish({ isLoaded: true, draft, lastRegion });
  }

  // A browser's tabs share the draft. One that kept an old copy would write it over the new one.
  const stopWatching = storage.watch('draft', () => (isSignedIn() ? load() : stopWatching()));

  async function copyOf({ uri }) {
    // With no room for a copy the photo can still be sent now, and is flagged after a restart.
    const id = await kept.keep(uri).catch(() => null);
    return { id: id ?? newId(), isKept: Boolean(id), uri: id ? await kept.uriOf(id) : uri };
  }

  return {
    loaded: load(),
    snapshot: () => state,
    /** The snapshot, but for keystrokes in the description that nothing else on screen shows. */
    outline: () => outline,
    isSignedIn,
    update,

    describe(description) {
      const { draft } = state;
      const isMinor = draft.hasInput && standingOf(description) === standingOf(draft.description);
      return put({ ...draft, description, hasInput: true }, { isMinor });
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Discards the present draft for another, or for null. */
    async replace(draft) {
      const photos = state.draft?.photos ?? [];
      await put(draft);
      await eraseCopies(photos);
    },

    async addPhotos(picked, { limit }) {
      const clientId = state.draft?.clientId;
      const copies = await Promise.all(picked.map(copyOf));
      const isSameDraft = isSignedIn() && state.draft && state.draft.clientId === clientId;
      const added = isSameDraft ? copies.slice(0, limit - state.draft.photos.length) : [];
      if (added.length > 0) {
        update((draft) => ({ ...draft, hasInput: true, photos: [...draft.photos, ...added] }));
      }
      await eraseCopies(copies.slice(added.length));
    },

    changePhoto: (id, changes) =>
      update((draft) => ({
        ...draft,
        photos: draft.photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
      })),

    async removePhoto(id) {
      await update((draft) => ({ ...draft, photos: draft.photos.filter((at) => at.id !== id) }));
      await eraseCopies([{ id }]);
    },

    rememberRegion(lastRegion) {
      publish({ lastRegion });
      if (isSignedIn()) storage.set('lastRegion', lastRegion).catch(() => {});
    },
  };
}
