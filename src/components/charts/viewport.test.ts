import {panInterval, revealValue, zoomInterval} from './viewport';

const LIMITS = {bounds: [0, 1000], minSpan: 10};

it('keeps the anchor at its position when zooming', () => {
  expect(zoomInterval([0, 400], 2, 100, LIMITS)).toEqual([50, 250]);
});

it('zooms in no further than minSpan', () => {
  expect(zoomInterval([0, 20], 100, 10, LIMITS)).toEqual([5, 15]);
});

it('zooms out no further than the bounds', () => {
  expect(zoomInterval([200, 900], 0.5, 300, LIMITS)).toEqual([0, 1000]);
});

it('keeps the span when panning into a bound', () => {
  expect(panInterval([500, 900], 0.5, LIMITS.bounds)).toEqual([600, 1000]);
});

it('centres on a value outside the interval', () => {
  expect(revealValue([0, 100], 500, LIMITS.bounds)).toEqual([450, 550]);
});

it('does not move for a value inside the interval', () => {
  expect(revealValue([0, 100], 90, LIMITS.bounds)).toEqual([0, 100]);
});
