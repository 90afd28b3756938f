import {createSearchMatcher} from '../../domain/search';
import type {ConditionStatus} from '../../domain/status';
import type {TreeNode, TreePoint} from '../../domain/tree';

type RowContent =
  | {kind: 'node'; treeNode: TreeNode; isExpanded: boolean}
  | {kind: 'point'; treePoint: TreePoint};

export type TreeRow = RowContent & {id: string; depth: number};

export interface TreeFilter {
  query: string;
  status: ConditionStatus | null;
}

/**
 * Returns the visible rows. Nodes start collapsed, or expanded while a filter is set;
 * `toggledIds` holds those that the user has switched.
 */
export function listTreeRows(
  roots: TreeNode[],
  {query, status}: TreeFilter,
  toggledIds: ReadonlySet<string>,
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
    const isExpanded = isFiltered !== toggledIds.has(node.id);
    const row: TreeRow = {
      kind: 'node',
      id: node.id,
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
          id: treePoint.point.id,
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
    return isExpanded ? [row, ...descendantRows] : [row];
  }

  return roots.flatMap(root => listNodeRows(root, 0, []));
}
