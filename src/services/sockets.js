export const sockets = {
  /** Opens a WebSocket at an http or https address. */
  openSocket: (url) => new WebSocket(url.replace(/^http/, 'ws')),
};
