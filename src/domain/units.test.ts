import {getDisplayDecimals, getDisplayUnit} from './units';

const METRIC = {velocityUnit: 'mm/s', temperatureUnit: '°C'};
const IMPERIAL = {velocityUnit: 'in/s', temperatureUnit: '°F'};
const VIBRATION = {technique: 'vibration', unit: 'mm/s'};
const LIMITS = {warn: 4.5, alarm: 7.1, lowWarn: null, lowAlarm: null};

it('shows 25.4 mm/s as 1 in/s', () => {
  expect(getDisplayUnit(VIBRATION, IMPERIAL).toDisplay(25.4)).toBe(1);
});

it('stores 23 °F as -5 °C', () => {
  const unit = getDisplayUnit({technique: 'temperature', unit: '°C'}, IMPERIAL);

  expect(unit.toStored(23)).toBe(-5);
});

it.each([
  [7.5, 2],
  [7.1, 2],
  [7.097, 3],
  [7.09996, 5],
])('shows %d mm/s with %d decimals when alarm is 7.1', (value, expected) => {
  const unit = getDisplayUnit(VIBRATION, METRIC);

  expect(getDisplayDecimals(value, unit, LIMITS)).toBe(expected);
});
