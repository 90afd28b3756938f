import {buildAsset, buildSite} from '../../dev/builders';
import {createApiError, startSyncPhone} from '../../test/syncPhone';
import {discardFailedItem} from '../operations/queueItems';
import {applyServerRecords} from './serverRecords';

let phone;

beforeEach(async () => {
  phone = await startSyncPhone();
});

it('applies a tombstone', async () => {
  const deletedAt = new Date().toISOString();
  phone.server.updateRecord(phone.point.id, {deletedAt});

  await phone.syncNow();

  expect(await phone.findRecord('point', phone.point.id)).toMatchObject({
    deletedAt,
  });
});

it('ignores a row with a lower version', async () => {
  const staleAsset = {...phone.asset, name: 'Old name', version: 1};

  await phone.session.database.write(connection =>
    applyServerRecords(connection, {node: [staleAsset]}),
  );

  expect((await phone.findRecord('node', staleAsset.id)).name).toBe(
    'Cooling pump',
  );
});

describe('when the pull of one site fails', () => {
  const error = createApiError(500, 'http_500');
  let otherAsset;

  beforeEach(async () => {
    const otherSite = phone.server.insertRecord('site', buildSite());
    otherAsset = phone.server.insertRecord('node', buildAsset(otherSite));
    phone.api.getChanges.mockRejectedValue(error);
    await phone.syncNow();
  });

  it('pulls the other sites', async () => {
    expect(await phone.findRecord('node', otherAsset.id)).not.toBeNull();
  });

  it('reports the error', () => {
    expect(phone.session.syncLoop.getStatus().error).toBe(error);
  });
});

describe('when the user loses access to a site', () => {
  let syncedPhoto;
  let unsyncedPhoto;

  beforeEach(async () => {
    const action = await phone.saveAction();
    syncedPhoto = await phone.savePhoto(action);
    await phone.setOnline(false);
    unsyncedPhoto = await phone.savePhoto(action);
    await phone.commit(writer =>
      writer.update('point', phone.point.id, {fmax: 1000}),
    );
    phone.server.user.siteIds = [];
    phone.server.refusal = createApiError(404, 'not_found', 'siteId');
    await phone.setOnline(true);
  });

  it('removes its synced records and files', async () => {
    expect(await phone.findRecord('site', phone.site.id)).toBeNull();
    expect(await phone.findRecord('evidence', syncedPhoto.id)).toBeNull();
    expect(await phone.hasFile(syncedPhoto.mediaKey)).toBe(false);
  });

  it('keeps unsynced work as failed, with its file', async () => {
    const failedItem = {state: 'failed', failure: {code: 'site_access_lost'}};

    expect(await phone.listQueue()).toMatchObject([failedItem, failedItem]);
    expect(await phone.hasFile(unsyncedPhoto.mediaKey)).toBe(true);
  });

  it('keeps no server copy of a record whose edit is discarded', async () => {
    await discardFailedItem(phone.session, (await phone.listQueue())[1]);

    expect(await phone.findRecord('point', phone.point.id)).toBeNull();
  });

  it('uploads the unsynced work when access returns', async () => {
    phone.server.user.siteIds = [phone.site.id];
    phone.server.refusal = null;

    await phone.syncNow();

    expect(await phone.listQueue()).toEqual([]);
  });
});
