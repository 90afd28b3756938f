import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {
  Entity,
  MediaKind,
  MediaReference,
  ServerRecord,
  SyncState,
  UpdateBodies,
} from '../../domain/records';

export type Operation = 'create' | 'update' | 'delete';

export interface SyncFailure {
  /** The server's error code, or a code of the app such as `unreachable`. */
  code: string;
  message: string;
}

export const syncQueue = sqliteTable(
  'syncQueue',
  {
    position: integer().primaryKey({autoIncrement: true}),
    mutationId: text().notNull(),
    siteId: text().notNull(),
    entity: text().$type<Entity>().notNull(),
    recordId: text().notNull(),
    operation: text().$type<Operation>().notNull(),
    path: text().notNull(),
    body: text({mode: 'json'}).$type<object>(),
    media: text({mode: 'json'}).$type<MediaReference[]>().notNull(),
    /** Ids of the records that must exist on the server first. */
    dependsOn: text({mode: 'json'}).$type<string[]>().notNull(),
    state: text().$type<Exclude<SyncState, 'synced'>>().notNull(),
    /** True once a request may have reached the server. */
    wasAttempted: integer({mode: 'boolean'}).notNull().default(false),
    failureCount: integer().notNull().default(0),
    nextAttemptAt: text(),
    failure: text({mode: 'json'}).$type<SyncFailure>(),
    createdAt: text().notNull(),
  },
  table => [
    index('syncQueue_record').on(table.recordId),
    index('syncQueue_state').on(table.state),
  ],
);

export type QueueItem = typeof syncQueue.$inferSelect;

/** The latest server row of each record that has queue items. */
export const serverCopies = sqliteTable('serverCopy', {
  recordId: text().primaryKey(),
  version: integer().notNull(),
  record: text({mode: 'json'}).$type<ServerRecord>().notNull(),
});

/** Action edits that lost to a later edit, kept until the author applies or dismisses them. */
export const droppedEdits = sqliteTable('droppedEdit', {
  mutationId: text().primaryKey(),
  siteId: text().notNull(),
  actionId: text().notNull(),
  changes: text({mode: 'json'}).$type<UpdateBodies['action']>().notNull(),
});

/** A site has a row once its tree has been loaded. */
export const siteCursors = sqliteTable('siteCursor', {
  siteId: text().primaryKey(),
  syncCursor: text().notNull(),
  historyCursor: text(),
  isHistoryLoaded: integer({mode: 'boolean'}).notNull(),
});

export type SiteCursor = typeof siteCursors.$inferSelect;

/** A single row, which exists once the account has been loaded. */
export const accountState = sqliteTable('accountState', {
  id: integer().primaryKey(),
  /** The server's epoch, which changes when its database is restored. */
  epoch: text().notNull(),
  lastSyncedAt: text(),
});

export const mediaFiles = sqliteTable('mediaFile', {
  key: text().primaryKey(),
  siteId: text().notNull(),
  kind: text().$type<MediaKind>().notNull(),
  sizeBytes: integer().notNull(),
  isUploaded: integer({mode: 'boolean'}).notNull(),
  lastUsedAt: text().notNull(),
});

export type MediaFile = typeof mediaFiles.$inferSelect;
