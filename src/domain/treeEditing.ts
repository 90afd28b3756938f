import type {Node} from './records';
import type {SiteTree, TreeNode} from './tree';

export interface NodeWithPath {
  node: Node;
  /** The names of the areas above the node, from the root down. */
  areaNames: string[];
}

/** Returns the nodes in tree order, without the subtree of `excludedId`. */
export function listNodesWithPath(
  treeNodes: TreeNode[],
  excludedId: string | null = null,
  areaNames: string[] = [],
): NodeWithPath[] {
  return treeNodes
    .filter(({node}) => node.id !== excludedId)
    .flatMap(({node, children}) => [
      {node, areaNames},
      ...listNodesWithPath(children, excludedId, [...areaNames, node.name]),
    ]);
}

export function formatPath(names: string[]): string {
  return names.join(' › ');
}

/** Compares names and tag codes without regard to case and surrounding spaces. */
export function isSameText(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}

/** Returns the visible asset other than `ownId` that has `tagCode`. */
export function findTagCodeOwner(
  tree: SiteTree,
  tagCode: string,
  ownId: string | null,
): Node | null {
  const owner = tree.assets.find(
    ({node}) =>
      node.id !== ownId &&
      node.tagCode !== null &&
      isSameText(node.tagCode, tagCode),
  );
  return owner?.node ?? null;
}
