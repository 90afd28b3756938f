import {clampOffset, getPageStep, getZoomedOffset} from './zoom';

it('allows no pan at scale 1', () => {
  expect(clampOffset(50, 400, 1)).toBe(0);
});

it('stops a pan where the edge of the photo reaches the edge of the viewport', () => {
  expect(clampOffset(-500, 400, 2)).toBe(-200);
});

it('keeps the focus point in place when the scale doubles', () => {
  const focusPx = 100;

  expect(getZoomedOffset(0, focusPx, 2) + focusPx * 2).toBe(focusPx);
});

it.each([
  ['a long drag to the left', -200, 0, 1],
  ['a fast flick to the right', 30, 900, -1],
  ['a short, slow drag', -40, -50, 0],
])('returns the page step of %s', (_, translationPx, velocity, expected) => {
  expect(getPageStep(translationPx, velocity, 400)).toBe(expected);
});
