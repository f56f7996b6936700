// Who is signed in on this device: `{token, userId}`, or null.
import { forgetLink } from '../device/links';
import { secrets } from '../device/secrets';
import { accountStorage } from '../device/storage';

const SECRET_KEY = 'ilson.session';

let current = null;
const listeners = new Set();

function publish(next) {
  current = next;
  listeners.forEach((listener) => listener());
}

async function leave(clean, userId) {
  if (!userId) return;
  publish(null);
  await Promise.all([secrets.remove(SECRET_KEY), clean(accountStorage(userId))]);
}

export const session = {
  current: () => current,

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async restore() {
    publish(JSON.parse(await secrets.get(SECRET_KEY)));
  },

  async start({ token, userId }) {
    await secrets.set(SECRET_KEY, JSON.stringify({ token, userId }));
    publish({ token, userId });
  },

  /** The server no longer takes the token. Unsent work waits for the account's return. */
  expire: () => leave((storage) => storage.remove('cache'), current?.userId),

  /** The user chose to leave, so nothing of theirs stays, even if their token expired on the way. */
  async end(userId = current?.userId) {
    await leave((storage) => storage.clear(), userId);
    forgetLink();
  },
};
