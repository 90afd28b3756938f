import {and, asc, desc, eq, gt, isNull, lte, type SQL} from 'drizzle-orm';
import type {Action, Node, Point, Reading} from '../domain/records';
import {buildSiteTree, type TreeNode} from '../domain/tree';
import {findActionSummary, type ActionSummary} from './actions';
import type {Connection} from './database';
import {listEvidence, type EvidenceEntry} from './evidence';
import {isCountedReading} from './readings';
import {findRecord} from './records';
import {points, readings} from './schema';
import {findNodePath, listPointsWithReading} from './tree';

export interface RepairResult {
  point: Point;
  /** The last reading before the action was raised. */
  before: Reading | null;
  /** The first reading after it was closed, or else the last one while it was open. */
  after: Reading | null;
}

export interface ActionDetails {
  action: ActionSummary;
  /** Null if the asset is deleted or hidden by a deleted area. */
  asset: TreeNode | null;
  entries: EvidenceEntry[];
  /** Null unless the action is closed and concerns a point. */
  repairResult: RepairResult | null;
}

async function getAssetWithPoints(connection: Connection, asset: Node) {
  const assetPoints = await listPointsWithReading(
    connection,
    and(eq(points.assetId, asset.id), isNull(points.deletedAt)),
  );
  return buildSiteTree([{...asset, parentId: null}], assetPoints).assets[0];
}

async function getRepairResult(
  connection: Connection,
  point: Point,
  {createdAt, closedAt}: Pick<Action, 'createdAt'> & {closedAt: string},
): Promise<RepairResult> {
  const {takenAt} = readings;

  async function findReading(period: SQL | undefined, order: SQL) {
    const [reading] = await connection
      .select()
      .from(readings)
      .where(and(eq(readings.pointId, point.id), isCountedReading, period))
      .orderBy(order)
      .limit(1);
    return reading ?? null;
  }

  return {
    point,
    before: await findReading(lte(takenAt, createdAt), desc(takenAt)),
    after:
      (await findReading(gt(takenAt, closedAt), asc(takenAt))) ??
      (await findReading(gt(takenAt, createdAt), desc(takenAt))),
  };
}

/** Returns null if the action is deleted or not on the phone. */
export async function findActionDetails(
  connection: Connection,
  actionId: string,
): Promise<ActionDetails | null> {
  const action = await findActionSummary(connection, actionId);
  if (action === null) {
    return null;
  }
  const {createdAt, closedAt} = action;
  const asset = (await findNodePath(connection, action.assetId))?.at(-1);
  const entries = await listEvidence(connection, actionId);
  const point = action.pointId
    ? await findRecord(connection, 'point', action.pointId)
    : entries.find(entry => entry.point)?.point;
  return {
    action,
    asset: asset ? await getAssetWithPoints(connection, asset) : null,
    entries,
    repairResult:
      point && closedAt
        ? await getRepairResult(connection, point, {createdAt, closedAt})
        : null,
  };
}
