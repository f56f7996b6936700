import { seoulDay } from '@ilson/domain';

const timeOf = (message) => message.sentAt ?? message.queuedAt;

const minuteOf = (message) => timeOf(message).slice(0, 16);

/**
 * A thread's messages and then its unsent ones, newest first, each with how to draw it.
 * One person's bubbles within a minute form a group, with one picture and one time.
 */
export function rowsOf({ messages, unsent, userId, partnerReadSeq }) {
  const all = [...messages, ...unsent];
  const isOwn = (message) => !message.seq || message.senderId === userId;
  const isGrouped = (earlier, later) =>
    Boolean(earlier && later) &&
    earlier.type !== 'system' &&
    later.type !== 'system' &&
    isOwn(earlier) === isOwn(later) &&
    minuteOf(earlier) === minuteOf(later);

  const sent = messages.filter(
    (message) => isOwn(message) && (message.type !== 'system' || isQuote(message)),
  );
  const lastRead = sent.findLast(({ seq }) => seq <= partnerReadSeq);
  function receiptOf(message) {
    if (message === lastRead) return 'read';
    return message === sent.at(-1) ? 'sent' : null;
  }

  return all
    .map((message, index) => {
      const [before, after] = [all[index - 1], all[index + 1]];
      const day = seoulDay(timeOf(message));
      const isFirstOfDay = before ? seoulDay(timeOf(before)) < day : message.seq === 1;
      return {
        // An own message keeps its row, and its picture, when the server acknowledges it.
        rowKey: isOwn(message) && message.clientId ? `own:${message.clientId}` : message.id,
        message,
        isOwn: isOwn(message),
        newDay: isFirstOfDay ? day : null,
        startsGroup: !isGrouped(before, message),
        endsGroup: !isGrouped(message, after) || !after.seq,
        receipt: receiptOf(message),
      };
    })
    .reverse();
}

export const isQuote = ({ event }) => event === 'quote_sent' || event === 'quote_revised';
