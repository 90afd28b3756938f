import {
  EMPTY_MANUAL_VALUES,
  getManualMeasurement,
  hasMeasurement,
  parseIsoCode,
} from './manualReading';

function measure(technique, values) {
  return getManualMeasurement(technique, {...EMPTY_MANUAL_VALUES, ...values});
}

it.each(['15/12/9', '15/12/09', ' 15 / 12 / 9 ', '15-12-9', '15 12 9'])(
  'reads "%s" as 15/12/09',
  text => {
    expect(parseIsoCode(text)).toBe('15/12/09');
  },
);

it.each(['', '15/12', '15/12/9/3', '150/12/9', '15//9', 'a/b/c'])(
  'refuses the ISO code "%s"',
  text => {
    expect(parseIsoCode(text)).toBeNull();
  },
);

it('keeps a temperature and a reference of zero', () => {
  expect(measure('temperature', {value: 0, referenceTemperature: 0})).toEqual({
    overall: 0,
    fields: {referenceTemperature: 0},
  });
});

it('uses the condition of a passed inspection as overall', () => {
  expect(measure('visual', {passed: true, condition: 2}).overall).toBe(2);
});

it('counts a failed inspection as condition 5', () => {
  expect(measure('visual', {passed: false, condition: 2})).toEqual({
    overall: 5,
    fields: {passed: false, condition: 2},
  });
});

it('has no overall for lubrication with only an oil type', () => {
  expect(measure('lubrication', {oilType: ' VG 220 '})).toEqual({
    overall: null,
    fields: {oilType: 'VG 220'},
  });
});

it('uses water as the overall of an oil analysis', () => {
  expect(measure('oil', {waterPpm: 640, viscosityCst: 220}).overall).toBe(640);
});

it('does not count notes as a measurement', () => {
  expect(
    hasMeasurement('lubrication', {...EMPTY_MANUAL_VALUES, notes: 'Checked'}),
  ).toBe(false);
});
