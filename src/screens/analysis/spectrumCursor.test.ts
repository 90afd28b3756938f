import {
  findAdjacentPeaks,
  listSecondaryCursors,
  snapCursor,
} from './spectrumCursor';

const PEAKS = [
  {frequencyHz: 24.7, amplitude: 5},
  {frequencyHz: 88.4, amplitude: 4},
];
const MODEL = {
  series: {values: new Float64Array(401).fill(0.1), step: 1},
  fmax: 400,
  peaks: PEAKS,
};

const listFrequencies = cursors => cursors.map(({frequencyHz}) => frequencyHz);

it('snaps to a peak within the tolerance', () => {
  expect(snapCursor(MODEL, 93, 5)).toBe(PEAKS[1]);
});

it('snaps to the nearest line outside the tolerance', () => {
  expect(snapCursor(MODEL, 93.6, 5)).toEqual({frequencyHz: 94, amplitude: 0.1});
});

it('finds the peaks on both sides of a cursor between them', () => {
  expect(findAdjacentPeaks(PEAKS, 50)).toEqual({
    previous: PEAKS[0],
    next: PEAKS[1],
  });
});

it('lists harmonics up to Fmax', () => {
  expect(
    listFrequencies(listSecondaryCursors(MODEL, 90, {kind: 'harmonics'})),
  ).toEqual([180, 270, 360]);
});

it('spaces sidebands by the distance from the centre to the cursor', () => {
  const cursors = listSecondaryCursors(MODEL, 85, {
    kind: 'sidebands',
    centerHz: 60,
  });

  expect(listFrequencies(cursors)).toEqual([10, 35, 60, 110, 135, 160]);
});
