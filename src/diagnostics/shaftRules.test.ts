import {assessSignal, createTone, getVerdict} from '../../test/diagnostics';

function createOrders(velocities) {
  return velocities.map((velocity, index) => createTone(index + 1, velocity));
}

describe('imbalance', () => {
  function createShare(share) {
    const otherVelocity = 5 * Math.sqrt(1 - share ** 2);
    return [createTone(1, 5 * share), createTone(12.3, otherVelocity)];
  }

  it.each([
    [0.82, 'finding'],
    [0.78, 'none'],
  ])('with 1× at %d of overall gives %s', (share, expected) => {
    expect(getVerdict('imbalance', {tones: createShare(share)})).toBe(expected);
  });

  it('measures a 1× peak that lies halfway between two lines in full', () => {
    const tones = [{frequencyHz: 24.375, velocity: 5}];

    const [finding] = assessSignal({tones}).findings;

    expect(finding.parameters.percent).toBeGreaterThanOrEqual(99);
  });

  it.each([
    [2.9, null, 'finding'],
    [2.7, null, 'pattern'],
    [2.9, 4.5, 'finding'],
    [2.1, 2, 'finding'],
    [1.9, 2, 'pattern'],
  ])(
    'at %d mm/s with warnLimit %s gives a %s',
    (velocity, warnLimit, expected) => {
      const tones = [createTone(1, velocity)];

      expect(getVerdict('imbalance', {tones, warnLimit})).toBe(expected);
    },
  );
});

describe('misalignment', () => {
  it.each([
    [0.53, 'finding'],
    [0.47, 'none'],
  ])('with an axial 2× at %d of 1× gives %s', (ratio, expected) => {
    const tones = createOrders([4, 4 * ratio]);

    expect(getVerdict('misalignment', {tones, axis: 'A'})).toBe(expected);
  });

  it('is not found on a radial reading', () => {
    expect(getVerdict('misalignment', {tones: createOrders([4, 4])})).toBe(
      'none',
    );
  });

  it('is not found without a 1× peak', () => {
    const tones = [createTone(2, 4)];

    expect(getVerdict('misalignment', {tones, axis: 'A'})).toBe('none');
  });

  it.each([
    [0.55, 'finding'],
    [0.45, 'none'],
  ])(
    'with a 2× of %d mm/s in an overall of 5 mm/s gives %s',
    (velocity, expected) => {
      const tones = [...createOrders([0.5, velocity]), createTone(12.3, 4.95)];

      expect(getVerdict('misalignment', {tones, axis: 'A'})).toBe(expected);
    },
  );
});

describe('looseness', () => {
  it.each([
    ['four harmonics', [4, 1, 1, 1, 1], 'finding'],
    ['three harmonics', [4, 1, 1, 1], 'none'],
    [
      'a fourth harmonic at 11 % of the largest order',
      [4, 1, 1, 1, 0.44],
      'finding',
    ],
    [
      'a fourth harmonic at 9 % of the largest order',
      [4, 1, 1, 1, 0.36],
      'none',
    ],
    ['a fourth harmonic at 10×', [4, 1, 1, 1, 0, 0, 0, 0, 0, 1], 'finding'],
    ['a fourth harmonic at 11×', [4, 1, 1, 1, 0, 0, 0, 0, 0, 0, 1], 'none'],
    ['four harmonics at a low overall', [1, 0.5, 0.5, 0.5, 0.5], 'pattern'],
  ])('with %s, %j mm/s, gives %s', (_, velocities, expected) => {
    expect(getVerdict('looseness', {tones: createOrders(velocities)})).toBe(
      expected,
    );
  });

  it('does not count noise as harmonics', () => {
    expect(getVerdict('looseness', {noiseG: 1})).toBe('none');
  });
});
