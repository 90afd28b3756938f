import {eq, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import type {Node, Technique} from '../domain/records';
import type {Connection} from './database';
import {
  actions,
  evidence,
  nodes,
  points,
  readings,
  routeRuns,
  routes,
  sites,
  syncQueue,
  type QueueItem,
} from './schema';

/** A queue item with what describes its record to the user. */
export interface QueueEntry {
  item: QueueItem;
  /** The record's name, or that of its point, route or action. Null if that has left the phone. */
  name: string | null;
  assetName: string | null;
  nodeKind: Node['kind'] | null;
  technique: Technique | null;
}

export async function listQueueEntries(
  connection: Connection,
): Promise<QueueEntry[]> {
  const {recordId} = syncQueue;
  const assets = alias(nodes, 'asset');
  return connection
    .select({
      item: syncQueue,
      name: sql<string | null>`coalesce(
        ${sites.name}, ${nodes.name}, ${points.name}, ${routes.name}, ${actions.title}
      )`,
      assetName: assets.name,
      nodeKind: nodes.kind,
      technique: readings.technique,
    })
    .from(syncQueue)
    .leftJoin(sites, eq(sites.id, recordId))
    .leftJoin(nodes, eq(nodes.id, recordId))
    .leftJoin(readings, eq(readings.id, recordId))
    .leftJoin(
      points,
      eq(points.id, sql`coalesce(${readings.pointId}, ${recordId})`),
    )
    .leftJoin(assets, eq(assets.id, points.assetId))
    .leftJoin(routeRuns, eq(routeRuns.id, recordId))
    .leftJoin(
      routes,
      eq(routes.id, sql`coalesce(${routeRuns.routeId}, ${recordId})`),
    )
    .leftJoin(evidence, eq(evidence.id, recordId))
    .leftJoin(
      actions,
      eq(actions.id, sql`coalesce(${evidence.actionId}, ${recordId})`),
    )
    .orderBy(syncQueue.position);
}
