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

async function leave(clean) {
  if (!current) return;
  const storage = accountStorage(current.userId);
  publish(null);
  await Promise.all([secrets.remove(SECRET_KEY), clean(storage)]);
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
  expire: () => leave((storage) => storage.remove('cache')),

  /** The user chose to leave, so nothing of theirs stays. */
  async end() {
    await leave((storage) => storage.clear());
    forgetLink();
  },
};
