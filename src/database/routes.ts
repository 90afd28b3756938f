import {and, desc, eq, isNull, max, sql} from 'drizzle-orm';
import type {Route, RouteRun} from '../domain/records';
import {buildSiteTree, compareNames, type TreePoint} from '../domain/tree';
import type {Connection} from './database';
import {findRecord} from './records';
import {
  findRunDetails,
  listActiveRuns,
  listRoutePoints,
  type RunDetails,
} from './routeRuns';
import {members, nodes, points, routeRuns, routes} from './schema';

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
  return connection
    .select({route: routes, lastFinishedAt: max(routeRuns.finishedAt)})
    .from(routes)
    .leftJoin(
      routeRuns,
      and(
        eq(routeRuns.routeId, routes.id),
        isNull(routeRuns.deletedAt),
        hasMeasuredPoint,
      ),
    )
    .groupBy(routes.id);
}

async function getVisiblePointIds(connection: Connection, siteId: string) {
  const {assets} = buildSiteTree(
    await connection.select().from(nodes).where(eq(nodes.siteId, siteId)),
    [],
  );
  const assetIds = new Set(assets.map(({node}) => node.id));
  const rows = await connection
    .select({id: points.id, assetId: points.assetId})
    .from(points)
    .where(and(eq(points.siteId, siteId), isNull(points.deletedAt)));
  return new Set(
    rows.filter(({assetId}) => assetIds.has(assetId)).map(({id}) => id),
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
