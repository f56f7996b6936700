// Chromium logs every refused or dropped call as an error, however well the app handles it.
const HANDLED_BY_THE_APP = [
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /^Failed to load resource: net::ERR_/,
  /^WebSocket connection to .* failed/,
];

const isPartOfTheBuild = (url) => /\/app\/(_expo|assets)\//.test(url);

/** Calls `report(line)` for each console error, uncaught error and call to any host but `host`. */
export function watchForProblems(context, host, report) {
  function checkHost(address) {
    const url = new URL(address);
    if (url.host && url.host !== host) report(`Request to another host: ${address}`);
  }
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (problem) => report(`Uncaught: ${problem.error().stack}`));
  context.on('response', (response) => {
    if (response.status() === 404 && isPartOfTheBuild(response.url())) {
      report(`Missing from the build: ${response.url()}`);
    }
  });
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    if (HANDLED_BY_THE_APP.some((pattern) => pattern.test(message.text()))) return;
    report(`Console error: ${message.text()} (${message.location().url})`);
  });
}
