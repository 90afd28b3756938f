import {getMetricValue, listFmaxChanges, listTrendMetrics} from './trend';

const buildReading = (overall, fields = {}) => ({
  overall,
  fields,
  metrics: null,
});

it('splits an ISO code into its three values', () => {
  const reading = buildReading(null, {isoCode: '15/12/09'});

  expect(
    ['isoCode4', 'isoCode6', 'isoCode14'].map(metric =>
      getMetricValue(reading, metric),
    ),
  ).toEqual([15, 12, 9]);
});

it('computes the temperature difference to a reference of zero', () => {
  expect(
    getMetricValue(
      buildReading(12, {referenceTemperature: 0}),
      'temperatureDifference',
    ),
  ).toBe(12);
});

it('lists only the metrics that a reading has', () => {
  const readings = [buildReading(140), buildReading(null, {viscosityCst: 220})];

  expect(listTrendMetrics('oil', readings)).toEqual(['overall', 'viscosity']);
});

it('lists the first reading at each new Fmax', () => {
  const readings = [1000, 1000, 5000, 5000, 1000].map((fmax, id) => ({
    id,
    fmax,
  }));

  expect(listFmaxChanges(readings).map(({id}) => id)).toEqual([2, 4]);
});
