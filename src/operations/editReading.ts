import {getRecord} from '../database/records';
import type {Reading} from '../domain/records';
import {PermissionError} from '../domain/roles';
import type {Session} from '../sync/session';
import {deleteOrWithdrawRecord} from './deleteOrWithdrawRecord';

/** A null `exclusionReason` makes the reading count again. */
export function setReadingExclusion(
  session: Session,
  readingId: string,
  exclusionReason: Reading['exclusionReason'],
): Promise<void> {
  return session.commit(writer =>
    writer.update('reading', readingId, {exclusionReason}),
  );
}

/** Throws if the reading has synced and `canDeleteSynced` is false. */
export function deleteReading(
  session: Session,
  readingId: string,
  canDeleteSynced: boolean,
): Promise<void> {
  return session.commit(async writer => {
    const {version} = await getRecord(writer.connection, 'reading', readingId);
    if (version > 0 && !canDeleteSynced) {
      throw new PermissionError(
        `reading ${readingId} has synced, so only an admin can delete it`,
      );
    }
    await deleteOrWithdrawRecord(writer, 'reading', readingId, canDeleteSynced);
  });
}
