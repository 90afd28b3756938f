import {and, desc, eq, isNotNull, isNull, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import type {Route, RouteRun} from '../domain/records';
import {compareNames, type TreePoint} from '../domain/tree';
import type {Connection} from './database';
import {findRecord} from './records';
import {
  findRunDetails,
  listActiveRuns,
  listRoutePoints,
  type RunDetails,
} from './routeRuns';
import {members, points, routeRuns, routes} from './schema';
import {getNodeTree} from './tree';

export interface RouteEntry {
  route: Route;
  /** Without deleted or hidden points. */
  pointCount: number;
  /** Of the latest run that measured a point. */
  lastFinishedAt: string | null;
}

export interface SiteRoutes {
  /** By name. */
  entries: RouteEntry[];
  /** The user's own, newest first. */
  activeRuns: RunDetails[];
}

export interface RunEntry {
  run: RouteRun;
  userName: string | null;
}

export interface RouteDetails extends RouteEntry {
  points: TreePoint[];
  /** Newest first. */
  runs: RunEntry[];
}

function selectRouteEntries(connection: Connection) {
  const hasMeasuredPoint = sql`json_array_length(${routeRuns.skipped}) < json_array_length(${routeRuns.pointIds})`;
  const lastRun = alias(routeRuns, 'lastRun');
  const lastRunId = connection
    .select({id: routeRuns.id})
    .from(routeRuns)
    .where(
      and(
        eq(routeRuns.routeId, routes.id),
        isNotNull(routeRuns.finishedAt),
        isNull(routeRuns.deletedAt),
        hasMeasuredPoint,
      ),
    )
    .orderBy(desc(routeRuns.finishedAt))
    .limit(1);
  return connection
    .select({route: routes, lastFinishedAt: lastRun.finishedAt})
    .from(routes)
    .leftJoin(lastRun, eq(lastRun.id, sql`${lastRunId}`));
}

async function getVisiblePointIds(connection: Connection, siteId: string) {
  const {assets} = await getNodeTree(connection, siteId);
  const assetIds = new Set(assets.map(({node}) => node.id));
  const rows = await connection
    .select({
      assetId: points.assetId,
      ids: sql`json_group_array(${points.id})`.mapWith((json): string[] =>
        JSON.parse(json),
      ),
    })
    .from(points)
    .where(and(eq(points.siteId, siteId), isNull(points.deletedAt)))
    .groupBy(points.assetId);
  return new Set(
    rows.flatMap(({assetId, ids}) => (assetIds.has(assetId) ? ids : [])),
  );
}

export async function getSiteRoutes(
  connection: Connection,
  siteId: string,
  userId: string,
): Promise<SiteRoutes> {
  const rows = await selectRouteEntries(connection).where(
    and(eq(routes.siteId, siteId), isNull(routes.deletedAt)),
  );
  const visibleIds = await getVisiblePointIds(connection, siteId);
  const entries = rows
    .map(row => ({
      ...row,
      pointCount: row.route.pointIds.filter(id => visibleIds.has(id)).length,
    }))
    .sort((first, second) => compareNames(first.route.name, second.route.name));
  const runs = await listActiveRuns(connection, siteId, userId);
  const activeRuns = await Promise.all(
    runs.map(run => findRunDetails(connection, run.id)),
  );
  return {entries, activeRuns: activeRuns.filter(details => details !== null)};
}

/** Returns null if the route is deleted or not on the phone. */
export async function findRoute(
  connection: Connection,
  routeId: string,
): Promise<Route | null> {
  const route = await findRecord(connection, 'route', routeId);
  return route?.deletedAt === null ? route : null;
}

export async function findRouteDetails(
  connection: Connection,
  routeId: string,
): Promise<RouteDetails | null> {
  const [row] = await selectRouteEntries(connection).where(
    and(eq(routes.id, routeId), isNull(routes.deletedAt)),
  );
  if (!row) {
    return null;
  }
  const routePoints = await listRoutePoints(connection, row.route);
  const runs = await connection
    .select({run: routeRuns, userName: members.displayName})
    .from(routeRuns)
    .leftJoin(members, eq(members.id, routeRuns.userId))
    .where(and(eq(routeRuns.routeId, routeId), isNull(routeRuns.deletedAt)))
    .orderBy(desc(routeRuns.startedAt));
  return {...row, pointCount: routePoints.length, points: routePoints, runs};
}
