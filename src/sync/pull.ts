import {eq} from 'drizzle-orm';
import isEqual from 'lodash/isEqual';
import {ApiError} from '../api/ApiError';
import type {Connection} from '../database/database';
import {
  accountState,
  members,
  siteCursors,
  sites,
  type SiteCursor,
} from '../database/schema';
import type {Schemas} from '../domain/records';
import {hasPermission} from '../domain/roles';
import {requeueMatchingItems} from './queueState';
import {recoverSite} from './restore';
import {applyServerRecords} from './serverRecords';
import {revokeSite, SITE_ACCESS_LOST_CODE} from './siteData';
import type {SyncContext} from './SyncContext';

type Account = Schemas['Account'];

async function applyMembers(connection: Connection, account: Account) {
  const knownMembers = await connection
    .select()
    .from(members)
    .orderBy(members.id);
  if (!isEqual(knownMembers, account.members)) {
    await connection.delete(members);
    for (const member of account.members) {
      await connection.insert(members).values(member);
    }
  }
}

async function applyAccount(
  connection: Connection,
  account: Account,
  timestamp: string,
) {
  const {user, epoch} = account;
  const [state] = await connection.select().from(accountState);
  const wasRestored = state !== undefined && state.epoch !== epoch;
  for (const site of await connection.select().from(sites)) {
    if (wasRestored) {
      await recoverSite(connection, user, site.id, timestamp);
    }
    const canCreateAgain =
      wasRestored &&
      site.createdBy === user.id &&
      hasPermission(user.role, 'manageSites');
    const isAwaitingUpload = site.version === 0 || canCreateAgain;
    if (!user.siteIds.includes(site.id) && !isAwaitingUpload) {
      await revokeSite(connection, site.id);
    }
  }
  await requeueMatchingItems(
    connection,
    item =>
      item.failure?.code === SITE_ACCESS_LOST_CODE &&
      user.siteIds.includes(item.siteId),
  );
  await applyServerRecords(connection, {
    site: account.sites.map(({site}) => site),
  });
  await applyMembers(connection, account);
  if (state?.epoch !== epoch) {
    await connection
      .insert(accountState)
      .values({id: 1, epoch})
      .onConflictDoUpdate({target: accountState.id, set: {epoch}});
  }
}

/** Also requeues items that were refused for lack of one of `records`, as after a restore. */
async function applyPage(
  connection: Connection,
  records: Schemas['RecordSet'],
) {
  await applyServerRecords(connection, records);
  const ids = new Set(
    Object.values(records).flatMap(rows => rows.map(({id}) => id)),
  );
  await requeueMatchingItems(
    connection,
    item =>
      item.failure?.code === 'not_found' &&
      [item.recordId, ...item.dependsOn].some(id => ids.has(id)),
  );
}

function updateCursor(
  connection: Connection,
  siteId: string,
  changes: Partial<SiteCursor>,
) {
  return connection
    .update(siteCursors)
    .set(changes)
    .where(eq(siteCursors.siteId, siteId));
}

async function loadTree({api, database}: SyncContext, siteId: string) {
  const {records, syncCursor} = await api.getTree(siteId);
  await database.write(async connection => {
    await applyPage(connection, records);
    await connection
      .insert(siteCursors)
      .values({siteId, syncCursor, isHistoryLoaded: false});
  });
}

async function pullChanges(
  context: SyncContext,
  siteId: string,
  since: string,
) {
  const {records, syncCursor, hasMore} = await context.api.getChanges(
    siteId,
    since,
  );
  await context.database.write(async connection => {
    await applyPage(connection, records);
    await updateCursor(connection, siteId, {syncCursor});
  });
  if (hasMore) {
    await pullChanges(context, siteId, syncCursor);
  }
}

async function pullSite(
  context: SyncContext,
  {user}: Account,
  {site, syncCursor}: Schemas['SiteState'],
  cursor: SiteCursor | undefined,
) {
  if (!cursor) {
    return loadTree(context, site.id);
  }
  try {
    if (cursor.syncCursor !== syncCursor) {
      await pullChanges(context, site.id, cursor.syncCursor);
    }
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'sync_cursor_expired')) {
      throw error;
    }
    const timestamp = context.clock.getTime().toISOString();
    await context.database.write(async connection => {
      await recoverSite(connection, user, site.id, timestamp);
      await applyServerRecords(connection, {site: [site]});
    });
    await loadTree(context, site.id);
  }
}

/**
 * Applies `account`, then loads each of its sites or pulls the site's changes.
 * If a site fails, the others are still pulled and the first error is thrown at the end.
 */
export async function pullAccount(
  context: SyncContext,
  account: Account,
): Promise<void> {
  const {database, clock} = context;
  const cursors = await database.write(async connection => {
    await applyAccount(connection, account, clock.getTime().toISOString());
    return connection.select().from(siteCursors);
  });
  const errors: unknown[] = [];
  for (const siteState of account.sites) {
    const cursor = cursors.find(({siteId}) => siteId === siteState.site.id);
    await pullSite(context, account, siteState, cursor).catch(error =>
      errors.push(error),
    );
  }
  if (errors.length > 0) {
    throw errors[0];
  }
  const lastSyncedAt = clock.getTime().toISOString();
  await database.write(connection =>
    connection.update(accountState).set({lastSyncedAt}),
  );
}

/** Downloads the next page of a site's history, and returns the site's new cursor. */
export async function pullHistoryPage(
  {api, database}: SyncContext,
  cursor: SiteCursor,
): Promise<SiteCursor> {
  const {siteId, historyCursor} = cursor;
  const {records, nextCursor} = await api.getHistory(siteId, historyCursor);
  const changes = {
    historyCursor: nextCursor,
    isHistoryLoaded: nextCursor === null,
  };
  await database.write(async connection => {
    await applyPage(connection, records);
    await updateCursor(connection, siteId, changes);
  });
  return {...cursor, ...changes};
}
