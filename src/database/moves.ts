import type {Site} from '../domain/records';
import {listNodesWithPath, type NodeWithPath} from '../domain/treeEditing';
import type {Connection} from './database';
import {findRecord} from './records';
import {getNodeTree} from './tree';

export interface MoveOptions {
  name: string;
  site: Site;
  /** Null for a node directly under the site. */
  parentId: string | null;
  /** The assets for a point. For a node, the areas outside its own subtree. */
  destinations: NodeWithPath[];
}

/** Returns null if the record is deleted or not on the phone. */
export async function findMoveOptions(
  connection: Connection,
  entity: 'node' | 'point',
  id: string,
): Promise<MoveOptions | null> {
  const record = await findRecord(connection, entity, id);
  const site = record && (await findRecord(connection, 'site', record.siteId));
  if (!record || record.deletedAt !== null || !site) {
    return null;
  }
  const {roots} = await getNodeTree(connection, site.id);
  const parentKind = entity === 'point' ? 'asset' : 'area';
  return {
    name: record.name,
    site,
    parentId: 'assetId' in record ? record.assetId : record.parentId,
    destinations: listNodesWithPath(roots, id).filter(
      ({node}) => node.kind === parentKind,
    ),
  };
}
