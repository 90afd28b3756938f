import {
  and,
  count,
  eq,
  getTableColumns,
  isNull,
  ne,
  type SQL,
} from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import {sortActions, type ActionStatus} from '../domain/actions';
import type {Action, UpdateBodies} from '../domain/records';
import type {Connection} from './database';
import {actions, droppedEdits, evidence, nodes} from './schema';

/** An action with what its list item shows of other records. */
export interface ActionSummary extends Action {
  assetName: string | null;
  assetTagCode: string | null;
  evidenceCount: number;
  waitingEvidenceCount: number;
  failedEvidenceCount: number;
}

/** An edit of this user that lost to a later edit. */
export interface DroppedEdit {
  mutationId: string;
  changes: UpdateBodies['action'];
  action: Action;
}

const isUnclosed = ne(actions.status, 'closed');

async function listActionSummaries(
  connection: Connection,
  filter: SQL | undefined,
): Promise<ActionSummary[]> {
  const countEvidence = (condition: SQL) =>
    connection.$count(
      evidence,
      and(eq(evidence.actionId, actions.id), condition),
    );
  const summaries = await connection
    .select({
      ...getTableColumns(actions),
      assetName: nodes.name,
      assetTagCode: nodes.tagCode,
      evidenceCount: countEvidence(isNull(evidence.deletedAt)),
      waitingEvidenceCount: countEvidence(ne(evidence.syncState, 'synced')),
      failedEvidenceCount: countEvidence(eq(evidence.syncState, 'failed')),
    })
    .from(actions)
    .leftJoin(nodes, eq(nodes.id, actions.assetId))
    .where(and(filter, isNull(actions.deletedAt)));
  return sortActions(summaries);
}

/** Returns the site's actions that are open or in progress, most urgent first. */
export function listOpenActions(
  connection: Connection,
  siteId: string,
): Promise<ActionSummary[]> {
  return listActionSummaries(
    connection,
    and(eq(actions.siteId, siteId), isUnclosed),
  );
}

/** Returns the asset's actions that are open or in progress, most urgent first. */
export function listOpenAssetActions(
  connection: Connection,
  assetId: string,
): Promise<ActionSummary[]> {
  return listActionSummaries(
    connection,
    and(eq(actions.assetId, assetId), isUnclosed),
  );
}

export function listActionsByStatus(
  connection: Connection,
  siteId: string,
  status: ActionStatus,
): Promise<ActionSummary[]> {
  return listActionSummaries(
    connection,
    and(eq(actions.siteId, siteId), eq(actions.status, status)),
  );
}

export async function findActionSummary(
  connection: Connection,
  actionId: string,
): Promise<ActionSummary | null> {
  const [summary] = await listActionSummaries(
    connection,
    eq(actions.id, actionId),
  );
  return summary ?? null;
}

export async function countActionsByStatus(
  connection: Connection,
  siteId: string,
): Promise<Record<ActionStatus, number>> {
  const rows = await connection
    .select({status: actions.status, actionCount: count()})
    .from(actions)
    .where(and(eq(actions.siteId, siteId), isNull(actions.deletedAt)))
    .groupBy(actions.status);
  const counts = {open: 0, in_progress: 0, closed: 0};
  for (const {status, actionCount} of rows) {
    counts[status] = actionCount;
  }
  return counts;
}

export async function listDroppedEdits(
  connection: Connection,
  siteId: string,
): Promise<DroppedEdit[]> {
  const {mutationId, changes} = droppedEdits;
  const edits = await connection
    .select({mutationId, changes, action: actions})
    .from(droppedEdits)
    .innerJoin(actions, eq(actions.id, droppedEdits.actionId))
    .where(and(eq(droppedEdits.siteId, siteId), isNull(actions.deletedAt)));
  return sortBy(edits, edit => edit.changes.updatedAt);
}
