const { expect } = require('@playwright/test');

const NETWORK_IDLE_MS = 200;

/** Returns a function that waits until no request has started or ended for NETWORK_IDLE_MS. */
function trackNetwork(page, { ignoresPendingRequests } = {}) {
  const pendingRequests = new Set();
  let lastActivityMs = Date.now();

  function recordActivity(request, { isPending }) {
    if (request.url().includes('/dev/')) return;
    lastActivityMs = Date.now();
    if (isPending && !ignoresPendingRequests) pendingRequests.add(request);
    else pendingRequests.delete(request);
  }

  page.on('request', (request) => recordActivity(request, { isPending: true }));
  for (const event of ['requestfinished', 'requestfailed']) {
    page.on(event, (request) => recordActivity(request, { isPending: false }));
  }
  // A socket is pending until its first message, on which the app refetches every query.
  page.on('websocket', (socket) => {
    recordActivity(socket, { isPending: true });
    for (const event of ['framereceived', 'close']) {
      socket.once(event, () => recordActivity(socket, { isPending: false }));
    }
  });

  const isIdle = () => pendingRequests.size === 0 && Date.now() - lastActivityMs > NETWORK_IDLE_MS;
  return () => expect.poll(isIdle, { intervals: [50] }).toBe(true);
}

module.exports = { trackNetwork };
