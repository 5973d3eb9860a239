/** A browser cannot set handshake headers, so the dev server also reads the Authorization value from the URL. */
export default class BrowserWebSocket extends WebSocket {
  constructor(url, protocols, { headers }) {
    super(`${url}?authorization=${encodeURIComponent(headers.Authorization)}`, protocols);
  }
}
