import { isFinalRefusal } from '@ilson/domain';

/**
 * How far the user has read in one thread. It only moves forward, and a burst of moves costs
 * one report at a time.
 * @param stored returns the marker that the server is known to have
 */
export function createReadMarker({ connection, threadId, retryPauseMs, stored, onStored }) {
  let seenSeq = 0;
  let isReporting = false;

  async function report() {
    if (isReporting || seenSeq <= stored() || !connection.isConnected()) return;
    isReporting = true;
    const upTo = seenSeq;
    try {
      await connection.ask('message.read', { threadId, upTo });
      onStored(upTo);
    } catch ({ code }) {
      if (isFinalRefusal(code)) seenSeq = 0;
      else if (connection.isConnected()) await new Promise((go) => setTimeout(go, retryPauseMs));
    }
    isReporting = false;
    report();
  }

  return {
    report,
    moveTo(seq) {
      seenSeq = Math.max(seenSeq, seq);
      report();
    },
    forget() {
      seenSeq = 0;
    },
  };
}
