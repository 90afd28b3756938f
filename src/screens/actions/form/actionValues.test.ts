import {getActionChanges} from './actionValues';

const INITIAL_VALUES = {
  assetId: 'pump',
  title: 'Replace bearing',
  description: '',
  priority: 'high',
  assigneeId: null,
  dueDate: '2026-03-09',
  closingNote: 'Replaced',
};

it.each([
  ['only the changed field', {priority: 'low'}, {priority: 'low'}],
  ['nothing for surrounding spaces', {title: ' Replace bearing '}, {}],
  ['null for a cleared due date', {dueDate: null}, {dueDate: null}],
  ['null for a cleared closing note', {closingNote: ' '}, {closingNote: null}],
  [
    'no point with another asset',
    {assetId: 'fan'},
    {assetId: 'fan', pointId: null},
  ],
])('returns %s', (_, editedValues, expected) => {
  expect(
    getActionChanges(INITIAL_VALUES, {...INITIAL_VALUES, ...editedValues}),
  ).toEqual(expected);
});
