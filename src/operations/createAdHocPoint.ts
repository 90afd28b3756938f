import {v4 as createUuid} from 'uuid';
import {getRecord} from '../database/records';
import {getNextSortIndex} from '../database/tree';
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
    return writer.create(
      'point',
      buildNewPoint(site, asset, {
        id: createUuid(),
        createdAt: writer.timestamp,
        name: name.trim(),
        technique,
        adHoc: true,
        sortIndex: await getNextSortIndex(writer.connection, asset.id),
        ...(technique === 'vibration' && {axis}),
        ...(technique === 'process' && {unit: unit.trim()}),
      }),
    );
  });
}
