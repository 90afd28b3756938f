import {and, eq} from 'drizzle-orm';
import type {Connection} from '../database/database';
import {ENTITIES, RECORD_TABLES} from '../database/records';
import {siteCursors, sites} from '../database/schema';
import {listQueueItems} from '../database/syncQueue';
import {updateQueueItem} from './queueState';

/** Removes the site's synced rows and its cursors. Records with queue items stay. */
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
  await connection.delete(siteCursors).where(eq(siteCursors.siteId, siteId));
}

/** Handles a site that the user has lost access to. Unsynced work stays, as failed. */
export async function revokeSite(
  connection: Connection,
  siteId: string,
): Promise<void> {
  await removeSyncedSiteData(connection, siteId);
  const failure = {
    code: 'site_access_lost',
    message: `user is not a member of site ${siteId}`,
  };
  for (const item of await listQueueItems(connection)) {
    if (item.siteId === siteId) {
      await updateQueueItem(connection, item, {state: 'failed', failure});
    }
  }
  await connection.delete(sites).where(eq(sites.id, siteId));
}
