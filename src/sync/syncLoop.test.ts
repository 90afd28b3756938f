import {buildAsset} from '../../dev/builders';
import {createFakeApi} from '../../test/fakeApi';
import {startSyncPhone} from '../../test/syncPhone';
import {siteCursors} from '../database/schema';

let phone;

beforeEach(async () => {
  phone = await startSyncPhone();
  phone.api.getAccount.mockClear();
});

async function queueReadingsOffline(count) {
  await phone.setOnline(false);
  for (let index = 0; index < count; index++) {
    await phone.saveReading();
  }
}

/** Calls `onWrite` between the server's commit and its reply. */
function observeWrites(onWrite) {
  phone.api.sendMutation.mockImplementation(async mutation => {
    const record = await createFakeApi(phone.server).sendMutation(mutation);
    await onWrite();
    return record;
  });
}

it('pulls when the server announces a new version', async () => {
  const {id} = phone.server.insertRecord('node', buildAsset(phone.site));

  phone.server.announceVersions();
  await phone.waitUntilIdle();

  expect(await phone.findRecord('node', id)).not.toBeNull();
});

it('does not pull on a heartbeat without a new version', async () => {
  phone.server.announceVersions();
  await phone.waitUntilIdle();

  expect(phone.api.getAccount).not.toHaveBeenCalled();
});

it('pulls only once after its own write, whenever that is announced', async () => {
  observeWrites(() => phone.server.announceVersions());

  await phone.saveReading();
  phone.server.announceVersions();
  await phone.waitUntilIdle();

  expect(phone.api.getAccount).toHaveBeenCalledTimes(1);
});

it('pulls only on reconnecting and at the end of an upload of its own writes', async () => {
  await queueReadingsOffline(5);
  observeWrites(() => phone.server.announceVersions());

  await phone.setOnline(true);

  expect(phone.api.getAccount).toHaveBeenCalledTimes(2);
});

it('pulls a change by another user in the middle of an upload', async () => {
  await queueReadingsOffline(4);
  const asset = buildAsset(phone.site);
  const hasAssetByWrite = [];
  observeWrites(async () => {
    hasAssetByWrite.push((await phone.findRecord('node', asset.id)) !== null);
    if (hasAssetByWrite.length === 2) {
      phone.server.insertRecord('node', asset);
      phone.server.announceVersions();
    }
  });

  await phone.setOnline(true);

  expect(hasAssetByWrite).toEqual([false, false, true, true]);
});

it('resolves requestSync before the history has downloaded', async () => {
  await phone.session.database.write(connection =>
    connection.update(siteCursors).set({isHistoryLoaded: false}),
  );
  let sendHistory;
  const history = new Promise(resolve => (sendHistory = resolve));
  phone.api.getHistory.mockReturnValueOnce(history);

  await phone.session.syncLoop.requestSync();

  expect(phone.session.syncLoop.getStatus().isSyncing).toBe(false);
  sendHistory({records: {}, nextCursor: null});
});

it('pulls and reconnects after the live connection closes', async () => {
  const [listener] = phone.server.liveListeners;
  phone.server.liveListeners.clear();

  listener.onClose();
  await phone.advanceTime(1_000);

  expect(phone.api.getAccount).toHaveBeenCalledTimes(1);
  expect(phone.server.liveListeners.size).toBe(1);
});

it('closes the live connection while offline', async () => {
  await phone.setOnline(false);

  expect(phone.server.liveListeners.size).toBe(0);
});

it('polls every minute without live updates', async () => {
  const {id} = phone.server.insertRecord('node', buildAsset(phone.site));

  await phone.advanceTime(60_000);

  expect(await phone.findRecord('node', id)).not.toBeNull();
});
