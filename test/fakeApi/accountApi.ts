import type {AccountApi} from '../../src/api/accountApi';
import {ApiError} from '../../src/api/ApiError';
import type {FakeServer} from './FakeServer';

export const FAKE_PASSWORD = 'correct password';
export const FAKE_TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

export function createFakeAccountApi(server: FakeServer): AccountApi {
  return {
    signIn: ({password}) =>
      server.respondToWrite(() => {
        if (password !== FAKE_PASSWORD) {
          throw new ApiError(401, {
            code: 'unauthorized',
            message: 'email or password is incorrect',
            field: null,
          });
        }
        return {...FAKE_TOKENS, user: structuredClone(server.user)};
      }),
    signOut: () => server.respondToWrite(() => {}),
  };
}
