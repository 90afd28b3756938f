/** One table per synced entity. There are no foreign keys, since rows arrive in any order. */
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {
  Action,
  Evidence,
  Node,
  Point,
  Reading,
  RouteRun,
  Site,
  SyncState,
} from '../../domain/records';

const defineBoolean = () => integer({mode: 'boolean'}).notNull();
const defineEnum = <T extends string | null>() =>
  text().$type<NonNullable<T>>();
const defineJson = <T>() => text({mode: 'json'}).$type<NonNullable<T>>();

const recordColumns = {
  id: text().primaryKey(),
  siteId: text().notNull(),
  version: integer().notNull(),
  deletedAt: text(),
  syncState: defineEnum<SyncState>().notNull(),
};

const authoredRecordColumns = {
  ...recordColumns,
  createdBy: text().notNull(),
  createdAt: text().notNull(),
};

export const sites = sqliteTable('site', {
  ...authoredRecordColumns,
  name: text().notNull(),
  diagnosticsEnabled: defineBoolean(),
  alarmDefaults: defineJson<Site['alarmDefaults']>().notNull(),
});

export const nodes = sqliteTable(
  'node',
  {
    ...authoredRecordColumns,
    parentId: text(),
    kind: defineEnum<Node['kind']>().notNull(),
    name: text().notNull(),
    assetType: defineEnum<Node['assetType']>(),
    criticality: integer(),
    rpm: real(),
    tagCode: text(),
    bearing: defineJson<Node['bearing']>(),
  },
  table => [index('node_site').on(table.siteId)],
);

export const points = sqliteTable(
  'point',
  {
    ...authoredRecordColumns,
    assetId: text().notNull(),
    name: text().notNull(),
    technique: defineEnum<Point['technique']>().notNull(),
    axis: defineEnum<Point['axis']>().notNull(),
    unit: text().notNull(),
    warn: real(),
    alarm: real(),
    lowWarn: real(),
    lowAlarm: real(),
    adHoc: defineBoolean(),
    fmax: integer().$type<NonNullable<Point['fmax']>>(),
    lines: integer().$type<NonNullable<Point['lines']>>(),
    rpm: real(),
    bearing: defineJson<Point['bearing']>(),
    locationNote: text(),
    baselineReadingId: text(),
    sortIndex: integer().notNull(),
  },
  table => [
    index('point_site').on(table.siteId),
    index('point_asset').on(table.assetId),
  ],
);

export const routes = sqliteTable('route', {
  ...authoredRecordColumns,
  name: text().notNull(),
  pointIds: defineJson<string[]>().notNull(),
  intervalDays: integer().notNull(),
});

export const routeRuns = sqliteTable(
  'routeRun',
  {
    ...recordColumns,
    routeId: text().notNull(),
    userId: text().notNull(),
    startedAt: text().notNull(),
    finishedAt: text(),
    pointIds: defineJson<string[]>().notNull(),
    skipped: defineJson<string[]>().notNull(),
    skipReasons: defineJson<RouteRun['skipReasons']>().notNull(),
  },
  table => [
    index('routeRun_route').on(table.routeId, table.finishedAt),
    index('routeRun_user').on(table.userId, table.finishedAt),
  ],
);

export const readings = sqliteTable(
  'reading',
  {
    ...recordColumns,
    pointId: text().notNull(),
    userId: text().notNull(),
    routeRunId: text(),
    takenAt: text().notNull(),
    technique: defineEnum<Reading['technique']>().notNull(),
    overall: real(),
    unit: text().notNull(),
    status: defineEnum<Reading['status']>().notNull(),
    offRoute: defineBoolean(),
    sensorId: text(),
    fmax: integer().$type<NonNullable<Reading['fmax']>>(),
    lines: integer().$type<NonNullable<Reading['lines']>>(),
    sampleRate: integer(),
    waveformKey: text(),
    spectrumKey: text(),
    photoKey: text(),
    fields: defineJson<Reading['fields']>().notNull(),
    metrics: defineJson<Reading['metrics']>(),
    qualityFlags: defineJson<Reading['qualityFlags']>().notNull(),
    exclusionReason: defineEnum<Reading['exclusionReason']>(),
    assessedAt: text(),
    findings: defineJson<Reading['findings']>().notNull(),
    skippedChecks: defineJson<Reading['skippedChecks']>().notNull(),
  },
  table => [
    index('reading_point').on(table.pointId, table.takenAt, table.id),
    index('reading_routeRun').on(table.routeRunId),
  ],
);

export const actions = sqliteTable(
  'action',
  {
    ...authoredRecordColumns,
    assetId: text().notNull(),
    pointId: text(),
    title: text().notNull(),
    description: text().notNull(),
    priority: defineEnum<Action['priority']>().notNull(),
    status: defineEnum<Action['status']>().notNull(),
    assigneeId: text(),
    dueDate: text(),
    closingNote: text(),
    closedAt: text(),
    updatedAt: text().notNull(),
  },
  table => [
    index('action_site').on(table.siteId, table.status),
    index('action_asset').on(table.assetId),
  ],
);

export const evidence = sqliteTable(
  'evidence',
  {
    ...authoredRecordColumns,
    actionId: text().notNull(),
    kind: defineEnum<Evidence['kind']>().notNull(),
    mediaKey: text(),
    readingId: text(),
    caption: text(),
  },
  table => [index('evidence_action').on(table.actionId)],
);

export const members = sqliteTable('member', {
  id: text().primaryKey(),
  displayName: text().notNull(),
  isActive: defineBoolean(),
  siteIds: defineJson<string[]>().notNull(),
});
