import initSqlJs from 'sql.js';
import {createDevControls} from '../dev/standIns/controls';
import {createDeviceServices} from '../dev/standIns/device';
import {
  createMemoryStore,
  createStorageServices,
} from '../dev/standIns/storage';
import {openSession} from '../src/sync/session';
import {createFakeApi} from './fakeApi';
import {FAKE_TOKENS} from './fakeApi/accountApi';

const SERVER_URL = 'https://cm.example.com';

const openSessions = [];

afterEach(() =>
  Promise.all(openSessions.splice(0).map(session => session.stopSync())),
);

/** Returns the services of a phone that talks to `server`. Its storage outlives an app restart. */
export async function createPhone(
  server,
  {isSignedIn = true, settings = {}} = {},
) {
  const controls = createDevControls({chunkIntervalMs: 0});
  const store = createMemoryStore();
  const services = {
    ...createStorageServices(await initSqlJs(), store),
    ...createDeviceServices(controls),
    createApi: () => createFakeApi(server),
    photoPicker: {pickPhotos: jest.fn()},
    documentPicker: {pickSpreadsheet: jest.fn()},
    shareSheet: {shareFile: jest.fn()},
    DateTimePicker: jest.fn(() => null),
    defaultServerUrl: SERVER_URL,
  };
  if (isSignedIn) {
    await services.tokenStore.setTokens(FAKE_TOKENS);
    const session = JSON.stringify({serverUrl: SERVER_URL, user: server.user});
    await store.set(
      'persist:trunnion',
      JSON.stringify({session, settings: JSON.stringify(settings)}),
    );
  }
  return {server, services, controls, store};
}

/** Opens a session without the UI and waits for its first sync. */
export async function openPhoneSession({server, services}) {
  const session = await openSession(services, {
    serverUrl: SERVER_URL,
    userId: server.user.id,
    onUser: () => {},
    onSessionExpired: () => {},
  });
  openSessions.push(session);
  await session.syncLoop.requestSync();
  await session.syncLoop.waitUntilIdle();
  return session;
}
