import { useSyncExternalStore } from 'react';
import { isOnline, onConnectivityChange } from '../api/connectivity';

export const useIsOnline = () => useSyncExternalStore(onConnectivityChange, isOnline);
