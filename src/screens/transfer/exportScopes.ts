import type {Connection} from '../../database/database';
import {findRecord} from '../../database/records';
import {findNodePath} from '../../database/tree';
import {joinParts} from '../../i18n/format';

export interface ExportScope {
  level: 'point' | 'asset' | 'site';
  name: string;
  siteId: string;
  assetId: string | null;
  pointId: string | null;
}

export interface ScopeIds {
  siteId: string;
  assetId?: string;
  pointId?: string;
}

/** Returns the scopes from the narrowest to the site, or null if a record is deleted. */
export async function listExportScopes(
  connection: Connection,
  ids: ScopeIds,
): Promise<ExportScope[] | null> {
  const point = ids.pointId
    ? await findRecord(connection, 'point', ids.pointId)
    : null;
  const assetId = point?.assetId ?? ids.assetId;
  const asset = assetId
    ? (await findNodePath(connection, assetId))?.at(-1)
    : null;
  const site = await findRecord(
    connection,
    'site',
    asset?.siteId ?? ids.siteId,
  );
  if (
    !site ||
    (assetId && !asset) ||
    (ids.pointId && point?.deletedAt !== null)
  ) {
    return null;
  }
  const siteScope: ExportScope = {
    level: 'site',
    name: site.name,
    siteId: site.id,
    assetId: null,
    pointId: null,
  };
  if (!asset) {
    return [siteScope];
  }
  const assetScope: ExportScope = {
    ...siteScope,
    level: 'asset',
    name: asset.name,
    assetId: asset.id,
  };
  if (!point) {
    return [assetScope, siteScope];
  }
  const name = joinParts([asset.name, point.name]);
  return [
    {...assetScope, level: 'point', name, pointId: point.id},
    assetScope,
    siteScope,
  ];
}
