import openApi from '../../server/openapi.json';
import {
  canApplyChanges,
  getEditTimestamp,
  getOverallSyncState,
  isOverdue,
  listNextStatuses,
  PRIORITIES,
  sortActions,
  suggestPriority,
} from './actions';

it("lists the server's priorities", () => {
  expect(PRIORITIES).toEqual(openApi.components.schemas.Priority.enum);
});

it.each([
  ['ok', null, 'medium'],
  ['alarm', null, 'high'],
  ['alarm', {stage: null}, 'high'],
  ['ok', {stage: 2}, 'medium'],
  ['warning', {stage: 3}, 'high'],
  ['alarm', {stage: 3}, 'urgent'],
  ['ok', {stage: 4}, 'urgent'],
  ['alarm', {stage: 4}, 'urgent'],
])('suggests for status %s and finding %j: %s', (status, finding, expected) => {
  expect(suggestPriority(status, finding)).toBe(expected);
});

describe('sortActions', () => {
  const action = {
    priority: 'medium',
    dueDate: null,
    createdAt: '2026-03-01T08:00:00.000Z',
    closedAt: null,
  };

  it.each([
    [
      'a higher priority before an earlier due date',
      {priority: 'urgent'},
      {dueDate: '2026-01-01'},
    ],
    [
      'the earlier due date first',
      {dueDate: '2026-03-02'},
      {dueDate: '2026-03-09'},
    ],
    ['a due date before none', {dueDate: '2026-03-09'}, {}],
    ['the older action first', {}, {createdAt: '2026-03-02T08:00:00.000Z'}],
    [
      'the latest closed action first',
      {closedAt: '2026-03-09T08:00:00.000Z'},
      {closedAt: '2026-03-02T08:00:00.000Z', priority: 'urgent'},
    ],
  ])('puts %s', (_, firstFields, secondFields) => {
    const first = {...action, ...firstFields};
    const second = {...action, ...secondFields};

    expect(sortActions([second, first])).toEqual([first, second]);
  });
});

it.each([
  ['open', '2026-03-09', true],
  ['open', '2026-03-10', false],
  ['open', null, false],
  ['closed', '2026-03-09', false],
])(
  'late on 10 March, an action that is %s and due %s is overdue: %s',
  (status, dueDate, expected) => {
    expect(isOverdue({status, dueDate}, new Date(2026, 2, 10, 23, 59))).toBe(
      expected,
    );
  },
);

it.each([
  ['technician', 'open', ['in_progress']],
  ['technician', 'in_progress', ['open']],
  ['technician', 'closed', []],
  ['analyst', 'in_progress', ['open', 'closed']],
  ['analyst', 'closed', ['open']],
])('lets a %s move an action from %s to %j', (role, status, expected) => {
  expect(listNextStatuses(role, {status})).toEqual(expected);
});

it('lets a technician edit the title of a closed action', () => {
  expect(canApplyChanges('technician', {status: 'closed'}, {title: 'A'})).toBe(
    true,
  );
});

describe('getEditTimestamp', () => {
  const action = {updatedAt: '2026-03-01T08:00:00.000Z'};

  it('returns the current time when it is later than the row', () => {
    expect(getEditTimestamp(action, '2026-03-01T09:00:00.000Z')).toBe(
      '2026-03-01T09:00:00.000Z',
    );
  });

  it("returns 1 ms after the row when the phone's clock is behind", () => {
    expect(getEditTimestamp(action, '2026-03-01T07:00:00.000Z')).toBe(
      '2026-03-01T08:00:00.001Z',
    );
  });
});

it.each([
  [0, 0, 'synced'],
  [1, 0, 'local'],
  [2, 1, 'failed'],
])(
  'a synced action with %i waiting and %i failed evidence items is %s',
  (waitingEvidenceCount, failedEvidenceCount, expected) => {
    expect(
      getOverallSyncState({
        syncState: 'synced',
        waitingEvidenceCount,
        failedEvidenceCount,
      }),
    ).toBe(expected);
  },
);
