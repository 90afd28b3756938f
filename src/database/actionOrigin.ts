import {eq} from 'drizzle-orm';
import {listActiveFindings} from '../domain/findings';
import type {Finding, Node, Point, Reading} from '../domain/records';
import {buildSiteTree, type TreeNode} from '../domain/tree';
import type {Connection} from './database';
import {listCountedReadings} from './readings';
import {findRecord} from './records';
import {nodes} from './schema';

export interface ActionOriginIds {
  assetId?: string;
  pointId?: string;
  readingId?: string;
  findingId?: string;
}

/** The records from which an action is raised. All are null when it is raised from the list. */
export interface ActionOrigin {
  asset: Node | null;
  point: Point | null;
  reading: Reading | null;
  finding: Finding | null;
}

export interface AssetChoice {
  asset: Node;
  areaNames: string[];
}

async function findOriginReading(
  connection: Connection,
  {readingId, pointId}: ActionOriginIds,
): Promise<Reading | null> {
  if (readingId) {
    const reading = await findRecord(connection, 'reading', readingId);
    return reading?.deletedAt === null ? reading : null;
  }
  return pointId
    ? ((await listCountedReadings(connection, pointId, 1))[0] ?? null)
    : null;
}

/** Without their ids, takes the point's latest reading and its most confident finding. */
export async function getActionOrigin(
  connection: Connection,
  ids: ActionOriginIds,
): Promise<ActionOrigin> {
  const reading = await findOriginReading(connection, ids);
  const pointId = ids.pointId ?? reading?.pointId;
  const point = pointId ? await findRecord(connection, 'point', pointId) : null;
  const assetId = point?.assetId ?? ids.assetId;
  const findings = reading?.findings ?? [];
  return {
    asset: assetId ? await findRecord(connection, 'node', assetId) : null,
    point,
    reading,
    finding:
      findings.find(finding => finding.id === ids.findingId) ??
      listActiveFindings(findings).at(0) ??
      null,
  };
}

function collectAssets(
  treeNodes: TreeNode[],
  areaNames: string[],
): AssetChoice[] {
  return treeNodes.flatMap(({node, children}) =>
    node.kind === 'asset'
      ? {asset: node, areaNames}
      : collectAssets(children, [...areaNames, node.name]),
  );
}

/** Returns the site's visible assets in tree order. */
export async function listAssetChoices(
  connection: Connection,
  siteId: string,
): Promise<AssetChoice[]> {
  const siteNodes = await connection
    .select()
    .from(nodes)
    .where(eq(nodes.siteId, siteId));
  return collectAssets(buildSiteTree(siteNodes, []).roots, []);
}
