import {buildPointReading} from '../../dev/builders';
import {createPlantWithAction} from '../../test/actions';
import {createPhone, openPhoneSession} from '../../test/phone';
import {findActionDetails} from './actionDetails';

const getTimestamp = day => new Date(Date.UTC(2026, 2, day)).toISOString();

async function readDetails({server, action}) {
  const {database} = await openPhoneSession(await createPhone(server));
  return database.read(connection => findActionDetails(connection, action.id));
}

/** Returns the repair result of an action that was raised on day 10 and closed on day 20. */
async function getRepairResult(readings) {
  const plant = createPlantWithAction({
    action: {
      status: 'closed',
      createdAt: getTimestamp(10),
      closedAt: getTimestamp(20),
    },
  });
  plant.server.updateRecord(plant.action.id, {pointId: plant.point.id});
  for (const {day, ...fields} of readings) {
    plant.server.insertRecord(
      'reading',
      buildPointReading(plant.point, {takenAt: getTimestamp(day), ...fields}),
    );
  }
  return (await readDetails(plant)).repairResult;
}

it('takes the last reading before the action was raised as before', async () => {
  const {before} = await getRepairResult([
    {day: 2, overall: 5},
    {day: 9, overall: 7.5},
    {day: 15, overall: 8},
  ]);

  expect(before.overall).toBe(7.5);
});

it('takes the first reading after closing as after', async () => {
  const {after} = await getRepairResult([
    {day: 15, overall: 8},
    {day: 21, overall: 1.8},
    {day: 28, overall: 2.1},
  ]);

  expect(after.overall).toBe(1.8);
});

it('takes the last reading before closing as after, until there is a later one', async () => {
  const {after} = await getRepairResult([
    {day: 15, overall: 8},
    {day: 19, overall: 1.9},
  ]);

  expect(after.overall).toBe(1.9);
});

it('ignores an excluded reading', async () => {
  const {after} = await getRepairResult([
    {day: 21, overall: 0.1, exclusionReason: 'machine_stopped'},
  ]);

  expect(after).toBeNull();
});

it('returns the action without an asset when the asset is deleted', async () => {
  const plant = createPlantWithAction();
  plant.server.updateRecord(plant.asset.id, {deletedAt: getTimestamp(1)});

  expect(await readDetails(plant)).toMatchObject({
    action: {id: plant.action.id},
    asset: null,
  });
});
