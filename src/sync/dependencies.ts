import type {QueueItem} from '../database/schema';

/**
 * Returns the items of the ordered `queue` that cannot be sent before `blockers`:
 * later items of the same record, and items that refer to a record whose create is blocked.
 */
export function listDependants(
  queue: QueueItem[],
  blockers: QueueItem[],
): QueueItem[] {
  const blockerPositions = new Set(blockers.map(item => item.position));
  const blockedRecordIds = new Set<string>();
  const missingRecordIds = new Set<string>();
  const dependants: QueueItem[] = [];
  for (const item of queue) {
    const isBlocker = blockerPositions.has(item.position);
    const isDependant =
      blockedRecordIds.has(item.recordId) ||
      item.dependsOn.some(id => missingRecordIds.has(id));
    if (isDependant && !isBlocker) {
      dependants.push(item);
    }
    if (isDependant || isBlocker) {
      blockedRecordIds.add(item.recordId);
      if (item.operation === 'create') {
        missingRecordIds.add(item.recordId);
      }
    }
  }
  return dependants;
}
