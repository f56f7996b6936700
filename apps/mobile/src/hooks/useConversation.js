import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { cursorOf } from '../chat/merge';
import { useIsOnScreen } from './useIsOnScreen';
import { useLive } from './useLive';

/** A thread's messages, kept current. They count as read only while the room is on screen. */
export function useConversation(threadId) {
  const conversation = useLive().chat.conversation(threadId);
  const state = useSyncExternalStore(conversation.subscribe, conversation.get);
  const isOnScreen = useIsOnScreen();
  const cursor = cursorOf(state.messages);

  useEffect(() => conversation.watch(), [conversation]);
  useEffect(() => {
    if (isOnScreen) conversation.markRead();
  }, [conversation, cursor, isOnScreen]);

  return { ...state, catchUp: conversation.catchUp, loadOlder: conversation.loadOlder };
}

export const useOutbox = () => useLive().chat.outbox;

/** A thread's entries in the outbox. */
export function useUnsent(threadId) {
  const outbox = useOutbox();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.get);
  return useMemo(() => entries.filter((entry) => entry.threadId === threadId), [entries, threadId]);
}

/** The device's copy of a queued photo. It stays after delivery, so the picture never blinks. */
export function useQueuedPhoto(photoId) {
  const { photos } = useLive();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    if (photoId) photos.uriOf(photoId).then(setUri, () => {});
  }, [photos, photoId]);
  return uri;
}
