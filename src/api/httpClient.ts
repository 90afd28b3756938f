import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import type {Schemas} from '../domain/records';
import type {Tokens} from '../platform/TokenStore';
import type {ApiOptions} from './Api';
import {ApiError, createUnreachableError, UNREACHABLE_CODE} from './ApiError';
import {openLiveConnection, type LiveListener} from './liveConnection';

const REQUEST_TIMEOUT_MS = 20_000;

/** A proxy answers with these while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export interface HttpClient {
  sendAnonymous<T>(config: AxiosRequestConfig): Promise<T>;
  /** Sends with the access token. A 401 refreshes it once and repeats the request. */
  send<T>(config: AxiosRequestConfig): Promise<T>;
  openLiveConnection(listener: LiveListener): () => void;
}

function convertError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['ErrorBody']> | null>(error)) {
    return error;
  }
  if (!error.response) {
    return createUnreachableError(error.message);
  }
  const {status, data} = error.response;
  const defaultCode = GATEWAY_STATUSES.includes(status)
    ? UNREACHABLE_CODE
    : `http_${status}`;
  return new ApiError(status, {
    code: data?.code ?? defaultCode,
    message: data?.message ?? error.message,
    field: data?.field ?? null,
  });
}

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

export function createHttpClient({
  serverUrl,
  tokenStore,
  onSessionExpired,
  signal,
}: ApiOptions): HttpClient {
  // A default Content-Type would make axios serialise FormData as JSON.
  const instance = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: {'Cache-Control': 'no-store'},
    signal,
  });
  let pendingRefresh: Promise<Tokens> | null = null;

  async function sendAnonymous<T>(config: AxiosRequestConfig): Promise<T> {
    try {
      return (await instance.request<T>(config)).data;
    } catch (error) {
      throw convertError(error);
    }
  }

  function sendWithToken<T>(config: AxiosRequestConfig, tokens: Tokens) {
    const Authorization = `Bearer ${tokens.accessToken}`;
    return sendAnonymous<T>({
      ...config,
      headers: {...config.headers, Authorization},
    });
  }

  async function refreshTokens({refreshToken}: Tokens): Promise<Tokens> {
    try {
      const {accessToken} = await sendAnonymous<Schemas['RefreshResult']>({
        method: 'POST',
        url: '/auth/refresh',
        data: {refreshToken},
      });
      await tokenStore.setTokens({accessToken, refreshToken});
      return {accessToken, refreshToken};
    } catch (error) {
      // The code tells the server's refusal from a 401 of a proxy or a captive portal.
      if (isUnauthorized(error) && error.code === 'unauthorized') {
        onSessionExpired?.();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function send<T>(config: AxiosRequestConfig): Promise<T> {
    const tokens = await tokenStore.getTokens();
    if (tokens === null) {
      onSessionExpired?.();
      const message = 'no tokens are stored';
      throw new ApiError(401, {code: 'unauthorized', message, field: null});
    }
    try {
      return await sendWithToken<T>(config, tokens);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      pendingRefresh ??= refreshTokens(tokens);
      return sendWithToken<T>(config, await pendingRefresh);
    }
  }

  return {
    send,
    sendAnonymous,
    openLiveConnection: listener =>
      openLiveConnection(serverUrl, tokenStore, listener),
  };
}
