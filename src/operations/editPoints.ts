import {v4 as createUuid} from 'uuid';
import {getNextSortIndex} from '../database/tree';
import {buildNewPoint} from '../domain/pointDefaults';
import type {PointFields} from '../domain/pointValues';
import type {Node, Point, Site} from '../domain/records';
import type {RecordWriter} from '../sync/recordWriter';
import type {Session} from '../sync/session';

/** A point to create. Absent fields take the site's defaults. */
export type PointDraft = Partial<PointFields> &
  Pick<PointFields, 'name' | 'technique'>;

export async function appendPoint(
  writer: RecordWriter,
  site: Site,
  asset: Node,
  draft: PointDraft,
): Promise<Point> {
  return writer.create(
    'point',
    buildNewPoint(site, asset, {
      ...draft,
      id: createUuid(),
      createdAt: writer.timestamp,
      sortIndex: await getNextSortIndex(writer.connection, asset.id),
    }),
  );
}

export function createPoint(
  session: Session,
  site: Site,
  asset: Node,
  draft: PointDraft,
): Promise<Point> {
  return session.commit(writer => appendPoint(writer, site, asset, draft));
}

export function updatePoint(
  session: Session,
  pointId: string,
  changes: Partial<Omit<PointFields, 'technique'>>,
): Promise<void> {
  return session.commit(writer => writer.update('point', pointId, changes));
}

/** Moves the point, with its readings, to the end of another asset. */
export function movePoint(
  session: Session,
  pointId: string,
  assetId: string,
): Promise<void> {
  return session.commit(async writer => {
    const sortIndex = await getNextSortIndex(writer.connection, assetId);
    await writer.update('point', pointId, {assetId, sortIndex});
  });
}

export function deletePoint(session: Session, pointId: string): Promise<void> {
  return session.commit(writer => writer.delete('point', pointId));
}
