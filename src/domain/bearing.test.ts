import {computeBearingOrders, isGeometryPossible} from './bearing';

const GEOMETRY = {
  elementCount: 9,
  elementDiameter: 0.3126,
  pitchDiameter: 1.537,
  contactAngleDegrees: 0,
};

it('computes the orders of a deep groove ball bearing', () => {
  expect(computeBearingOrders(GEOMETRY)).toEqual({
    bpfo: 3.5848,
    bpfi: 5.4152,
    bsf: 2.3567,
    ftf: 0.3983,
  });
});

it('gives both races the same order at a contact angle of 90 degrees', () => {
  expect(
    computeBearingOrders({...GEOMETRY, contactAngleDegrees: 90}),
  ).toMatchObject({bpfo: 4.5, bpfi: 4.5});
});

it.each([
  [15, true],
  [16, false],
])(
  'for %i elements, isGeometryPossible returns %s',
  (elementCount, expected) => {
    expect(isGeometryPossible({...GEOMETRY, elementCount})).toBe(expected);
  },
);
