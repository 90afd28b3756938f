import {v4 as createUuid} from 'uuid';
import type {Site} from '../domain/records';
import type {Session} from '../sync/session';

export function createSite(session: Session, name: string): Promise<Site> {
  return session.commit(writer =>
    writer.create('site', {
      id: createUuid(),
      name: name.trim(),
      diagnosticsEnabled: false,
      alarmDefaults: [],
      createdAt: writer.timestamp,
    }),
  );
}

export async function renameSite(
  session: Session,
  site: Site,
  name: string,
): Promise<void> {
  if (name.trim() !== site.name) {
    await session.commit(writer =>
      writer.update('site', site.id, {name: name.trim()}),
    );
  }
}
