import {getGenericPassword} from 'react-native-keychain';
import {createTokenStore} from './tokenStore';

jest.mock('react-native-keychain', () => {
  let item = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(async () => item),
    setGenericPassword: async (username, password) =>
      void (item = {username, password}),
    resetGenericPassword: async () => void (item = false),
  };
});

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

it('returns the stored tokens after a restart', async () => {
  await createTokenStore().setTokens(TOKENS);

  expect(await createTokenStore().getTokens()).toEqual(TOKENS);
});

it('returns null after the tokens are cleared', async () => {
  const store = createTokenStore();
  await store.setTokens(TOKENS);

  await store.clearTokens();

  expect(await store.getTokens()).toBeNull();
});

it('does not report a locked keychain as missing tokens', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(createTokenStore().getTokens()).rejects.toThrow('locked');
});
