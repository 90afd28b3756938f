import {
  addRoutePoints,
  getDaysUntilDue,
  getPointIds,
  groupByAsset,
} from './routes';

const WEEKLY = {intervalDays: 7};
const LAST_RUN = new Date(2027, 0, 4, 16).toISOString();

function buildTreePoint(assetId, pointId) {
  return {asset: {id: assetId}, point: {id: pointId}};
}

describe('getDaysUntilDue', () => {
  it.each([
    [10, 1],
    [11, 0],
    [13, -2],
  ])('counts calendar days on the morning of January %i', (day, expected) => {
    expect(getDaysUntilDue(WEEKLY, LAST_RUN, new Date(2027, 0, day, 6))).toBe(
      expected,
    );
  });

  it('returns 0 for a route without a run', () => {
    expect(getDaysUntilDue(WEEKLY, null, new Date())).toBe(0);
  });
});

describe('groupByAsset', () => {
  it('returns two groups for an asset that is visited twice', () => {
    const points = [
      buildTreePoint('pump', 'a'),
      buildTreePoint('fan', 'b'),
      buildTreePoint('pump', 'c'),
    ];

    expect(groupByAsset(points).map(({asset}) => asset.id)).toEqual([
      'pump',
      'fan',
      'pump',
    ]);
  });
});

describe('addRoutePoints', () => {
  const points = [buildTreePoint('pump', 'a'), buildTreePoint('fan', 'b')];

  it('inserts a point after the last point of its asset', () => {
    const result = addRoutePoints(points, [buildTreePoint('pump', 'c')]);

    expect(getPointIds(result)).toEqual(['a', 'c', 'b']);
  });

  it('appends the point of a new asset', () => {
    const result = addRoutePoints(points, [buildTreePoint('tank', 'c')]);

    expect(getPointIds(result)).toEqual(['a', 'b', 'c']);
  });

  it('does not add a point twice', () => {
    expect(addRoutePoints(points, [points[0]])).toEqual(points);
  });
});
