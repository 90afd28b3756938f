import {findPointContext, type PointContext} from '../database/tree';
import type {Session} from '../sync/session';
import {useSessionLoad, type AsyncResult} from './useLiveQuery';

function loadPointContext({database}: Session, pointId: string) {
  return database.read(connection => findPointContext(connection, pointId));
}

/** Reads the point once, so that its deletion on another phone cannot discard a measurement. */
export function usePointSnapshot(
  pointId: string,
): AsyncResult<PointContext | null> {
  return useSessionLoad(loadPointContext, pointId);
}
