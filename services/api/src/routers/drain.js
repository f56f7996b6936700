/**
 * Closing the HTTP server ends only the connections that are idle at that moment. This ends the
 * ones that it would wait a minute for: those still being answered, and those that never asked.
 */
export function hurryClosing(app) {
  const connections = new Set();
  app.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
    for (const connection of connections) if (connection.bytesRead === 0) connection.destroy();
  });
}

/** Work that nothing else waits for: `track(promise)` it, and await `finished()` before closing. */
export function createUnfinishedWork() {
  const unfinished = new Set();
  return {
    track(work) {
      const tracked = work.finally(() => unfinished.delete(tracked));
      unfinished.add(tracked);
      return tracked;
    },
    finished: () => Promise.allSettled(unfinished),
  };
}
