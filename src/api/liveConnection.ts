/** The client of the server's `/live` WebSocket. */
import type {TokenStore} from '../platform/TokenStore';

// The server sends a heartbeat every 20 s. Android itself never detects a dead socket.
export const HEARTBEAT_TIMEOUT_MS = 50_000;

/** The latest version of each site, by site id. */
export type SiteVersions = Record<string, number>;

export interface LiveListener {
  onVersions: (versions: SiteVersions) => void;
  /** Called once if the connection fails or ends, unless the caller closed it. */
  onClose: () => void;
}

/** Returns a function that closes the connection. */
export function openLiveConnection(
  serverUrl: string,
  tokenStore: TokenStore,
  {onVersions, onClose}: LiveListener,
): () => void {
  let socket: WebSocket | undefined;
  let heartbeatTimer = setTimeout(handleFailure, HEARTBEAT_TIMEOUT_MS);
  let isClosed = false;

  function closeConnection() {
    isClosed = true;
    clearTimeout(heartbeatTimer);
    socket?.close();
  }

  function handleFailure() {
    if (!isClosed) {
      closeConnection();
      onClose();
    }
  }

  function handleMessage({data}: {data: string}) {
    if (!isClosed) {
      clearTimeout(heartbeatTimer);
      heartbeatTimer = setTimeout(handleFailure, HEARTBEAT_TIMEOUT_MS);
      onVersions(JSON.parse(data).versions);
    }
  }

  async function connectSocket() {
    const accessToken = (await tokenStore.getTokens())?.accessToken;
    if (isClosed) {
      return;
    }
    socket = new WebSocket(`${serverUrl.replace(/^http/i, 'ws')}/live`);
    // A browser cannot set a header, and a token in the URL would end up in proxy logs.
    socket.onopen = () => socket?.send(JSON.stringify({accessToken}));
    socket.onmessage = handleMessage;
    socket.onerror = handleFailure;
    socket.onclose = handleFailure;
  }

  connectSocket().catch(handleFailure);
  return closeConnection;
}
