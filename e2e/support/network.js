const { expect } = require('@playwright/test');

const NETWORK_IDLE_MS = 200;

/** Returns a function that waits until no request has started or ended for NETWORK_IDLE_MS. */
function trackNetwork(page, { ignoresPendingRequests } = {}) {
  const pendingRequests = new Set();
  let lastActivityMs = Date.now();
  for (const event of ['request', 'requestfinished', 'requestfailed']) {
    page.on(event, (request) => {
      if (request.url().includes('/dev/')) return;
      lastActivityMs = Date.now();
      if (event === 'request' && !ignoresPendingRequests) pendingRequests.add(request);
      else pendingRequests.delete(request);
    });
  }
  const isIdle = () => pendingRequests.size === 0 && Date.now() - lastActivityMs > NETWORK_IDLE_MS;
  return () => expect.poll(isIdle, { intervals: [50] }).toBe(true);
}

module.exports = { trackNetwork };
