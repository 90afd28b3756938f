import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import {v4 as createUuid} from 'uuid';
import type {Route} from '../domain/records';
import type {Session} from '../sync/session';

export type RouteInput = Pick<Route, 'name' | 'intervalDays' | 'pointIds'>;

export function createRoute(
  session: Session,
  siteId: string,
  input: RouteInput,
): Promise<Route> {
  return session.commit(writer =>
    writer.create('route', {
      ...input,
      id: createUuid(),
      siteId,
      createdAt: writer.timestamp,
    }),
  );
}

/** Sends the fields of `input` that differ from `route`, the version that the user edited. */
export function updateRoute(
  session: Session,
  route: Route,
  input: RouteInput,
): Promise<void> {
  const changes = pickBy(
    input,
    (value, field) => !isEqual(value, route[field as keyof RouteInput]),
  );
  return session.commit(writer => writer.update('route', route.id, changes));
}

export function deleteRoute(session: Session, routeId: string): Promise<void> {
  return session.commit(writer => writer.delete('route', routeId));
}
