// A device holds the end of each thread: a list in rising `seq`, with no message twice.

const bySeq = (a, b) => a.seq - b.seq;

/**
 * Adds acknowledged, announced or fetched messages, in any order and however often they come.
 * A message already held stays as it is. An older one is kept only if it joins on to the list.
 */
export function merge(held, incoming) {
  const all = new Map([...incoming, ...held].map((message) => [message.seq, message]));
  let start = held[0]?.seq ?? 0;
  while (all.has(start - 1)) start -= 1;
  const merged = [...all.values()].filter(({ seq }) => seq >= start).sort(bySeq);
  return merged.length === held.length ? held : merged;
}

/** The highest `seq` with no gap below it, or 0. */
export function cursorOf(messages) {
  const gap = messages.findIndex(({ seq }, index) => seq !== messages[0].seq + index);
  return messages.at(gap === -1 ? -1 : gap - 1)?.seq ?? 0;
}

export const hasGap = (messages) => cursorOf(messages) < messages.at(-1)?.seq;

/** A hidden message keeps its place and loses its content. */
const blanked = (message) => ({
  ...message,
  hidden: true,
  body: null,
  imageKey: null,
  params: null,
});

export function hideWhere(messages, isHidden) {
  const isExposed = (message) => !message.hidden && isHidden(message);
  if (!messages.some(isExposed)) return messages;
  return messages.map((message) => (isExposed(message) ? blanked(message) : message));
}

export const replace = (messages, copy) =>
  messages.map((message) => (message.seq === copy.seq ? copy : message));
