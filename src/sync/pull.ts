import {eq, gt} from 'drizzle-orm';
import isEqual from 'lodash/isEqual';
import type {Connection} from '../database/database';
import {
  accountState,
  members,
  siteCursors,
  sites,
  type SiteCursor,
} from '../database/schema';
import type {Schemas} from '../domain/records';
import {applyServerRecords} from './serverRecords';
import {revokeSite} from './siteData';
import type {SyncContext} from './SyncContext';

type Account = Schemas['Account'];

async function applyAccount(connection: Connection, account: Account) {
  const knownSites = await connection
    .select()
    .from(sites)
    .where(gt(sites.version, 0));
  for (const {id} of knownSites) {
    if (!account.user.siteIds.includes(id)) {
      await revokeSite(connection, id);
    }
  }
  await applyServerRecords(connection, {
    site: account.sites.map(({site}) => site),
  });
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

async function loadTree(context: SyncContext, siteId: string, epoch: string) {
  const {records, syncCursor} = await context.api.getTree(siteId);
  await context.database.write(async connection => {
    await applyServerRecords(connection, records);
    await connection
      .insert(siteCursors)
      .values({siteId, epoch, syncCursor, isHistoryLoaded: false});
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
    await applyServerRecords(connection, records);
    await updateCursor(connection, siteId, {syncCursor});
  });
  if (hasMore) {
    await pullChanges(context, siteId, syncCursor);
  }
}

/** Applies `account`, then loads each of its sites or pulls the site's changes. */
export async function pullAccount(
  context: SyncContext,
  account: Account,
): Promise<void> {
  const {database, clock} = context;
  const cursors = await database.write(async connection => {
    await applyAccount(connection, account);
    return connection.select().from(siteCursors);
  });
  for (const {site, syncCursor} of account.sites) {
    const cursor = cursors.find(({siteId}) => siteId === site.id);
    if (!cursor) {
      await loadTree(context, site.id, account.epoch);
    } else if (cursor.syncCursor !== syncCursor) {
      await pullChanges(context, site.id, cursor.syncCursor);
    }
  }
  const state = {id: 1, lastSyncedAt: clock.getTime().toISOString()};
  await database.write(connection =>
    connection
      .insert(accountState)
      .values(state)
      .onConflictDoUpdate({target: accountState.id, set: state}),
  );
}

/** Downloads one page of a site's history. Returns false if every site has all of its own. */
export async function pullHistoryPage(context: SyncContext): Promise<boolean> {
  const [cursor] = await context.database.read(connection =>
    connection
      .select()
      .from(siteCursors)
      .where(eq(siteCursors.isHistoryLoaded, false))
      .limit(1),
  );
  if (!cursor) {
    return false;
  }
  const {siteId, historyCursor} = cursor;
  const {records, nextCursor} = await context.api.getHistory(
    siteId,
    historyCursor,
  );
  await context.database.write(async connection => {
    await applyServerRecords(connection, records);
    await updateCursor(connection, siteId, {
      historyCursor: nextCursor,
      isHistoryLoaded: nextCursor === null,
    });
  });
  return true;
}
