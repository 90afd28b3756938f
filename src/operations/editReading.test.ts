import {buildPointReading} from '../../dev/builders';
import {createPhone, openPhoneSession} from '../../test/phone';
import {createPlant} from '../../test/plant';
import {listPointReadings} from '../database/readings';
import {getSiteTree} from '../database/tree';
import {deleteReading, setReadingExclusion} from './editReading';

async function openPlant() {
  const plant = createPlant();
  const phone = await createPhone(plant.server);
  return {...plant, ...phone, session: await openPhoneSession(phone)};
}

function saveReading({session, point}, overrides = {}) {
  return session.commit(writer =>
    writer.create('reading', buildPointReading(point, overrides)),
  );
}

it('never uploads a reading that was deleted offline', async () => {
  const plant = await openPlant();
  plant.controls.setState({isOnline: false});
  const reading = await saveReading(plant);

  await deleteReading(plant.session, reading.id, false);
  plant.controls.setState({isOnline: true});
  await plant.session.syncLoop.requestSync();

  expect(plant.server.listRecords('reading')).toEqual([]);
});

it('keeps a synced reading that a technician tries to delete', async () => {
  const plant = await openPlant();
  const reading = await saveReading(plant);
  await plant.session.syncLoop.requestSync();

  await expect(deleteReading(plant.session, reading.id, false)).rejects.toThrow(
    'only an admin',
  );

  expect(
    await plant.session.database.read(connection =>
      listPointReadings(connection, plant.point.id),
    ),
  ).toHaveLength(1);
});

it('deletes a synced reading on the server for an admin', async () => {
  const plant = await openPlant();
  const reading = await saveReading(plant);
  await plant.session.syncLoop.requestSync();

  await deleteReading(plant.session, reading.id, true);
  await plant.session.syncLoop.requestSync();

  expect(plant.server.getRecord(reading.id).deletedAt).not.toBeNull();
});

it('restores the alarm when the later reading of a stopped machine is excluded', async () => {
  const plant = await openPlant();
  await saveReading(plant, {overall: 8, takenAt: '2026-01-01T08:00:00.000Z'});
  const stopped = await saveReading(plant, {overall: 0.1});

  await setReadingExclusion(plant.session, stopped.id, 'machine_stopped');

  const tree = await plant.session.database.read(connection =>
    getSiteTree(connection, plant.site.id),
  );
  expect(tree.status).toBe('alarm');
});
