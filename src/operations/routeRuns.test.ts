import {buildPointReading} from '../../dev/builders';
import {createPhone, openPhoneSession} from '../../test/phone';
import {createRoutePlant} from '../../test/routePlant';
import {findRunDetails} from '../database/routeRuns';
import {getSiteRoutes} from '../database/routes';
import {getRunOutcome} from '../domain/routeRuns';
import {getPointIds} from '../domain/routes';
import {finishRun, skipPoints, startOrResumeRun} from './routeRuns';
import {deleteRoute, updateRoute} from './routes';

let plant;
let session;
let pointIds;

beforeEach(async () => {
  plant = createRoutePlant({role: 'admin'});
  session = await openPhoneSession(await createPhone(plant.server));
  pointIds = plant.route.pointIds;
});

function startRun() {
  return startOrResumeRun(session, plant.route.id);
}

function saveReading(pointIndex, overrides) {
  return session.commit(writer =>
    writer.create(
      'reading',
      buildPointReading(plant.points[pointIndex], overrides),
    ),
  );
}

function deletePoint(pointIndex) {
  return session.commit(writer => writer.delete('point', pointIds[pointIndex]));
}

function loadDetails(run) {
  return session.database.read(connection =>
    findRunDetails(connection, run.id),
  );
}

function loadSiteRoutes() {
  return session.database.read(connection =>
    getSiteRoutes(connection, plant.site.id, session.userId),
  );
}

describe('startOrResumeRun', () => {
  it('returns the unfinished run instead of starting a second one', async () => {
    const run = await startRun();

    expect((await startRun()).id).toBe(run.id);
  });

  it('leaves out points that are already deleted', async () => {
    await deletePoint(0);

    expect((await startRun()).pointIds).toEqual(pointIds.slice(1));
  });

  it('keeps the points of the run when the route is edited', async () => {
    const run = await startRun();

    await updateRoute(session, plant.route, {
      name: 'Short',
      intervalDays: 7,
      pointIds: [pointIds[2]],
    });

    expect(getPointIds((await loadDetails(run)).points)).toEqual(pointIds);
  });

  it('keeps the run active when the route is deleted', async () => {
    await startRun();

    await deleteRoute(session, plant.route.id);

    expect((await loadSiteRoutes()).activeRuns).toHaveLength(1);
  });
});

describe('finishRun', () => {
  it('skips pending points with pendingReason and keeps earlier reasons', async () => {
    const run = await startRun();
    await saveReading(0, {routeRunId: run.id});
    await skipPoints(session, run.id, [pointIds[1]], 'no_access');

    await finishRun(session, run.id, 'out_of_time');

    expect((await loadDetails(run)).run.skipReasons).toEqual({
      [pointIds[1]]: 'no_access',
      [pointIds[2]]: 'out_of_time',
    });
  });

  it('removes a point that was measured after its skip from skipped', async () => {
    const run = await startRun();
    await skipPoints(session, run.id, pointIds, 'not_running');
    await saveReading(0, {routeRunId: run.id});

    await finishRun(session, run.id);

    expect((await loadDetails(run)).run.skipped).toEqual(pointIds.slice(1));
  });

  it('adds a point that was deleted during the run to skipped', async () => {
    const run = await startRun();
    await saveReading(0, {routeRunId: run.id});
    await saveReading(1, {routeRunId: run.id});
    await deletePoint(2);

    await finishRun(session, run.id);

    expect((await loadDetails(run)).run.skipped).toEqual([pointIds[2]]);
  });

  it('sets lastFinishedAt of the route', async () => {
    const run = await startRun();
    await saveReading(0, {routeRunId: run.id});

    await finishRun(session, run.id);

    const {finishedAt} = (await loadDetails(run)).run;
    expect((await loadSiteRoutes()).entries[0].lastFinishedAt).toBe(finishedAt);
  });

  it('leaves the route due when every point was skipped', async () => {
    const run = await startRun();

    await finishRun(session, run.id);

    expect((await loadSiteRoutes()).entries[0].lastFinishedAt).toBeNull();
  });
});

describe('getRunOutcome', () => {
  it.each([
    [5, 'newAlarm'],
    [8, 'alarm'],
  ])(
    'classifies an alarm after a reading of %d as %s',
    async (overall, expected) => {
      await saveReading(0, {overall, takenAt: '2026-01-01T09:00:00.000Z'});
      const run = await startRun();

      await saveReading(0, {overall: 9, routeRunId: run.id});

      expect(getRunOutcome((await loadDetails(run)).points[0])).toBe(expected);
    },
  );
});
