// Events applied to the pages of a chat list. Each returns null where only the server can tell.

const findThread = (pages, threadId) =>
  pages.flatMap(({ items }) => items).find(({ id }) => id === threadId);

const mapItems = (pages, revise) =>
  pages.map((page, index) => ({ ...page, items: revise(page.items, index) }));

export function withMessage(pages, message, userId) {
  const thread = findThread(pages, message.threadId);
  if (!thread || message.seq > thread.lastSeq + 1) return null;
  if (message.seq <= thread.lastSeq) return pages;
  const moved = {
    ...thread,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    lastSeq: message.seq,
    unreadCount: thread.unreadCount + (message.senderId === userId ? 0 : 1),
  };
  return mapItems(pages, (items, index) => [
    ...(index === 0 ? [moved] : []),
    ...items.filter((other) => other !== thread),
  ]);
}

export function withOwnReadMarker(pages, { threadId, upTo }) {
  const thread = findThread(pages, threadId);
  if (!thread) return pages;
  if (upTo < thread.lastSeq) return null;
  return mapItems(pages, (items) =>
    items.map((other) => (other === thread ? { ...thread, unreadCount: 0 } : other)),
  );
}
