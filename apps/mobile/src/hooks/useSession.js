import { useSyncExternalStore } from 'react';
import { session } from '../auth/session';

/** `{token, userId}`, or null when signed out. */
export const useSession = () => useSyncExternalStore(session.subscribe, session.current);
