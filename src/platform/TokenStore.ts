export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Returns null if none are stored. A rejection does not mean that the user is signed out. */
  getTokens(): Promise<Tokens | null>;
  setTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
