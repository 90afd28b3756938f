import {and, desc, eq, isNull} from 'drizzle-orm';
import type {Reading} from '../domain/records';
import type {Connection} from './database';
import {actions, readings, routeRuns, routes} from './schema';

export interface HistoryReading extends Reading {
  /** Null off route, and when the run is not on the phone. */
  routeName: string | null;
}

export interface PointHistory {
  /** Newest first, with the excluded ones. */
  readings: HistoryReading[];
  /** When each closed action of the point's asset was closed, newest first. */
  repairTimes: string[];
}

export async function getPointHistory(
  connection: Connection,
  pointId: string,
  assetId: string,
): Promise<PointHistory> {
  const rows = await connection
    .select({reading: readings, routeName: routes.name})
    .from(readings)
    .leftJoin(routeRuns, eq(routeRuns.id, readings.routeRunId))
    .leftJoin(routes, eq(routes.id, routeRuns.routeId))
    .where(and(eq(readings.pointId, pointId), isNull(readings.deletedAt)))
    .orderBy(desc(readings.takenAt), desc(readings.id));
  const closedActions = await connection
    .select({closedAt: actions.closedAt})
    .from(actions)
    .where(
      and(
        eq(actions.assetId, assetId),
        eq(actions.status, 'closed'),
        isNull(actions.deletedAt),
      ),
    )
    .orderBy(desc(actions.closedAt));
  return {
    readings: rows.map(({reading, routeName}) => ({...reading, routeName})),
    repairTimes: closedActions.flatMap(({closedAt}) => closedAt ?? []),
  };
}
