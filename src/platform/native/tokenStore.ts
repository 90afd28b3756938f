import {Mutex} from 'async-mutex';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Tokens, TokenStore} from '../TokenStore';

const SERVICE = 'com.trunnion.app.tokens.v1';

export function createTokenStore(): TokenStore {
  // iOS stores by deleting and inserting, so a concurrent read could find nothing.
  const mutex = new Mutex();
  let cachedTokens: Tokens | null = null;
  return {
    getTokens: () =>
      mutex.runExclusive(async () => {
        if (cachedTokens === null) {
          const item = await getGenericPassword({service: SERVICE});
          cachedTokens = item ? JSON.parse(item.password) : null;
        }
        return cachedTokens;
      }),
    setTokens: tokens =>
      mutex.runExclusive(async () => {
        await setGenericPassword('tokens', JSON.stringify(tokens), {
          service: SERVICE,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        cachedTokens = tokens;
      }),
    clearTokens: () =>
      mutex.runExclusive(async () => {
        cachedTokens = null;
        await resetGenericPassword({service: SERVICE});
      }),
  };
}
