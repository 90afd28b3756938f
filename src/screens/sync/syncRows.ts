import partition from 'lodash/partition';
import type {QueueEntry} from '../../database/queueEntries';
import {listDependants} from '../../sync/dependencies';

export type SyncRow = {key: string} & (
  | {kind: 'header'; section: 'failed' | 'waiting'; count: number}
  | {kind: 'failed'; entry: QueueEntry}
  | {
      kind: 'waiting';
      entry: QueueEntry;
      /** True if the item cannot be sent before a failed one. */
      isBlocked: boolean;
      isFirst: boolean;
      isLast: boolean;
    }
);

function prependHeader(
  section: 'failed' | 'waiting',
  rows: SyncRow[],
): SyncRow[] {
  return rows.length === 0
    ? []
    : [{key: section, kind: 'header', section, count: rows.length}, ...rows];
}

/** Returns the failed items, then the waiting ones, each in upload order under a header. */
export function buildSyncRows(entries: QueueEntry[]): SyncRow[] {
  const [failed, waiting] = partition(
    entries,
    ({item}) => item.state === 'failed',
  );
  const blockedItems = new Set(
    listDependants(
      entries.map(({item}) => item),
      failed.map(({item}) => item),
    ),
  );
  return [
    ...prependHeader(
      'failed',
      failed.map(entry => ({
        key: entry.item.mutationId,
        kind: 'failed',
        entry,
      })),
    ),
    ...prependHeader(
      'waiting',
      waiting.map((entry, index) => ({
        key: entry.item.mutationId,
        kind: 'waiting',
        entry,
        isBlocked: blockedItems.has(entry.item),
        isFirst: index === 0,
        isLast: index === waiting.length - 1,
      })),
    ),
  ];
}
