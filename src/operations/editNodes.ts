import {v4 as createUuid} from 'uuid';
import type {AssetFields} from '../domain/assetValues';
import type {Node, Site} from '../domain/records';
import type {Session} from '../sync/session';
import {appendPoint, type PointDraft} from './editPoints';

export function createArea(
  session: Session,
  fields: Pick<Node, 'siteId' | 'parentId' | 'name'>,
): Promise<Node> {
  return session.commit(writer =>
    writer.create('node', {
      ...fields,
      id: createUuid(),
      createdAt: writer.timestamp,
      kind: 'area',
      assetType: null,
      criticality: null,
      rpm: null,
      tagCode: null,
      bearing: null,
    }),
  );
}

/** Creates the asset and its `points` in one transaction. */
export function createAsset(
  session: Session,
  site: Site,
  fields: AssetFields,
  points: PointDraft[],
): Promise<Node> {
  return session.commit(async writer => {
    const asset = await writer.create('node', {
      ...fields,
      id: createUuid(),
      siteId: site.id,
      createdAt: writer.timestamp,
      kind: 'asset',
    });
    for (const point of points) {
      await appendPoint(writer, site, asset, point);
    }
    return asset;
  });
}

export function updateNode(
  session: Session,
  nodeId: string,
  changes: Partial<AssetFields>,
): Promise<void> {
  return session.commit(writer => writer.update('node', nodeId, changes));
}

/** Marks only the node as deleted, which hides its descendants. */
export function deleteNode(session: Session, nodeId: string): Promise<void> {
  return session.commit(writer => writer.delete('node', nodeId));
}
