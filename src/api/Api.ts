import type {TokenStore} from '../platform/TokenStore';
import {createAccountApi, type AccountApi} from './accountApi';
import {createHttpClient} from './httpClient';
import {createJobApi, type JobApi} from './jobApi';
import {createSyncApi, type SyncApi} from './syncApi';

/** Every method rejects with an `ApiError` when its request fails. */
export type Api = AccountApi & JobApi & SyncApi;

export interface ApiOptions {
  serverUrl: string;
  tokenStore: TokenStore;
  /** Called when the server refuses the refresh token. */
  onSessionExpired?: () => void;
  /** Aborts every request. */
  signal?: AbortSignal;
}

export function createApi(options: ApiOptions): Api {
  const client = createHttpClient(options);
  return {
    ...createAccountApi(client),
    ...createJobApi(client),
    ...createSyncApi(client),
  };
}
