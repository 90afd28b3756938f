/** A phone with an open session and fake timers, for tests of the sync code without the UI. */
import {buildAction, buildEvidence, buildPointReading} from '../dev/builders';
import {ApiError} from '../src/api/ApiError';
import {findRecord} from '../src/database/records';
import {listQueueItems} from '../src/database/syncQueue';
import {createMediaFile, getMediaFileName} from '../src/sync/media';
import {createFakeApi} from './fakeApi';
import {createPhone, openPhoneSession} from './phone';
import {createPlant} from './plant';

export const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 1, 2, 3]);

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  }),
);

export function createApiError(status, code, field = null) {
  return new ApiError(status, {code, message: `${code} message`, field});
}

/** Returns the phone and the plant's records. Every method of its `api` is a spy. */
export async function startSyncPhone(plant = createPlant(), services = {}) {
  const device = await createPhone(plant.server);
  const api = createFakeApi(plant.server);
  Object.keys(api).forEach(name => jest.spyOn(api, name));
  Object.assign(device.services, {createApi: () => api}, services);

  const phone = {
    ...plant,
    ...device,
    api,
    session: await openPhoneSession(device),

    waitUntilIdle: () => phone.session.syncLoop.waitUntilIdle(),
    listQueue: () => phone.session.database.read(listQueueItems),
    findRecord: (entity, id) =>
      phone.session.database.read(connection =>
        findRecord(connection, entity, id),
      ),
    hasFile: (key, kind = 'photo') =>
      phone.session.fileStore.hasFile(getMediaFileName({key, kind})),

    async commit(work) {
      const result = await phone.session.commit(work);
      await phone.waitUntilIdle();
      return result;
    },
    saveReading: (overrides = {}) =>
      phone.commit(writer =>
        writer.create('reading', buildPointReading(plant.point, overrides)),
      ),
    async savePhoto(action) {
      const mediaKey = await createMediaFile(
        phone.session,
        plant.site.id,
        'photo',
        PHOTO_BYTES,
      );
      return phone.commit(writer =>
        writer.create('evidence', buildEvidence(action, {mediaKey})),
      );
    },
    saveAction: () =>
      phone.commit(writer => writer.create('action', buildAction(plant.asset))),
    async syncNow() {
      await phone.session.syncLoop.requestSync();
      await phone.waitUntilIdle();
    },
    async setOnline(isOnline) {
      device.controls.setState({isOnline});
      await phone.waitUntilIdle();
    },
    async advanceTime(durationMs) {
      jest.advanceTimersByTime(durationMs);
      await phone.waitUntilIdle();
    },
    async restartApp() {
      await phone.session.close();
      phone.session = await openPhoneSession(device);
    },
  };
  return phone;
}

/** Inserts a record that another user wrote. */
export function insertForeignRecord(server, entity, body) {
  const record = server.insertRecord(entity, body);
  return Object.assign(record, {
    ['userId' in record ? 'userId' : 'createdBy']: 'another-user',
  });
}
