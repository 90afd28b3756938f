import {
  buildAsset,
  buildPoint,
  buildPointReading,
  buildSite,
} from '../../dev/builders';
import {listAttentionCandidates, rankAttentionItems} from './attention';
import {buildSiteTree} from './tree';

const SITE = buildSite();

function createFinding(fields) {
  return {stage: null, confidence: 0.9, dismissedAt: null, ...fields};
}

/** `values` are the point's weekly readings, oldest first. */
function createMachine(
  name,
  {values, findings = [], criticality = 3, limits = {}},
) {
  const asset = {...buildAsset(SITE, {name, criticality}), deletedAt: null};
  const point = {...buildPoint(asset, limits), deletedAt: null};
  const trend = values.map((overall, week) => ({
    overall,
    takenAt: new Date(2026, 0, 1 + 7 * week).toISOString(),
  }));
  return {
    asset,
    point,
    trend,
    latestReading: buildPointReading(point, {...trend.at(-1), findings}),
  };
}

function rankNames(optionsByName) {
  const machines = Object.entries(optionsByName).map(([name, options]) =>
    createMachine(name, options),
  );
  const tree = buildSiteTree(
    machines.map(({asset}) => asset),
    machines,
  );
  const trends = Object.fromEntries(
    machines.map(({point, trend}) => [point.id, trend]),
  );
  return rankAttentionItems(listAttentionCandidates(tree), trends).map(
    ({asset}) => asset.name,
  );
}

it('lists an asset with a bearing finding while its overall is ok', () => {
  expect(
    rankNames({
      a: {values: [1]},
      b: {values: [1], findings: [createFinding({stage: 3})]},
    }),
  ).toEqual(['b']);
});

it.each([
  ['a pattern to watch', {confidence: 0.4}],
  ['a dismissed finding', {dismissedAt: '2026-01-01T00:00:00.000Z'}],
])('leaves out an ok asset with %s', (_, fields) => {
  expect(
    rankNames({a: {values: [1], findings: [createFinding(fields)]}}),
  ).toEqual([]);
});

it('ranks status before findings', () => {
  expect(
    rankNames({
      a: {values: [5], findings: [createFinding({stage: 4})]},
      b: {values: [8]},
    }),
  ).toEqual(['b', 'a']);
});

it('ranks a shaft fault between bearing stages 2 and 3', () => {
  const createOptions = stage => ({
    values: [5],
    findings: [createFinding({stage})],
  });

  expect(
    rankNames({
      a: createOptions(2),
      b: createOptions(null),
      c: createOptions(3),
    }),
  ).toEqual(['c', 'b', 'a']);
});

it('ranks findings before criticality', () => {
  expect(
    rankNames({
      a: {values: [5], criticality: 5},
      b: {values: [5], findings: [createFinding({stage: 2})]},
    }),
  ).toEqual(['b', 'a']);
});

it('ranks criticality before the rate of change', () => {
  expect(
    rankNames({a: {values: [2, 5]}, b: {values: [5, 5], criticality: 4}}),
  ).toEqual(['b', 'a']);
});

it('ranks the faster rise first', () => {
  expect(rankNames({a: {values: [3, 4, 5]}, b: {values: [3, 5]}})).toEqual([
    'b',
    'a',
  ]);
});

it('ranks the faster fall first below a low limit', () => {
  const limits = {lowWarn: 2};

  expect(
    rankNames({a: {values: [2, 1], limits}, b: {values: [4, 1], limits}}),
  ).toEqual(['b', 'a']);
});
