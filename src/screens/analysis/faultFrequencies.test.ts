import {DEFAULT_BEARING} from '../../../dev/sensor/signals';
import {findMatch, listFaultFrequencies, listMarkers} from './faultFrequencies';

const SPEED_HZ = 25;
const FREQUENCIES = listFaultFrequencies({
  rpm: 60 * SPEED_HZ,
  bearing: DEFAULT_BEARING,
});

it.each([
  [1.019, '1×'],
  [1.021, undefined],
  [DEFAULT_BEARING.bpfo, 'BPFO'],
  [2 * DEFAULT_BEARING.bpfo, '2×BPFO'],
  [3 * DEFAULT_BEARING.bsf, '3×BSF'],
  [9.91, '10×'],
  [9.89, undefined],
])('matches order %s with %s', (order, expectedName) => {
  expect(findMatch(order * SPEED_HZ, FREQUENCIES)?.name).toBe(expectedName);
});

it('marks three shaft orders and numbers the harmonics of a single bearing frequency', () => {
  expect(
    listMarkers(FREQUENCIES, ['speed', 'bpfo']).map(({label}) => label),
  ).toEqual(['1×', '2×', '3×', 'BPFO', '2', '3', '4', '5', '6']);
});

it('names the harmonics in full when two bearing frequencies are shown', () => {
  expect(
    listMarkers(FREQUENCIES, ['bpfo', 'bpfi'])
      .slice(0, 4)
      .map(({label}) => label),
  ).toEqual(['BPFO', 'BPFI', '2×BPFO', '2×BPFI']);
});

it('lists nothing without a speed', () => {
  expect(listFaultFrequencies({rpm: null, bearing: DEFAULT_BEARING})).toEqual(
    [],
  );
});
