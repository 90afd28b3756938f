import axios, {AxiosError} from 'axios';
import {createHttpClient} from './httpClient';

const UNAUTHORIZED = {
  status: 401,
  data: {code: 'unauthorized', message: 'refused'},
};
const REFRESHED = {status: 200, data: {accessToken: 'fresh'}};
const NO_RESPONSE = null;

/** `respond` returns the response to a request, or `NO_RESPONSE`. */
function createClient(respond) {
  let tokens = {accessToken: 'expired', refreshToken: 'refresh'};
  const requests = [];
  axios.defaults.adapter = async config => {
    requests.push(config);
    const response = respond(config);
    if (response?.status === 200) {
      return response;
    }
    throw new AxiosError('request failed', undefined, config, {}, response);
  };
  const onSessionExpired = jest.fn();
  const client = createHttpClient({
    serverUrl: 'https://cm.example.com',
    tokenStore: {
      getTokens: async () => tokens,
      setTokens: async value => (tokens = value),
    },
    onSessionExpired,
  });
  return {
    send: () => client.send({url: '/account'}),
    requests,
    onSessionExpired,
  };
}

function respondToRefreshWith(refreshResponse) {
  return ({url, headers}) => {
    if (url === '/auth/refresh') {
      return refreshResponse;
    }
    return headers.Authorization === 'Bearer fresh'
      ? {status: 200, data: 'account'}
      : UNAUTHORIZED;
  };
}

it('shares one refresh between concurrent requests', async () => {
  const {send, requests} = createClient(respondToRefreshWith(REFRESHED));

  expect(await Promise.all([send(), send()])).toEqual(['account', 'account']);
  expect(requests.filter(({url}) => url === '/auth/refresh')).toHaveLength(1);
});

it('signs out when the server refuses the refresh', async () => {
  const {send, onSessionExpired} = createClient(
    respondToRefreshWith(UNAUTHORIZED),
  );

  await expect(send()).rejects.toMatchObject({status: 401});
  expect(onSessionExpired).toHaveBeenCalled();
});

it.each([
  ['the request fails for lack of network', () => NO_RESPONSE],
  ['the refresh fails for lack of network', respondToRefreshWith(NO_RESPONSE)],
  [
    'a gateway fails the refresh',
    respondToRefreshWith({status: 503, data: ''}),
  ],
  ['a proxy answers 401', () => ({status: 401, data: '<html></html>'})],
])('does not sign out when %s', async (_, respond) => {
  const {send, onSessionExpired} = createClient(respond);

  await expect(send()).rejects.toMatchObject({isRefusal: false});
  expect(onSessionExpired).not.toHaveBeenCalled();
});

it.each([502, 503, 504])(
  'reports status %i of a gateway as unreachable',
  async status => {
    const {send} = createClient(() => ({status, data: '<html></html>'}));

    await expect(send()).rejects.toMatchObject({code: 'unreachable'});
  },
);

it('sets a timeout of 20 s', async () => {
  const {send, requests} = createClient(() => ({status: 200}));

  await send();

  expect(requests[0].timeout).toBe(20_000);
});
