import {
  buildAsset,
  buildPoint,
  buildPointReading,
  buildRoute,
  buildRouteRun,
  buildSite,
} from '../../dev/builders';
import {
  buildRunProgress,
  findNextPoint,
  findTypedRpm,
  isGoodCapture,
} from './routeRuns';

const SITE = buildSite();
const PUMP = buildAsset(SITE);
const FAN = buildAsset(SITE, {name: 'Fan'});
const TREE_POINTS = [
  {asset: PUMP, point: buildPoint(PUMP)},
  {asset: PUMP, point: buildPoint(PUMP)},
  {asset: PUMP, point: buildPoint(PUMP, {rpm: 370})},
  {asset: FAN, point: buildPoint(FAN)},
];
const POINTS = TREE_POINTS.map(({point}) => point);

function buildProgress({run = {}, readings = [], treePoints = TREE_POINTS}) {
  return buildRunProgress(
    buildRouteRun(buildRoute(POINTS), run),
    treePoints,
    readings,
  );
}

describe('buildRunProgress', () => {
  it('counts a skipped point as done once it has a reading', () => {
    const {counts} = buildProgress({
      run: {skipped: [POINTS[0].id]},
      readings: [buildPointReading(POINTS[0])],
    });

    expect(counts).toEqual({done: 1, skipped: 0, pending: 3, total: 4});
  });

  it('counts a deleted point without a reading as skipped', () => {
    const {counts} = buildProgress({treePoints: TREE_POINTS.slice(1)});

    expect(counts).toEqual({done: 0, skipped: 1, pending: 3, total: 4});
  });

  it('counts a finished run without its readings', () => {
    const {counts} = buildProgress({
      run: {finishedAt: new Date().toISOString(), skipped: [POINTS[0].id]},
    });

    expect(counts).toEqual({done: 3, skipped: 1, pending: 0, total: 4});
  });
});

describe('findNextPoint', () => {
  it('continues after the point that was measured last', () => {
    const {points} = buildProgress({readings: [buildPointReading(POINTS[1])]});

    expect(findNextPoint(points).index).toBe(2);
  });

  it('wraps to the first pending point', () => {
    const {points} = buildProgress({readings: [buildPointReading(POINTS[3])]});

    expect(findNextPoint(points).index).toBe(0);
  });

  it('returns null when no point is pending', () => {
    const {points} = buildProgress({run: {skipped: POINTS.map(({id}) => id)}});

    expect(findNextPoint(points)).toBeNull();
  });
});

describe('findTypedRpm', () => {
  const takenAt = new Date(2027, 0, 11, 9);
  const {points} = buildProgress({
    readings: [
      buildPointReading(POINTS[0], {
        takenAt: takenAt.toISOString(),
        metrics: {rpm: 1460, rpmSource: 'typed'},
      }),
    ],
  });

  it('returns the speed typed for an earlier point of the asset', () => {
    expect(findTypedRpm(points, points[1], takenAt)).toBe(1460);
  });

  it('returns null for a point with another nominal speed', () => {
    expect(findTypedRpm(points, points[2], takenAt)).toBeNull();
  });

  it('returns null for another asset', () => {
    expect(findTypedRpm(points, points[3], takenAt)).toBeNull();
  });

  it('returns null on the next day', () => {
    expect(findTypedRpm(points, points[1], new Date(2027, 0, 12))).toBeNull();
  });
});

describe('isGoodCapture', () => {
  it.each([
    ['a clean reading with status ok', {}, true],
    [
      'a low-confidence pattern',
      {findings: [{confidence: 0.3, dismissedAt: null}]},
      true,
    ],
    ['a finding', {findings: [{confidence: 0.5, dismissedAt: null}]}, false],
    ['status warning', {status: 'warning'}, false],
    ['a quality flag', {qualityFlags: ['clipped']}, false],
  ])('evaluates %s', (_, overrides, expected) => {
    expect(isGoodCapture(buildPointReading(POINTS[0], overrides))).toBe(
      expected,
    );
  });
});
