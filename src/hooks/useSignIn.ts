import type {Api} from '../api/Api';
import type {Schemas} from '../domain/records';
import {endSession, startSession} from '../redux/session/slice';
import {useAppDispatch, useAppSelector} from '../redux/store';
import {useServices} from './useServices';
import {useSession} from './useSession';

export function useServerUrl(): string | null {
  const {defaultServerUrl} = useServices();
  return useAppSelector(state => state.session.serverUrl) ?? defaultServerUrl;
}

export type Authenticate = (api: Api) => Promise<Schemas['SignInResult']>;

export function useSignIn(): (
  serverUrl: string,
  authenticate: Authenticate,
) => Promise<void> {
  const {createApi, tokenStore} = useServices();
  const dispatch = useAppDispatch();
  return async (serverUrl, authenticate) => {
    const {user, hasPassword, accessToken, refreshToken} = await authenticate(
      createApi({serverUrl, tokenStore}),
    );
    await tokenStore.setTokens({accessToken, refreshToken});
    dispatch(startSession({serverUrl, user, needsPassword: !hasPassword}));
  };
}

export function useSignOut(): () => Promise<void> {
  const {createApi, tokenStore} = useServices();
  const session = useSession();
  const serverUrl = useServerUrl();
  const dispatch = useAppDispatch();
  return async () => {
    const tokens = await tokenStore.getTokens();
    await session.stopSync();
    dispatch(endSession());
    await tokenStore.clearTokens();
    if (tokens && serverUrl) {
      // Offline, the token cannot be revoked. It is gone from the phone and expires unused.
      createApi({serverUrl, tokenStore})
        .signOut(tokens.refreshToken)
        .catch(() => {});
    }
  };
}
