import range from 'lodash/range';
import {buildPointReading} from '../../dev/builders';
import {createJpeg, createPlantWithAction} from '../../test/actions';
import {createPhone, openPhoneSession} from '../../test/phone';
import {listEvidence} from '../database/evidence';
import {
  addEvidence,
  EvidenceLimitError,
  removeEvidence,
  replaceEvidence,
  setEvidenceCaption,
} from './evidence';

async function openAction(photoCount = 0) {
  const plant = createPlantWithAction({photoCount});
  const reading = plant.server.insertRecord(
    'reading',
    buildPointReading(plant.point),
  );
  const phone = await createPhone(plant.server);
  const session = await openPhoneSession(phone);
  return {
    ...plant,
    reading,
    session,
    listEntries: () =>
      session.database.read(connection =>
        listEvidence(connection, plant.action.id),
      ),
    goOffline: () => phone.controls.setState({isOnline: false}),
    async goOnlineAndSync() {
      phone.controls.setState({isOnline: true});
      await session.syncLoop.requestSync();
    },
  };
}

it('uploads all of five photos that are added at once offline', async () => {
  const {server, session, action, goOffline, goOnlineAndSync} =
    await openAction();
  const jpegs = range(5).map(createJpeg);
  goOffline();

  await Promise.all(jpegs.map(jpeg => addEvidence(session, action, {jpeg})));
  await goOnlineAndSync();

  expect(
    server.listRecords('evidence').map(item => server.media.get(item.mediaKey)),
  ).toEqual(jpegs);
});

it('rejects an eleventh item', async () => {
  const {session, action} = await openAction(10);

  await expect(
    addEvidence(session, action, {jpeg: createJpeg()}),
  ).rejects.toThrow(EvidenceLimitError);
});

it('stays at ten items when two are added at once to nine', async () => {
  const {session, action, listEntries} = await openAction(9);

  await Promise.allSettled(
    range(2).map(() => addEvidence(session, action, {jpeg: createJpeg()})),
  );

  expect(await listEntries()).toHaveLength(10);
});

it('accepts an item after one of ten is removed', async () => {
  const {session, action, photos, listEntries} = await openAction(10);
  await removeEvidence(session, photos[0].id);

  await addEvidence(session, action, {jpeg: createJpeg()});

  expect(await listEntries()).toHaveLength(10);
});

it('attaches the same reading once', async () => {
  const {session, action, reading, listEntries} = await openAction();
  await addEvidence(session, action, {readingId: reading.id});

  await addEvidence(session, action, {readingId: reading.id});

  expect(await listEntries()).toHaveLength(1);
});

it('keeps the caption when a photo is replaced by a reading', async () => {
  const {server, session, photos, reading} = await openAction(1);
  await setEvidenceCaption(session, photos[0].id, 'Drive end');

  await replaceEvidence(session, photos[0], {readingId: reading.id});
  await session.syncLoop.requestSync();

  expect(server.getRecord(photos[0].id)).toMatchObject({
    kind: 'reading',
    readingId: reading.id,
    mediaKey: null,
    caption: 'Drive end',
  });
});

it('uploads the photo that replaces another', async () => {
  const {server, session, photos} = await openAction(1);

  await replaceEvidence(session, photos[0], {jpeg: createJpeg(7)});
  await session.syncLoop.requestSync();

  const {mediaKey} = server.getRecord(photos[0].id);
  expect(server.media.get(mediaKey)).toEqual(createJpeg(7));
});

it('uploads nothing of a photo that is removed before it syncs', async () => {
  const {server, session, action, listEntries, goOffline, goOnlineAndSync} =
    await openAction();
  goOffline();
  await addEvidence(session, action, {jpeg: createJpeg()});

  await removeEvidence(session, (await listEntries())[0].item.id);
  await goOnlineAndSync();

  expect(server.media.size).toBe(0);
});
