import range from 'lodash/range';
import {v4 as createUuid} from 'uuid';
import {
  buildAction,
  buildEvidence,
  buildPointReading,
  buildRoute,
} from '../../dev/builders';
import {
  createApiError,
  PHOTO_BYTES,
  startSyncPhone,
} from '../../test/syncPhone';
import {trimReadingHistory} from '../database/offlineData';
import {listPointReadings} from '../database/readings';
import {removeRecord} from '../database/records';
import {createMediaFile, ensureMediaFile} from './media';
import {trimMediaCache} from './mediaCache';
import {loadOlderReadings} from './olderReadings';

const HOUR_MS = 3_600_000;

let phone;

beforeEach(async () => {
  phone = await startSyncPhone();
});

function insertReading(ageHours = 0) {
  const photoKey = createUuid();
  phone.server.media.set(photoKey, PHOTO_BYTES);
  const takenAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
  return phone.server.insertRecord(
    'reading',
    buildPointReading(phone.point, {takenAt, photoKey}),
  );
}

/** Returns a reading that is on the server, before the phone's cursor and not on the phone. */
async function insertOldReading() {
  const reading = insertReading(1_000);
  await phone.syncNow();
  await phone.session.database.write(connection =>
    removeRecord(connection, 'reading', reading.id),
  );
  return reading;
}

const insertRoute = () =>
  phone.server.insertRecord('route', buildRoute([phone.point]));
const openPhoto = ({photoKey}) =>
  ensureMediaFile(phone.session, phone.site.id, {key: photoKey, kind: 'photo'});
const listStoredFlags = readings =>
  Promise.all(readings.map(({photoKey}) => phone.hasFile(photoKey)));
const listReadings = () =>
  phone.session.database.read(connection =>
    listPointReadings(connection, phone.point.id),
  );

describe('offline data', () => {
  it('holds the files of the latest and the baseline reading of a route point', async () => {
    const [latest, previous, baseline] = [0, 1, 2].map(insertReading);
    phone.server.updateRecord(phone.point.id, {baselineReadingId: baseline.id});
    insertRoute();

    await phone.syncNow();

    expect(await listStoredFlags([latest, previous, baseline])).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('holds no files of a point that is on no route', async () => {
    insertReading();

    await phone.syncNow();

    expect(phone.api.downloadMedia).not.toHaveBeenCalled();
  });

  it('holds an old reading that becomes a baseline', async () => {
    const {id} = await insertOldReading();
    phone.server.updateRecord(phone.point.id, {baselineReadingId: id});

    await phone.syncNow();

    expect(await phone.findRecord('reading', id)).not.toBeNull();
  });

  it('holds an old reading that becomes evidence', async () => {
    const {id} = await insertOldReading();
    const action = phone.server.insertRecord(
      'action',
      buildAction(phone.asset),
    );
    phone.server.insertRecord(
      'evidence',
      buildEvidence(action, {readingId: id}),
    );

    await phone.syncNow();

    expect(await phone.findRecord('reading', id)).not.toBeNull();
  });

  it('does not request a file again that the server lacks', async () => {
    phone.server.media.delete(insertReading().photoKey);
    insertRoute();

    await phone.syncNow();
    await phone.syncNow();

    expect(phone.api.downloadMedia).toHaveBeenCalledTimes(1);
  });

  it('repeats a failed download by itself', async () => {
    const reading = insertReading();
    insertRoute();
    phone.api.downloadMedia.mockRejectedValueOnce(
      createApiError(500, 'http_500'),
    );
    await phone.syncNow();

    await phone.advanceTime(15_000);

    expect(await phone.hasFile(reading.photoKey)).toBe(true);
  });
});

describe('older readings', () => {
  it('loads every page on demand', async () => {
    const [newer, older] = [1, 2].map(insertReading);
    phone.api.listPointReadings
      .mockResolvedValueOnce({readings: [newer], hasMore: true})
      .mockResolvedValueOnce({readings: [older], hasMore: false});

    await loadOlderReadings(phone.session, phone.point.id);

    expect(phone.api.listPointReadings).toHaveBeenLastCalledWith(
      phone.point.id,
      newer.id,
    );
    expect(await listReadings()).toMatchObject([
      {id: newer.id},
      {id: older.id},
    ]);
  });

  it('trims to the last 24, the baseline and the unsynced readings', async () => {
    const readings = range(30).map(insertReading);
    const baseline = readings[28];
    phone.server.updateRecord(phone.point.id, {baselineReadingId: baseline.id});
    await phone.syncNow();
    await phone.setOnline(false);
    const unsynced = await phone.saveReading({
      takenAt: new Date(0).toISOString(),
    });

    await phone.session.database.write(connection =>
      trimReadingHistory(connection, 10),
    );

    expect((await listReadings()).map(({id}) => id)).toEqual(
      [...readings.slice(0, 24), baseline, unsynced].map(({id}) => id),
    );
  });
});

describe('the media cache', () => {
  it('evicts the least recently used file', async () => {
    const [first, second] = [1, 2].map(insertReading);
    for (const reading of [first, second, first]) {
      await openPhoto(reading);
      jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    }

    await trimMediaCache(phone.session, PHOTO_BYTES.length);

    expect(await listStoredFlags([first, second])).toEqual([true, false]);
  });

  it('never evicts an unsynced file', async () => {
    const action = await phone.saveAction();
    phone.api.sendMutation.mockRejectedValue(
      createApiError(409, 'evidence_limit'),
    );
    const uploadedPhoto = await phone.savePhoto(action);
    await phone.setOnline(false);
    const waitingPhoto = await phone.savePhoto(action);

    await trimMediaCache(phone.session, 0);

    expect(await phone.hasFile(uploadedPhoto.mediaKey)).toBe(true);
    expect(await phone.hasFile(waitingPhoto.mediaKey)).toBe(true);
  });

  it('never evicts a route file', async () => {
    const reading = insertReading();
    insertRoute();
    await phone.syncNow();

    await trimMediaCache(phone.session, 0);

    expect(await phone.hasFile(reading.photoKey)).toBe(true);
  });

  it('removes orphaned files at the next start', async () => {
    await createMediaFile(phone.session, phone.site.id, 'photo', PHOTO_BYTES);
    await phone.session.fileStore.writeFile('interrupted.tmp', PHOTO_BYTES);

    await phone.restartApp();

    expect(await phone.session.fileStore.listFiles()).toEqual([]);
  });
});
