import {and, desc, eq, getTableColumns, max, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import type {Node, Point, Site} from '../domain/records';
import {
  buildSiteTree,
  buildTreePoints,
  type PointWithReading,
  type SiteTree,
  type TreePoint,
} from '../domain/tree';
import type {Connection} from './database';
import {selectAsJson} from './jsonRows';
import {isCountedReading} from './readings';
import {findRecord} from './records';
import {nodes, points, readings} from './schema';

/** Returns the points that match `filter`, each with its latest counted reading. */
export async function listPointsWithReading(
  connection: Connection,
  filter: SQL | undefined,
): Promise<PointWithReading[]> {
  const latest = alias(readings, 'latest');
  const latestId = connection
    .select({id: readings.id})
    .from(readings)
    .where(and(eq(readings.pointId, points.id), isCountedReading))
    .orderBy(desc(readings.takenAt), desc(readings.id))
    .limit(1);
  const {id, overall, takenAt, fields, findings} = latest;
  const rows = await connection
    .select({
      point: selectAsJson(getTableColumns(points)),
      reading: selectAsJson({id, overall, takenAt, fields, findings}),
    })
    .from(points)
    .leftJoin(latest, eq(latest.id, sql`${latestId}`))
    .where(filter);
  return rows.map(({point, reading}) => ({
    point,
    latestReading: reading.id ? reading : null,
  }));
}

export async function listNodes(
  connection: Connection,
  siteId: string,
): Promise<Node[]> {
  const rows = await connection
    .select({node: selectAsJson(getTableColumns(nodes))})
    .from(nodes)
    .where(eq(nodes.siteId, siteId));
  return rows.map(({node}) => node);
}

/** Returns the site's areas and assets without points, so every status is `noData`. */
export async function getNodeTree(
  connection: Connection,
  siteId: string,
): Promise<SiteTree> {
  return buildSiteTree(await listNodes(connection, siteId), []);
}

export async function getSiteTree(
  connection: Connection,
  siteId: string,
): Promise<SiteTree> {
  return buildSiteTree(
    await listNodes(connection, siteId),
    await listPointsWithReading(connection, eq(points.siteId, siteId)),
  );
}

/** Returns the nodes from the root down to `nodeId`, or null if one is deleted or missing. */
export async function findNodePath(
  connection: Connection,
  nodeId: string,
): Promise<Node[] | null> {
  const path: Node[] = [];
  let nextId: string | null = nodeId;
  while (nextId !== null) {
    const node: Node | null = await findRecord(connection, 'node', nextId);
    // Moves on two phones can form a cycle, until the server refuses one of them.
    if (!node || node.deletedAt || path.some(({id}) => id === node.id)) {
      return null;
    }
    path.unshift(node);
    nextId = node.parentId;
  }
  return path;
}

export interface PointContext {
  point: Point;
  asset: Node;
  areas: Node[];
  site: Site;
}

/** Returns null if the point is deleted, hidden by a deleted node or not on the phone. */
export async function findPointContext(
  connection: Connection,
  pointId: string,
): Promise<PointContext | null> {
  const point = await findRecord(connection, 'point', pointId);
  if (point === null || point.deletedAt !== null) {
    return null;
  }
  const areas = await findNodePath(connection, point.assetId);
  const asset = areas?.pop();
  const site = await findRecord(connection, 'site', point.siteId);
  return areas && asset && site ? {point, asset, areas, site} : null;
}

export interface AssetContext {
  asset: Node;
  areas: Node[];
  site: Site;
  treePoints: TreePoint[];
}

/** Returns null if the asset is deleted, hidden by a deleted area or not on the phone. */
export async function findAssetContext(
  connection: Connection,
  assetId: string,
): Promise<AssetContext | null> {
  const areas = await findNodePath(connection, assetId);
  const asset = areas?.pop();
  const site = asset && (await findRecord(connection, 'site', asset.siteId));
  if (!areas || !asset || !site) {
    return null;
  }
  const treePoints = buildTreePoints(
    asset,
    await listPointsWithReading(connection, eq(points.assetId, assetId)),
  );
  return {asset, areas, site, treePoints};
}

/** Returns the `sortIndex` that puts a point after the asset's other points. */
export async function getNextSortIndex(
  connection: Connection,
  assetId: string,
): Promise<number> {
  const [{maxSortIndex}] = await connection
    .select({maxSortIndex: max(points.sortIndex)})
    .from(points)
    .where(eq(points.assetId, assetId));
  return (maxSortIndex ?? -1) + 1;
}
