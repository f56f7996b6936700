import { accountStorage } from '../device/storage';
import { session } from './session';

/** `accountStorage` for background work, whose writes can come due after sign-out has cleared it. */
export function signedInStorage(userId) {
  const storage = accountStorage(userId);
  return {
    ...storage,
    async set(name, value) {
      if (session.current()?.userId === userId) await storage.set(name, value);
    },
  };
}
