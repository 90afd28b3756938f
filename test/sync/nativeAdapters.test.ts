/** The sync code on the phone's own adapters, over mocks of their libraries. */
import {createPlant} from '../plant';
import {PHOTO_BYTES, startSyncPhone} from '../syncPhone';
import {openFileStore} from '../../src/platform/native/fileStore';
import {createNetworkMonitor} from '../../src/platform/native/networkMonitor';
import {readMediaFile} from '../../src/sync/media';

const mockDisk = {documentsPath: '/container-1/Documents', files: new Map()};

jest.mock('@dr.pogodin/react-native-fs', () => ({
  get DocumentDirectoryPath() {
    return mockDisk.documentsPath;
  },
  mkdir: async () => {},
  exists: async path => mockDisk.files.has(path),
  readFile: async path => mockDisk.files.get(path),
  writeFile: async (path, content) => mockDisk.files.set(path, content),
  unlink: async path => mockDisk.files.delete(path),
  moveFile: async (from, to) =>
    mockDisk.files.set(to, mockDisk.files.get(from)),
  readdir: async directory =>
    [...mockDisk.files.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1)),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener(listener) {
    listener({type: 'wifi', isConnected: true, isInternetReachable: false});
    return () => {};
  },
}));

function moveDocumentsDirectory(newPath) {
  mockDisk.files = new Map(
    [...mockDisk.files].map(([path, content]) => [
      path.replace(mockDisk.documentsPath, newPath),
      content,
    ]),
  );
  mockDisk.documentsPath = newPath;
}

it('syncs on Wi-Fi that reaches the server but not the internet', async () => {
  const phone = await startSyncPhone(createPlant(), {
    networkMonitor: createNetworkMonitor(),
  });

  const {id} = await phone.saveReading();

  expect((await phone.findRecord('reading', id)).syncState).toBe('synced');
});

it('opens an unsynced file after an update has moved the documents directory', async () => {
  const phone = await startSyncPhone(createPlant(), {openFileStore});
  await phone.setOnline(false);
  const {siteId, mediaKey} = await phone.savePhoto(await phone.saveAction());

  moveDocumentsDirectory('/container-2/Documents');
  await phone.restartApp();

  expect(
    await readMediaFile(phone.session, siteId, {key: mediaKey, kind: 'photo'}),
  ).toEqual(PHOTO_BYTES);
});
