import {and, desc, eq, inArray, isNull, lt, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import type {Route, RouteRun} from '../domain/records';
import {
  buildRunProgress,
  type RunProgress,
  type RunReading,
} from '../domain/routeRuns';
import {selectPoints} from '../domain/routes';
import {buildSiteTree, type TreePoint} from '../domain/tree';
import type {Connection} from './database';
import {isCountedReading} from './readings';
import {findRecord} from './records';
import {points, readings, routeRuns} from './schema';
import {listNodes, listPointsWithReading} from './tree';

export interface RunDetails extends RunProgress {
  /** May be deleted, which does not end its runs. */
  route: Route;
}

/** Returns the points of a route or a run in walking order, without deleted or hidden ones. */
export async function listRoutePoints(
  connection: Connection,
  {siteId, pointIds}: Pick<Route, 'siteId' | 'pointIds'>,
): Promise<TreePoint[]> {
  const tree = buildSiteTree(
    await listNodes(connection, siteId),
    await listPointsWithReading(connection, inArray(points.id, pointIds)),
  );
  return selectPoints(tree.points, pointIds);
}

/** Returns the run's readings, oldest first. */
export async function listRunReadings(
  connection: Connection,
  routeRunId: string,
): Promise<RunReading[]> {
  const current = alias(readings, 'current');
  const previous = alias(readings, 'previous');
  const previousId = connection
    .select({id: readings.id})
    .from(readings)
    .where(
      and(
        eq(readings.pointId, current.pointId),
        lt(readings.takenAt, current.takenAt),
        // A second measurement in the same run must not make its alarm an old one.
        sql`${readings.routeRunId} is not ${routeRunId}`,
        isCountedReading,
      ),
    )
    .orderBy(desc(readings.takenAt), desc(readings.id))
    .limit(1);
  const rows = await connection
    .select({reading: current, previousStatus: previous.status})
    .from(current)
    .leftJoin(previous, eq(previous.id, sql`${previousId}`))
    .where(and(eq(current.routeRunId, routeRunId), isNull(current.deletedAt)))
    .orderBy(current.takenAt, current.id);
  return rows.map(({reading, previousStatus}) => ({
    ...reading,
    previousStatus,
  }));
}

export async function getRunProgress(
  connection: Connection,
  run: RouteRun,
): Promise<RunProgress> {
  return buildRunProgress(
    run,
    await listRoutePoints(connection, run),
    await listRunReadings(connection, run.id),
  );
}

/** Returns null if the run is deleted or not on the phone. */
export async function findRunDetails(
  connection: Connection,
  routeRunId: string,
): Promise<RunDetails | null> {
  const run = await findRecord(connection, 'routeRun', routeRunId);
  if (run === null || run.deletedAt !== null) {
    return null;
  }
  const route = await findRecord(connection, 'route', run.routeId);
  return route && {...(await getRunProgress(connection, run)), route};
}

/** Returns the user's unfinished runs in the site, newest first. */
export async function listActiveRuns(
  connection: Connection,
  siteId: string,
  userId: string,
): Promise<RouteRun[]> {
  return connection
    .select()
    .from(routeRuns)
    .where(
      and(
        eq(routeRuns.siteId, siteId),
        eq(routeRuns.userId, userId),
        isNull(routeRuns.finishedAt),
        isNull(routeRuns.deletedAt),
      ),
    )
    .orderBy(desc(routeRuns.startedAt));
}
