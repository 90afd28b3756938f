import {format} from 'date-fns/format';
import orderBy from 'lodash/orderBy';
import type {
  Action,
  Finding,
  Role,
  Status,
  SyncState,
  UpdateBodies,
} from './records';
import {hasPermission} from './roles';

export type Priority = Action['priority'];
export type ActionStatus = Action['status'];
export type ActionChanges = Omit<UpdateBodies['action'], 'updatedAt'>;

/** The server enforces the same value. */
export const MAX_EVIDENCE_COUNT = 10;

/** In ascending order of urgency. */
export const PRIORITIES: Priority[] = ['low', 'medium', 'high', 'urgent'];
export const ACTION_STATUSES: ActionStatus[] = [
  'open',
  'in_progress',
  'closed',
];

const NEXT_STATUSES: Record<ActionStatus, ActionStatus[]> = {
  open: ['closed', 'in_progress'],
  in_progress: ['open', 'closed'],
  closed: ['open'],
};

const PRIORITY_BY_STATUS: Record<Status, Priority> = {
  ok: 'medium',
  warning: 'medium',
  alarm: 'high',
};

const PRIORITY_BY_BEARING_STAGE: Record<number, Priority> = {
  2: 'medium',
  3: 'high',
  4: 'urgent',
};

/** A bearing's stage sets the priority, one level higher in alarm. Otherwise `status` does. */
export function suggestPriority(
  status: Status,
  finding: Pick<Finding, 'stage'> | null,
): Priority {
  if (!finding?.stage) {
    return PRIORITY_BY_STATUS[status];
  }
  const stageIndex = PRIORITIES.indexOf(
    PRIORITY_BY_BEARING_STAGE[finding.stage],
  );
  return PRIORITIES[stageIndex + Number(status === 'alarm')] ?? 'urgent';
}

/** Returns the local calendar day of `date` in the format of `dueDate`. */
export function toDueDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function isOverdue(
  {status, dueDate}: Pick<Action, 'status' | 'dueDate'>,
  currentTime: Date,
): boolean {
  return (
    status !== 'closed' && dueDate !== null && dueDate < toDueDate(currentTime)
  );
}

/** Sorts by priority, then due date, then age. Closed actions follow, the latest first. */
export function sortActions<
  T extends Pick<Action, 'priority' | 'dueDate' | 'createdAt' | 'closedAt'>,
>(actions: T[]): T[] {
  return orderBy(
    actions,
    [
      action => action.closedAt,
      action => PRIORITIES.indexOf(action.priority),
      action => action.dueDate,
      action => action.createdAt,
    ],
    ['desc', 'desc', 'asc', 'asc'],
  );
}

/** Closing, reopening and the closing note need `closeAction`, as on the server. */
export function canApplyChanges(
  role: Role,
  action: Pick<Action, 'status'>,
  changes: ActionChanges,
): boolean {
  const involvesClosed = [action.status, changes.status].includes('closed');
  const affectsClosing = 'status' in changes || 'closingNote' in changes;
  return (
    !(involvesClosed && affectsClosing) || hasPermission(role, 'closeAction')
  );
}

/** An edit must be later than the row that it changes, even if the phone's clock is behind. */
export function getEditTimestamp(
  action: Pick<Action, 'updatedAt'>,
  currentTimestamp: string,
): string {
  return new Date(
    Math.max(Date.parse(currentTimestamp), Date.parse(action.updatedAt) + 1),
  ).toISOString();
}

/** Returns the statuses to which `role` may move the action. The last is the usual next step. */
export function listNextStatuses(
  role: Role,
  action: Pick<Action, 'status'>,
): ActionStatus[] {
  return NEXT_STATUSES[action.status].filter(status =>
    canApplyChanges(role, action, {status}),
  );
}

/** Returns the sync state of an action and its evidence together. */
export function getOverallSyncState(action: {
  syncState: SyncState;
  waitingEvidenceCount: number;
  failedEvidenceCount: number;
}): SyncState {
  if (action.failedEvidenceCount > 0) {
    return 'failed';
  }
  return action.syncState === 'synced' && action.waitingEvidenceCount > 0
    ? 'local'
    : action.syncState;
}
