import { useEffect, useEffectEvent } from 'react';
import { useLive } from './useLive';

/** Calls `handler` with each socket event of this name. After `connect`, some may have been missed. */
export function useServerEvent(name, handler) {
  const { connection } = useLive();
  const handle = useEffectEvent(handler);
  useEffect(() => connection.on(name, (payload) => handle(payload)), [connection, name]);
}
