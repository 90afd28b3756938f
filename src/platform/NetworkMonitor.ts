export interface NetworkMonitor {
  /**
   * Calls `listener` with the current state and each change, and returns an unsubscribe function.
   * A network without internet access counts as connected: the server may be on the plant's LAN.
   */
  watchConnection(listener: (isConnected: boolean) => void): () => void;
}
