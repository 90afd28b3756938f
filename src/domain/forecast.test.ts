import {forecastAlarm} from './forecast';

const DAY_MS = 86_400_000;
const NOW_MS = Date.parse('2027-03-01T00:00:00Z');
const RISING_VALUES = [3, 3.5, 4, 4.5, 5];

/** `values` is oldest first and ends at NOW_MS. `overrides` is keyed by index in `values`. */
function forecast(
  values,
  {overrides = {}, intervalDays = 7, point = {}, ...input} = {},
) {
  const readings = values.map((overall, index) => ({
    takenAt: new Date(
      NOW_MS - (values.length - 1 - index) * intervalDays * DAY_MS,
    ).toISOString(),
    overall,
    fmax: 2000,
    metrics: {rpm: 1480},
    qualityFlags: [],
    exclusionReason: null,
    ...overrides[index],
  }));
  return forecastAlarm({
    point: {technique: 'vibration', alarm: 7, ...point},
    readings: readings.reverse(),
    lastRepairAt: null,
    nowMs: NOW_MS,
    ...input,
  });
}

const getDaysAhead = timeMs => (timeMs - NOW_MS) / DAY_MS;
const getTimeAgo = days => new Date(NOW_MS - days * DAY_MS).toISOString();

it('gives a range around the 28 days in which a steady rise reaches the limit', () => {
  const {earliestMs, latestMs} = forecast(RISING_VALUES);

  expect(getDaysAhead(earliestMs)).toBeCloseTo(28 / 1.2);
  expect(getDaysAhead(latestMs)).toBeCloseTo(28 / 0.8);
});

it('widens the range with scatter', () => {
  expect(forecast([3, 3.75, 3.8, 4.7, 5]).latestMs).toBeGreaterThan(
    forecast(RISING_VALUES).latestMs,
  );
});

it('starts the range at the recent rate when the rise accelerates', () => {
  const {earliestMs} = forecast([2, 2.1, 2.2, 2.4, 2.7, 3.2, 4, 5.2]);

  expect(getDaysAhead(earliestMs)).toBeCloseTo(1.8 * 7);
});

it('uses at most the latest ten readings', () => {
  expect(
    forecast([6, 1, 1.4, 1.8, 2.2, 2.6, ...RISING_VALUES]).readingCount,
  ).toBe(10);
});

it('returns null for four readings', () => {
  expect(forecast(RISING_VALUES.slice(1))).toBeNull();
});

it.each([
  ['has another Fmax', {fmax: 5000}],
  ['ran 11 % faster', {metrics: {rpm: 1480 * 1.11}}],
  ['is flagged', {qualityFlags: ['clipped']}],
  ['is excluded', {exclusionReason: 'bad_data'}],
  ['has no value', {overall: null}],
])('does not count a reading that %s', (_, override) => {
  expect(forecast(RISING_VALUES, {overrides: {1: override}})).toBeNull();
});

it('counts a reading that ran 9 % faster', () => {
  expect(
    forecast(RISING_VALUES, {overrides: {1: {metrics: {rpm: 1480 * 1.09}}}}),
  ).not.toBeNull();
});

it('does not count a reading from before the last repair', () => {
  expect(forecast(RISING_VALUES, {lastRepairAt: getTimeAgo(27)})).toBeNull();
});

it('counts five readings after the last repair', () => {
  expect(
    forecast([6.9, ...RISING_VALUES], {lastRepairAt: getTimeAgo(29)})
      .readingCount,
  ).toBe(5);
});

it.each([
  ['constant', [4, 4, 4, 4, 4]],
  ['falling', [5, 4.5, 4, 3.5, 3]],
  ['rising within their scatter', [3, 4.6, 3.1, 5, 4.4]],
])('returns null for values that are %s', (_, values) => {
  expect(forecast(values)).toBeNull();
});

it.each([
  [0.09, false],
  [0.11, true],
])(
  'with a rise of %s of the distance to the limit, forecasts: %s',
  (share, isExpected) => {
    const values = [0, 1, 2, 3, 4].map(index => 3 + index * share);

    expect(forecast(values) !== null).toBe(isExpected);
  },
);

it.each([
  [6.99, true],
  [7, false],
])(
  'with a latest value of %s and a limit of 7, forecasts: %s',
  (latest, isExpected) => {
    expect(forecast([3, 4, 5, 6, latest]) !== null).toBe(isExpected);
  },
);

it('returns null while a flagged reading puts the point in alarm', () => {
  expect(
    forecast([...RISING_VALUES, 9], {
      overrides: {5: {qualityFlags: ['clipped']}},
    }),
  ).toBeNull();
});

it.each([
  [0.24, false],
  [0.26, true],
  [140, true],
  [150, false],
])('with readings %s days apart, forecasts: %s', (intervalDays, isExpected) => {
  expect(forecast(RISING_VALUES, {intervalDays}) !== null).toBe(isExpected);
});

it('starts no earlier than now', () => {
  const nowMs = NOW_MS + 34 * DAY_MS;

  expect(forecast(RISING_VALUES, {nowMs}).earliestMs).toBe(nowMs);
});

it('returns null once the whole range has passed', () => {
  expect(forecast(RISING_VALUES, {nowMs: NOW_MS + 36 * DAY_MS})).toBeNull();
});

it('returns null without an alarm limit', () => {
  expect(forecast(RISING_VALUES, {point: {alarm: null}})).toBeNull();
});

it('returns null for a condition grade', () => {
  expect(forecast(RISING_VALUES, {point: {technique: 'visual'}})).toBeNull();
});
