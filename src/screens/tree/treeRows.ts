import type {Node} from '../../domain/records';
import {createSearchMatcher} from '../../domain/search';
import type {ConditionStatus} from '../../domain/status';
import type {TreeNode, TreePoint} from '../../domain/tree';

type RowContent =
  | {kind: 'node'; treeNode: TreeNode; isExpanded: boolean}
  | {kind: 'point'; treePoint: TreePoint}
  | {kind: 'assetLinks'; asset: Node}
  | {kind: 'emptyArea'; area: Node};

export type TreeRow = RowContent & {key: string; depth: number};

export interface TreeFilter {
  query: string;
  status: ConditionStatus | null;
}

/** Whether each node that the user has switched is expanded, by id. */
export type ExpansionOverrides = Partial<Record<string, boolean>>;

function listClosingRows({node, children}: TreeNode, depth: number): TreeRow[] {
  const key = `${node.id}:end`;
  if (node.kind === 'asset') {
    return [{kind: 'assetLinks', key, depth, asset: node}];
  }
  return children.length === 0
    ? [{kind: 'emptyArea', key, depth, area: node}]
    : [];
}

/**
 * Returns the visible rows. Without an entry in `overrides`, a node is expanded
 * while a filter is set or if it is the only root.
 */
export function listTreeRows(
  roots: TreeNode[],
  {query, status}: TreeFilter,
  overrides: ExpansionOverrides,
): TreeRow[] {
  const isFiltered = status !== null || query.trim() !== '';
  const matchesQuery = createSearchMatcher(query);

  function listNodeRows(
    treeNode: TreeNode,
    depth: number,
    ancestorTexts: (string | null)[],
  ): TreeRow[] {
    const {node, children, points} = treeNode;
    const texts = [...ancestorTexts, node.name, node.tagCode];
    const isOnlyRoot = depth === 0 && roots.length === 1;
    const isExpanded = overrides[node.id] ?? (isFiltered || isOnlyRoot);
    const row: TreeRow = {
      kind: 'node',
      key: node.id,
      depth,
      treeNode,
      isExpanded,
    };
    if (!isFiltered && !isExpanded) {
      return [row];
    }
    const descendantRows: TreeRow[] = [
      ...children.flatMap(child => listNodeRows(child, depth + 1, texts)),
      ...points
        .filter(
          treePoint =>
            (status === null || treePoint.status === status) &&
            matchesQuery([...texts, treePoint.point.name]),
        )
        .map(treePoint => ({
          kind: 'point' as const,
          key: treePoint.point.id,
          depth: depth + 1,
          treePoint,
        })),
    ];
    if (
      descendantRows.length === 0 &&
      (status !== null || !matchesQuery(texts))
    ) {
      return [];
    }
    return isExpanded
      ? [row, ...descendantRows, ...listClosingRows(treeNode, depth + 1)]
      : [row];
  }

  return roots.flatMap(root => listNodeRows(root, 0, []));
}
