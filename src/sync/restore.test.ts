import {
  buildArea,
  buildAsset,
  buildPoint,
  buildPointReading,
  buildSite,
} from '../../dev/builders';
import {createPlant} from '../../test/plant';
import {
  createApiError,
  insertForeignRecord,
  PHOTO_BYTES,
  startSyncPhone,
} from '../../test/syncPhone';

let phone;
let restoreBackup;

beforeEach(async () => {
  phone = await startSyncPhone(createPlant({role: 'admin'}));
  restoreBackup = phone.server.createBackup();
});

function listSentRecordIds() {
  return phone.api.sendMutation.mock.calls.map(([{recordId}]) => recordId);
}

it("sends the user's own lost records again", async () => {
  const {id} = await phone.saveReading();
  restoreBackup();

  await phone.syncNow();

  expect(await phone.findRecord('reading', id)).toEqual({
    ...phone.server.getRecord(id),
    syncState: 'synced',
  });
});

it("removes another user's lost records", async () => {
  const {id} = insertForeignRecord(
    phone.server,
    'reading',
    buildPointReading(phone.point),
  );
  await phone.syncNow();
  restoreBackup();

  await phone.syncNow();

  expect(await phone.findRecord('reading', id)).toBeNull();
});

it('takes a restored row although its version is lower', async () => {
  phone.server.updateRecord(phone.site.id, {name: 'Name after the backup'});
  await phone.syncNow();
  restoreBackup();

  await phone.syncNow();

  expect((await phone.findRecord('site', phone.site.id)).name).toBe(
    'Northgate Mill',
  );
});

it('sends a parent before its child', async () => {
  const asset = buildAsset(phone.site);
  const area = buildArea(phone.site);
  await phone.commit(async writer => {
    await writer.create('node', area);
    await writer.create('node', {...asset, parentId: area.id});
    await writer.update('node', area.id, {name: 'Renamed last'});
  });
  restoreBackup();
  phone.api.sendMutation.mockClear();

  await phone.syncNow();

  expect(
    listSentRecordIds().filter(id => id === area.id || id === asset.id),
  ).toEqual([area.id, asset.id]);
});

it('sends a lost record ahead of its queued edit', async () => {
  const action = await phone.saveAction();
  await phone.setOnline(false);
  await phone.commit(writer =>
    writer.update('action', action.id, {title: 'Edited offline'}),
  );
  restoreBackup();

  await phone.setOnline(true);

  expect(phone.server.getRecord(action.id).title).toBe('Edited offline');
});

it('creates a site that is missing from the backup again', async () => {
  const site = await phone.commit(writer => writer.create('site', buildSite()));
  const asset = await phone.commit(writer =>
    writer.create('node', buildAsset(site)),
  );
  restoreBackup();

  await phone.syncNow();

  expect(phone.server.user.siteIds).toContain(site.id);
  expect((await phone.findRecord('node', asset.id)).syncState).toBe('synced');
});

it("keeps own records as failed when another user's site is missing from the backup", async () => {
  const site = insertForeignRecord(phone.server, 'site', buildSite());
  await phone.syncNow();
  const asset = await phone.commit(writer =>
    writer.create('node', buildAsset(site)),
  );
  restoreBackup();

  await phone.syncNow();

  expect(await phone.listQueue()).toMatchObject([
    {recordId: asset.id, failure: {code: 'site_access_lost'}},
  ]);
});

it('uploads a file again that the server has lost', async () => {
  const {mediaKey} = await phone.savePhoto(await phone.saveAction());
  phone.server.media.clear();
  phone.api.sendMutation.mockRejectedValueOnce(
    createApiError(404, 'not_found', 'mediaKey'),
  );

  await phone.commit(writer =>
    writer.update('evidence', phone.server.listRecords('evidence')[0].id, {
      mediaKey,
    }),
  );

  expect(phone.server.media.get(mediaKey)).toEqual(PHOTO_BYTES);
  expect(await phone.listQueue()).toEqual([]);
});

it('requeues a refused reading when its point is back on the server', async () => {
  const point = buildPoint(phone.asset);
  phone.api.sendMutation.mockRejectedValueOnce(
    createApiError(404, 'not_found', 'pointId'),
  );
  await phone.saveReading({pointId: point.id});
  insertForeignRecord(phone.server, 'point', point);

  await phone.syncNow();

  expect(await phone.listQueue()).toEqual([]);
});

it('recovers from an expired sync cursor when the epoch was not rotated', async () => {
  const {epoch} = phone.server;
  const {id} = await phone.saveReading();
  restoreBackup();
  phone.server.epoch = epoch;
  phone.api.getChanges.mockRejectedValueOnce(
    createApiError(409, 'sync_cursor_expired'),
  );

  await phone.syncNow();

  expect(phone.server.listRecords('reading')).toMatchObject([{id}]);
});
