import {buildAsset} from '../../dev/builders';
import {createFakeApi} from '../../test/fakeApi';
import {openPhoneSession} from '../../test/phone';
import {
  createApiError,
  PHOTO_BYTES,
  startSyncPhone,
} from '../../test/syncPhone';
import {createUnreachableError} from '../api/ApiError';
import {discardFailedItem, retryQueueItem} from '../operations/queueItems';
import {createMediaFile, getMediaFileName} from './media';

const SERVER_ERROR = createApiError(500, 'http_500');
const RETRY_DELAYS_MS = [5_000, 30_000, 300_000];

let phone;

beforeEach(async () => {
  phone = await startSyncPhone();
});

async function exhaustRetries() {
  for (const delayMs of RETRY_DELAYS_MS) {
    await phone.advanceTime(delayMs);
  }
}

it('uploads offline writes in order on reconnecting', async () => {
  await phone.setOnline(false);
  const readings = [await phone.saveReading(), await phone.saveReading()];

  await phone.setOnline(true);

  expect(phone.server.listRecords('reading').map(({id}) => id)).toEqual(
    readings.map(({id}) => id),
  );
});

describe('backoff', () => {
  beforeEach(() => {
    phone.server.refusal = SERVER_ERROR;
  });

  it('retries after 5 s, 30 s and 5 min', async () => {
    await phone.saveReading();
    const attemptCounts = [];

    for (const delayMs of RETRY_DELAYS_MS) {
      await phone.advanceTime(delayMs - 1);
      attemptCounts.push(phone.api.sendMutation.mock.calls.length);
      await phone.advanceTime(1);
      attemptCounts.push(phone.api.sendMutation.mock.calls.length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  it('fails the record after the last retry', async () => {
    const {id} = await phone.saveReading();

    await exhaustRetries();

    expect((await phone.findRecord('reading', id)).syncState).toBe('failed');
  });

  it('sends a failed item on a manual retry', async () => {
    const {id} = await phone.saveReading();
    await exhaustRetries();
    phone.server.refusal = null;

    await retryQueueItem(phone.session, (await phone.listQueue())[0]);
    await phone.waitUntilIdle();

    expect((await phone.findRecord('reading', id)).syncState).toBe('synced');
  });

  it('keeps the retry time across a restart', async () => {
    await phone.saveReading();
    await phone.advanceTime(3_000);

    await phone.restartApp();

    expect(phone.api.sendMutation).toHaveBeenCalledTimes(1);
    await phone.advanceTime(2_000);
    expect(phone.api.sendMutation).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['passed while timers were stopped', 6_000],
    ['lies far ahead because the clock was set back', -86_400_000],
  ])('sends an item whose retry time %s', async (_, clockChangeMs) => {
    await phone.saveReading();
    jest.setSystemTime(Date.now() + clockChangeMs);

    await phone.syncNow();

    expect(phone.api.sendMutation).toHaveBeenCalledTimes(2);
  });

  it('uses up no tries while offline', async () => {
    await phone.setOnline(false);
    await phone.saveReading();

    await exhaustRetries();

    expect(await phone.listQueue()).toMatchObject([
      {state: 'local', failureCount: 0},
    ]);
  });
});

it('requeues an item that failed on an unreachable server when the server answers', async () => {
  phone.server.isOffline = true;
  await phone.saveReading();
  await exhaustRetries();
  expect(await phone.listQueue()).toMatchObject([{state: 'failed'}]);
  phone.server.isOffline = false;

  await phone.advanceTime(15_000);

  expect(await phone.listQueue()).toEqual([]);
});

it('makes no duplicate when the reply is lost', async () => {
  phone.api.sendMutation.mockImplementationOnce(async mutation => {
    await createFakeApi(phone.server).sendMutation(mutation);
    throw createUnreachableError('timeout of 20000ms exceeded');
  });
  await phone.saveReading();

  await phone.advanceTime(5_000);

  const [[first], [second]] = phone.api.sendMutation.mock.calls;
  expect(second).toMatchObject({
    mutationId: first.mutationId,
    body: first.body,
  });
  expect(phone.server.listRecords('reading')).toHaveLength(1);
});

it('does not leave an item uploading after the app is killed mid-upload', async () => {
  let restartedSession;
  phone.api.sendMutation.mockImplementationOnce(async () => {
    // The new process opens the stored database, in which the item is uploading.
    phone.controls.setState({isOnline: false});
    restartedSession = await openPhoneSession(phone);
    throw new Error('the app was killed');
  });

  const {id} = await phone.saveReading();

  phone.session = restartedSession;
  expect((await phone.findRecord('reading', id)).syncState).toBe('local');
});

describe('a refused item', () => {
  const refuseNextWrite = (code = 'forbidden') =>
    phone.api.sendMutation.mockRejectedValueOnce(createApiError(409, code));

  it('fails at once with the reason and is not resent', async () => {
    refuseNextWrite();
    await phone.saveReading();

    await exhaustRetries();
    await phone.restartApp();

    expect(phone.api.sendMutation).toHaveBeenCalledTimes(1);
    expect(await phone.listQueue()).toMatchObject([
      {state: 'failed', failure: {code: 'forbidden'}},
    ]);
  });

  it('holds back only the items that depend on it', async () => {
    refuseNextWrite();
    const action = await phone.saveAction();
    const photo = await phone.savePhoto(action);

    await phone.saveReading();

    expect((await phone.listQueue()).map(item => item.recordId)).toEqual([
      action.id,
      photo.id,
    ]);
  });

  it('is discarded together with its dependants', async () => {
    refuseNextWrite();
    const action = await phone.saveAction();
    const photo = await phone.savePhoto(action);

    await discardFailedItem(phone.session, (await phone.listQueue())[0]);

    expect(await phone.findRecord('action', action.id)).toBeNull();
    expect(await phone.findRecord('evidence', photo.id)).toBeNull();
  });

  it('reverts to the latest server row when its edit is discarded', async () => {
    const {id} = phone.asset;
    refuseNextWrite();
    await phone.commit(writer =>
      writer.update('node', id, {name: 'Local name'}),
    );
    phone.server.updateRecord(id, {name: 'Server name'});
    await phone.syncNow();

    await discardFailedItem(phone.session, (await phone.listQueue())[0]);

    expect(await phone.findRecord('node', id)).toMatchObject({
      name: 'Server name',
      syncState: 'synced',
    });
  });

  it('keeps the photo of an eleventh evidence item across a restart', async () => {
    const action = await phone.saveAction();
    refuseNextWrite('evidence_limit');
    const {id, mediaKey} = await phone.savePhoto(action);

    await phone.restartApp();

    expect((await phone.findRecord('evidence', id)).syncState).toBe('failed');
    const name = getMediaFileName({key: mediaKey, kind: 'photo'});
    expect(await phone.session.fileStore.readFile(name)).toEqual(PHOTO_BYTES);
  });
});

it('fails an item at once if its file is missing', async () => {
  const action = await phone.saveAction();
  await phone.setOnline(false);
  const {mediaKey} = await phone.savePhoto(action);
  await phone.session.fileStore.deleteFile(
    getMediaFileName({key: mediaKey, kind: 'photo'}),
  );

  await phone.setOnline(true);

  expect(await phone.listQueue()).toMatchObject([
    {state: 'failed', failure: {code: 'file_missing'}},
  ]);
});

it('commits neither the record nor its queue item when the transaction fails', async () => {
  const asset = buildAsset(phone.site);

  const commit = phone.commit(async writer => {
    await writer.create('node', asset);
    throw new Error('database or disk is full');
  });

  await expect(commit).rejects.toThrow('disk is full');
  expect(await phone.findRecord('node', asset.id)).toBeNull();
  expect(await phone.listQueue()).toEqual([]);
});

describe('with two vibration readings queued', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    for (let index = 0; index < 2; index++) {
      const waveformKey = await createMediaFile(
        phone.session,
        phone.site.id,
        'waveform',
        Uint8Array.of(index),
      );
      await phone.saveReading({waveformKey});
    }
  });

  it('uploads the second file alongside the first record', async () => {
    phone.api.sendMutation.mockRejectedValueOnce(SERVER_ERROR);

    await phone.setOnline(true);

    expect(phone.server.media.size).toBe(2);
  });

  it('sends both readings when that early upload fails', async () => {
    const {uploadMedia} = createFakeApi(phone.server);
    phone.api.uploadMedia
      .mockImplementationOnce(uploadMedia)
      .mockRejectedValueOnce(SERVER_ERROR);

    await phone.setOnline(true);

    expect(await phone.listQueue()).toEqual([]);
    expect(phone.server.media.size).toBe(2);
  });
});
