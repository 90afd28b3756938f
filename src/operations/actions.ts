import {eq} from 'drizzle-orm';
import isEmpty from 'lodash/isEmpty';
import {v4 as createUuid} from 'uuid';
import type {DroppedEdit} from '../database/actions';
import {getRecord} from '../database/records';
import {droppedEdits} from '../database/schema';
import type {Connection} from '../database/database';
import {
  getEditTimestamp,
  type ActionChanges,
  type ActionStatus,
} from '../domain/actions';
import type {Action} from '../domain/records';
import type {RecordWriter} from '../sync/recordWriter';
import type {Session} from '../sync/session';
import {buildReadingContent, insertEvidence} from './evidence';

export type NewAction = Pick<
  Action,
  | 'siteId'
  | 'assetId'
  | 'pointId'
  | 'title'
  | 'description'
  | 'priority'
  | 'assigneeId'
  | 'dueDate'
>;

/** Creates an open action, with the reading `readingId` as its first evidence. */
export function raiseAction(
  session: Session,
  fields: NewAction,
  readingId: string | null,
): Promise<Action> {
  return session.commit(async writer => {
    const action = await writer.create('action', {
      ...fields,
      id: createUuid(),
      status: 'open',
      closingNote: null,
      closedAt: null,
      createdAt: writer.timestamp,
      updatedAt: writer.timestamp,
    });
    if (readingId !== null) {
      await insertEvidence(writer, action, buildReadingContent(readingId));
    }
    return action;
  });
}

async function writeChanges(
  writer: RecordWriter,
  actionId: string,
  changes: ActionChanges,
) {
  const action = await getRecord(writer.connection, 'action', actionId);
  await writer.update('action', actionId, {
    ...changes,
    updatedAt: getEditTimestamp(action, writer.timestamp),
  });
}

/** Empty `changes` are not sent, since they would still supersede another user's edit. */
export async function editAction(
  session: Session,
  actionId: string,
  changes: ActionChanges,
): Promise<void> {
  if (!isEmpty(changes)) {
    await session.commit(writer => writeChanges(writer, actionId, changes));
  }
}

/** Only a closed action has a `closingNote`, so reopening clears it. */
export function setActionStatus(
  session: Session,
  actionId: string,
  status: ActionStatus,
  closingNote: string | null = null,
): Promise<void> {
  return session.commit(writer =>
    writeChanges(writer, actionId, {
      status,
      closedAt: status === 'closed' ? writer.timestamp : null,
      closingNote,
    }),
  );
}

async function deleteDroppedEdit(connection: Connection, edit: DroppedEdit) {
  await connection
    .delete(droppedEdits)
    .where(eq(droppedEdits.mutationId, edit.mutationId));
}

export function reapplyDroppedEdit(
  session: Session,
  edit: DroppedEdit,
): Promise<void> {
  return session.commit(async writer => {
    await deleteDroppedEdit(writer.connection, edit);
    await writeChanges(writer, edit.action.id, edit.changes);
  });
}

export function dismissDroppedEdit(
  session: Session,
  edit: DroppedEdit,
): Promise<void> {
  return session.database.write(connection =>
    deleteDroppedEdit(connection, edit),
  );
}
