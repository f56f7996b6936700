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

/** Like `map`, but gives back the same list when nothing in it changed. */
function revised(messages, revise) {
  const next = messages.map(revise);
  return next.some((message, index) => message !== messages[index]) ? next : messages;
}

const NO_CONTENT = { hidden: true, body: null, imageKey: null, params: null };

/** A hidden message keeps its place and loses its content. */
export const hideWhere = (messages, isHidden) =>
  revised(messages, (message) =>
    !message.hidden && isHidden(message) ? { ...message, ...NO_CONTENT } : message,
  );

/** Takes out what a fetched thread says is hidden. Hiding a quote hides every version's note. */
export function censor(messages, { hiddenSeqs, acceptance }) {
  const shown = hideWhere(messages, ({ seq }) => hiddenSeqs.includes(seq));
  if (!acceptance.noteHidden) return shown;
  return revised(shown, (message) =>
    message.params?.note ? { ...message, params: { ...message.params, note: null } } : message,
  );
}

/** Whether a message lacks content that the thread no longer hides. */
export const isRestored = (message, { hiddenSeqs, acceptance }) =>
  message.hidden
    ? !hiddenSeqs.includes(message.seq)
    : message.params?.note === null && !acceptance.noteHidden;

export const replace = (messages, copy) =>
  revised(messages, (message) => (message.seq === copy.seq ? copy : message));
