import {v4 as createUuid} from 'uuid';
import {listEvidence} from '../database/evidence';
import {MAX_EVIDENCE_COUNT} from '../domain/actions';
import type {Action, Evidence} from '../domain/records';
import {createMediaFile} from '../sync/media';
import type {RecordWriter} from '../sync/recordWriter';
import type {Session} from '../sync/session';
import {deleteOrWithdrawRecord} from './deleteOrWithdrawRecord';

export type EvidenceSource = {jpeg: Uint8Array} | {readingId: string};

type EvidenceContent = Pick<Evidence, 'kind' | 'mediaKey' | 'readingId'>;
type ActionKey = Pick<Action, 'id' | 'siteId'>;

export class EvidenceLimitError extends Error {}

export function buildReadingContent(readingId: string): EvidenceContent {
  return {kind: 'reading', mediaKey: null, readingId};
}

/** Writes a photo's file first, so that committed evidence never names a missing file. */
async function prepareContent(
  session: Session,
  siteId: string,
  source: EvidenceSource,
): Promise<EvidenceContent> {
  if ('readingId' in source) {
    return buildReadingContent(source.readingId);
  }
  const mediaKey = await createMediaFile(session, siteId, 'photo', source.jpeg);
  return {kind: 'photo', mediaKey, readingId: null};
}

/** Does nothing for a reading that the action already holds. */
export async function insertEvidence(
  writer: RecordWriter,
  action: ActionKey,
  content: EvidenceContent,
): Promise<void> {
  const entries = await listEvidence(writer.connection, action.id);
  const {readingId} = content;
  if (readingId && entries.some(({item}) => item.readingId === readingId)) {
    return;
  }
  if (entries.length >= MAX_EVIDENCE_COUNT) {
    throw new EvidenceLimitError(
      `action ${action.id} already has ${MAX_EVIDENCE_COUNT} evidence items`,
    );
  }
  await writer.create('evidence', {
    ...content,
    id: createUuid(),
    siteId: action.siteId,
    actionId: action.id,
    caption: null,
    createdAt: writer.timestamp,
  });
}

export async function addEvidence(
  session: Session,
  action: ActionKey,
  source: EvidenceSource,
): Promise<void> {
  const content = await prepareContent(session, action.siteId, source);
  await session.commit(writer => insertEvidence(writer, action, content));
}

/** Keeps the item's caption and position. */
export async function replaceEvidence(
  session: Session,
  item: Pick<Evidence, 'id' | 'siteId'>,
  source: EvidenceSource,
): Promise<void> {
  const content = await prepareContent(session, item.siteId, source);
  await session.commit(writer => writer.update('evidence', item.id, content));
}

export function setEvidenceCaption(
  session: Session,
  evidenceId: string,
  caption: string | null,
): Promise<void> {
  return session.commit(writer =>
    writer.update('evidence', evidenceId, {caption}),
  );
}

export function removeEvidence(
  session: Session,
  evidenceId: string,
): Promise<void> {
  return session.commit(writer =>
    deleteOrWithdrawRecord(writer, 'evidence', evidenceId, true),
  );
}
