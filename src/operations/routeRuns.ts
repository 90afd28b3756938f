import difference from 'lodash/difference';
import pick from 'lodash/pick';
import union from 'lodash/union';
import {v4 as createUuid} from 'uuid';
import {getRecord} from '../database/records';
import {
  getRunProgress,
  listActiveRuns,
  listRoutePoints,
  listRunReadings,
} from '../database/routeRuns';
import type {RouteRun} from '../domain/records';
import {listPendingPoints, type SkipReason} from '../domain/routeRuns';
import {getPointIds} from '../domain/routes';
import type {Session} from '../sync/session';

function addSkipReasons(run: RouteRun, pointIds: string[], reason: SkipReason) {
  return {
    ...run.skipReasons,
    ...Object.fromEntries(pointIds.map(id => [id, reason])),
  };
}

/** Returns the user's unfinished run of the route, or starts one with its current points. */
export function startOrResumeRun(
  session: Session,
  routeId: string,
): Promise<RouteRun> {
  return session.commit(async writer => {
    const {connection} = writer;
    const route = await getRecord(connection, 'route', routeId);
    const runs = await listActiveRuns(connection, route.siteId, session.userId);
    const activeRun = runs.find(run => run.routeId === routeId);
    if (activeRun) {
      return activeRun;
    }
    const routePoints = await listRoutePoints(connection, route);
    return writer.create('routeRun', {
      id: createUuid(),
      siteId: route.siteId,
      routeId,
      startedAt: writer.timestamp,
      finishedAt: null,
      pointIds: getPointIds(routePoints),
      skipped: [],
      skipReasons: {},
    });
  });
}

export function skipPoints(
  session: Session,
  routeRunId: string,
  pointIds: string[],
  reason: SkipReason,
): Promise<void> {
  return session.commit(async writer => {
    const run = await getRecord(writer.connection, 'routeRun', routeRunId);
    await writer.update('routeRun', routeRunId, {
      skipped: union(run.skipped, pointIds),
      skipReasons: addSkipReasons(run, pointIds, reason),
    });
  });
}

/**
 * Sets `skipped` to exactly the points without a reading, so that any phone can count the run.
 * Points that are still pending get `pendingReason`.
 */
export function finishRun(
  session: Session,
  routeRunId: string,
  pendingReason: SkipReason = 'other',
): Promise<void> {
  return session.commit(async writer => {
    const {connection} = writer;
    const run = await getRecord(connection, 'routeRun', routeRunId);
    if (run.finishedAt !== null) {
      return;
    }
    const {points} = await getRunProgress(connection, run);
    const pendingIds = getPointIds(listPendingPoints(points));
    const readings = await listRunReadings(connection, routeRunId);
    const skipped = difference(
      run.pointIds,
      readings.map(reading => reading.pointId),
    );
    await writer.update('routeRun', routeRunId, {
      finishedAt: writer.timestamp,
      skipped,
      skipReasons: pick(
        addSkipReasons(run, pendingIds, pendingReason),
        skipped,
      ),
    });
  });
}

export function discardRun(
  session: Session,
  routeRunId: string,
): Promise<void> {
  return session.commit(writer => writer.delete('routeRun', routeRunId));
}
