import {and, eq, inArray} from 'drizzle-orm';
import type {Connection} from '../database/database';
import {ENTITIES, RECORD_TABLES} from '../database/records';
import {
  droppedEdits,
  serverCopies,
  siteCursors,
  sites,
  syncQueue,
} from '../database/schema';
import {listQueueItems} from '../database/syncQueue';
import {updateQueueItem} from './queueState';

export const SITE_ACCESS_LOST_CODE = 'site_access_lost';

/** Removes the site's synced rows, server copies and cursors. Records with queue items stay. */
export async function removeSyncedSiteData(
  connection: Connection,
  siteId: string,
): Promise<void> {
  for (const entity of ENTITIES) {
    const table = RECORD_TABLES[entity];
    await connection
      .delete(table)
      .where(and(eq(table.siteId, siteId), eq(table.syncState, 'synced')));
  }
  const queuedIds = connection
    .select({recordId: syncQueue.recordId})
    .from(syncQueue)
    .where(eq(syncQueue.siteId, siteId));
  await connection
    .delete(serverCopies)
    .where(inArray(serverCopies.recordId, queuedIds));
  await connection.delete(siteCursors).where(eq(siteCursors.siteId, siteId));
}

/** Handles a site that the user has lost access to. Unsynced work stays, as failed. */
export async function revokeSite(
  connection: Connection,
  siteId: string,
): Promise<void> {
  await removeSyncedSiteData(connection, siteId);
  const failure = {
    code: SITE_ACCESS_LOST_CODE,
    message: `user is not a member of site ${siteId}`,
  };
  for (const item of await listQueueItems(connection)) {
    if (item.siteId === siteId) {
      await updateQueueItem(connection, item, {
        state: 'failed',
        failure,
        nextAttemptAt: null,
      });
    }
  }
  await connection.delete(droppedEdits).where(eq(droppedEdits.siteId, siteId));
  await connection.delete(sites).where(eq(sites.id, siteId));
}
