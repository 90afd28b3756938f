import {eq, max} from 'drizzle-orm';
import {v4 as createUuid} from 'uuid';
import {getRecord} from '../database/records';
import {points} from '../database/schema';
import {buildNewPoint} from '../domain/pointDefaults';
import type {Node, Point} from '../domain/records';
import type {Session} from '../sync/session';

export type AdHocPointInput = Pick<
  Point,
  'name' | 'technique' | 'axis' | 'unit'
>;

/** `axis` applies to a vibration point only, and `unit` to a process point. */
export function createAdHocPoint(
  session: Session,
  asset: Node,
  {name, technique, axis, unit}: AdHocPointInput,
): Promise<Point> {
  return session.commit(async writer => {
    const site = await getRecord(writer.connection, 'site', asset.siteId);
    const [{lastSortIndex}] = await writer.connection
      .select({lastSortIndex: max(points.sortIndex)})
      .from(points)
      .where(eq(points.assetId, asset.id));
    return writer.create(
      'point',
      buildNewPoint(site, asset, {
        id: createUuid(),
        createdAt: writer.timestamp,
        name: name.trim(),
        technique,
        adHoc: true,
        sortIndex: (lastSortIndex ?? -1) + 1,
        ...(technique === 'vibration' && {axis}),
        ...(technique === 'process' && {unit: unit.trim()}),
      }),
    );
  });
}
