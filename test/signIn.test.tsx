import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {FAKE_CODE, FAKE_PASSWORD, getAccountRows} from './fakeApi/accountApi';
import {createPhone} from './phone';
import {createPlant} from './plant';
import {pressControl, renderApp, renderPhone, typeText} from './renderApp';

const SIGN_IN_LINK = `trunnion://sign-in?code=${FAKE_CODE}`;
const HOME_TILE = 'In alarm, 0';

async function renderSignIn(server) {
  await renderApp(server, {isSignedIn: false});
  await screen.findByRole('button', {name: 'Sign in'});
}

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

function openLink(url) {
  const {calls} = jest.mocked(Linking.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener({url})));
}

it('offers a retry that signs in once the server is reachable', async () => {
  const {server} = createPlant();
  server.isOffline = true;
  await renderSignIn(server);
  await typeText('E-mail', server.user.email);
  await typeText('Password', FAKE_PASSWORD);
  await pressControl('Sign in');
  await screen.findByText('Sign-in failed');

  server.isOffline = false;
  await pressControl('Retry');

  expect(await screen.findByLabelText(HOME_TILE)).toBeOnTheScreen();
});

it('signs in with a link that reaches the running app', async () => {
  const {server} = createPlant();
  await renderSignIn(server);

  await openLink(SIGN_IN_LINK);

  expect(await screen.findByLabelText(HOME_TILE)).toBeOnTheScreen();
});

it('asks a new phone for the server address before it uses a link', async () => {
  const {server} = createPlant();
  getAccountRows(server).password = null;
  const phone = await createPhone(server, {isSignedIn: false});
  phone.services.defaultServerUrl = null;
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(SIGN_IN_LINK);
  renderPhone(phone);

  await typeText('Server address', 'cm.example.com');
  await pressControl('Save');

  expect(await screen.findByText(/^Welcome, /)).toBeOnTheScreen();
});

it('keeps the session when a link reaches a signed-in phone', async () => {
  const {server} = createPlant();
  await renderApp(server);
  await screen.findByLabelText(HOME_TILE);

  await openLink(SIGN_IN_LINK);

  expect(await screen.findByText(/^You are signed in as/)).toBeOnTheScreen();
});
