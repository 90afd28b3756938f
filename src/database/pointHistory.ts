import {and, desc, eq, isNull} from 'drizzle-orm';
import type {Reading} from '../domain/records';
import type {Connection} from './database';
import {listPointReadings} from './readings';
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
  const pointReadings = await listPointReadings(connection, pointId);
  const runs = await connection
    .select({id: routeRuns.id, routeName: routes.name})
    .from(readings)
    .innerJoin(routeRuns, eq(routeRuns.id, readings.routeRunId))
    .innerJoin(routes, eq(routes.id, routeRuns.routeId))
    .where(eq(readings.pointId, pointId));
  const routeNames = new Map<string | null, string>(
    runs.map(run => [run.id, run.routeName]),
  );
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
    readings: pointReadings.map(reading => ({
      ...reading,
      routeName: routeNames.get(reading.routeRunId) ?? null,
    })),
    repairTimes: closedActions.flatMap(({closedAt}) => closedAt ?? []),
  };
}
