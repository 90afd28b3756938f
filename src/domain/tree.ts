import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type {Node, Point, Reading} from './records';
import {getPointStatus, getWorstStatus, type ConditionStatus} from './status';

export type LatestReading = Pick<
  Reading,
  'id' | 'overall' | 'takenAt' | 'fields' | 'findings'
>;

export interface PointWithReading {
  point: Point;
  latestReading: LatestReading | null;
}

export interface TreePoint extends PointWithReading {
  asset: Node;
  status: ConditionStatus;
}

export interface TreeNode {
  node: Node;
  children: TreeNode[];
  points: TreePoint[];
  status: ConditionStatus;
  assetCount: number;
  pointCount: number;
}

/** A site's visible nodes and points. `assets` and `points` are in tree order. */
export interface SiteTree {
  roots: TreeNode[];
  assets: TreeNode[];
  points: TreePoint[];
  status: ConditionStatus;
}

const ROOT_KEY = 'root';

export const compareNames = new Intl.Collator(undefined, {numeric: true})
  .compare;

function compareNodes(first: Node, second: Node): number {
  return (
    Number(first.kind === 'asset') - Number(second.kind === 'asset') ||
    compareNames(first.name, second.name)
  );
}

function comparePoints(first: TreePoint, second: TreePoint): number {
  return (
    first.point.sortIndex - second.point.sortIndex ||
    compareNames(first.point.name, second.point.name)
  );
}

function flattenTree(treeNodes: TreeNode[]): TreeNode[] {
  return treeNodes.flatMap(treeNode => [
    treeNode,
    ...flattenTree(treeNode.children),
  ]);
}

/** Returns the points of `asset` that are not deleted, in order and with their status. */
export function buildTreePoints(
  asset: Node,
  points: PointWithReading[],
): TreePoint[] {
  return points
    .filter(({point}) => point.deletedAt === null)
    .map(({point, latestReading}) => ({
      point,
      latestReading,
      asset,
      status: getPointStatus(point, latestReading),
    }))
    .sort(comparePoints);
}

/** Descendants of a deleted node are unreachable from the roots, which hides them. */
export function buildSiteTree(
  nodes: Node[],
  points: PointWithReading[],
): SiteTree {
  const nodesByParent = groupBy(
    nodes.filter(node => node.deletedAt === null),
    node => node.parentId ?? ROOT_KEY,
  );
  const pointsByAsset = groupBy(points, ({point}) => point.assetId);

  function buildChildren(parentKey: string): TreeNode[] {
    return (nodesByParent[parentKey] ?? []).sort(compareNodes).map(buildNode);
  }

  function buildNode(node: Node): TreeNode {
    const children = buildChildren(node.id);
    const ownPoints = buildTreePoints(node, pointsByAsset[node.id] ?? []);
    return {
      node,
      children,
      points: ownPoints,
      status: getWorstStatus(
        [...children, ...ownPoints].map(child => child.status),
      ),
      assetCount: node.kind === 'asset' ? 1 : sumBy(children, 'assetCount'),
      pointCount: ownPoints.length + sumBy(children, 'pointCount'),
    };
  }

  const roots = buildChildren(ROOT_KEY);
  const assets = flattenTree(roots).filter(({node}) => node.kind === 'asset');
  return {
    roots,
    assets,
    points: assets.flatMap(asset => asset.points),
    status: getWorstStatus(roots.map(root => root.status)),
  };
}

export function countPointsByStatus(
  points: TreePoint[],
): Record<ConditionStatus, number> {
  const counts = {alarm: 0, warning: 0, ok: 0, noData: 0};
  for (const {status} of points) {
    counts[status] += 1;
  }
  return counts;
}
