import {DEFAULT_BEARING} from '../../dev/sensor/signals';
import {
  assessSignal,
  createPeriodicImpacts,
  createRandomImpacts,
  createTone,
  findBearingFinding,
  getVerdict,
  SPEED_HZ,
} from '../../test/diagnostics';

const {bpfo, bpfi, bsf} = DEFAULT_BEARING;
const SHAFT_TONE = createTone(1, 2);
const DEFECT_TONE = createTone(bpfo, 3);
const HEALTHY = {tones: [SHAFT_TONE], noiseG: 0.03};
const DAMAGED = {...HEALTHY, tones: [SHAFT_TONE, DEFECT_TONE]};

describe('stage 3 from tones', () => {
  it.each([
    ['BPFO', bpfo, 'outer'],
    ['BPFI', bpfi, 'inner'],
    ['BSF', bsf, 'ball'],
    ['2×BSF', 2 * bsf, 'ball'],
    ['2×BPFO', 2 * bpfo, 'outer'],
  ])('is found from one noiseless tone at %s', (_, order, component) => {
    expect(
      findBearingFinding({tones: [createTone(order, 3)], noiseG: 0}),
    ).toMatchObject({stage: 3, component, code: 'bearing_stage3_tone'});
  });

  it.each([
    [0.977, 'none'],
    [0.983, 'finding'],
    [1.017, 'finding'],
    [1.023, 'none'],
  ])('with a tone at %d times BPFO gives %s', (factor, expected) => {
    const tones = [SHAFT_TONE, createTone(factor * bpfo, 3)];

    expect(getVerdict('bearing', {tones})).toBe(expected);
  });

  it.each([
    [0.22, 'finding'],
    [0.18, 'pattern'],
    [0.14, 'none'],
  ])('with a tone at %d of overall gives %s', (share, expected) => {
    const tones = [
      createTone(1, 5 * Math.sqrt(1 - share ** 2)),
      createTone(bpfo, 5 * share),
    ];

    expect(getVerdict('bearing', {tones})).toBe(expected);
  });

  it.each([
    [0.23, 'finding'],
    [0.17, 'none'],
  ])(
    'with a tone of %d mm/s on a quiet machine gives %s',
    (velocity, expected) => {
      const tones = [createTone(bpfo, velocity)];

      expect(getVerdict('bearing', {tones, noiseG: 0.012})).toBe(expected);
    },
  );

  it.each([
    ['4× shaft speed', 4],
    ['twice the mains frequency', 100 / SPEED_HZ],
  ])('is only a pattern when the tone coincides with %s', (_, order) => {
    const bearing = {...DEFAULT_BEARING, bpfo: order};
    const tones = [createTone(1, 1), createTone(order, 5)];

    expect(getVerdict('bearing', {tones, bearing})).toBe('pattern');
  });

  it.each([
    [3, 'finding'],
    [1, 'none'],
  ])(
    'with %d mm/s within 2 percent of 3× shaft speed gives %s',
    (velocity, expected) => {
      const bearing = {...DEFAULT_BEARING, bpfo: 3.055};
      const tones = [SHAFT_TONE, createTone(3.055, velocity)];

      expect(getVerdict('bearing', {tones, bearing})).toBe(expected);
    },
  );

  it('is more confident with a harmonic than with one tone', () => {
    const series = {tones: [...DAMAGED.tones, createTone(2 * bpfo, 1)]};

    expect(findBearingFinding(series).confidence).toBeGreaterThan(
      findBearingFinding(DAMAGED).confidence,
    );
  });

  it('follows a measured speed that is 3 % below the nominal one', () => {
    expect(findBearingFinding({...DAMAGED, rpm: 1525})).toMatchObject({
      component: 'outer',
    });
  });

  it('gives the matched peak as evidence', () => {
    expect(findBearingFinding(DAMAGED).peaks).toEqual([
      {
        spectrum: 'velocity',
        frequencyHz: expect.closeTo(88.4, 1),
        amplitude: expect.closeTo(3, 1),
      },
    ]);
  });
});

describe('stage 3 from impacts', () => {
  it.each([
    ['BPFO', bpfo, 'outer'],
    ['BPFI', bpfi, 'inner'],
    ['2×BSF', 2 * bsf, 'ball'],
  ])('is found in the envelope at %s', (_, order, component) => {
    const impacts = createPeriodicImpacts(order, 0.3);

    expect(findBearingFinding({...HEALTHY, impacts})).toMatchObject({
      stage: 3,
      component,
      code: 'bearing_stage3_envelope',
    });
  });

  it.each([
    [0.15, 'finding'],
    [0.05, 'none'],
  ])('with impacts of %d g in 0.03 g of noise gives %s', (peakG, expected) => {
    const impacts = createPeriodicImpacts(bpfo, peakG);

    expect(getVerdict('bearing', {...HEALTHY, impacts})).toBe(expected);
  });

  it('is not found when the impacts repeat 3 % above BPFO', () => {
    const impacts = createPeriodicImpacts(1.03 * bpfo, 0.15);

    expect(findBearingFinding({...HEALTHY, impacts})).toBeUndefined();
  });

  it('names the inner race when the load zone adds sidebands', () => {
    const impacts = createPeriodicImpacts(bpfi, 0.3).map(({timeS, peakG}) => ({
      timeS,
      peakG: peakG * Math.max(0, Math.cos(2 * Math.PI * SPEED_HZ * timeS)),
    }));

    expect(findBearingFinding({...HEALTHY, impacts})).toMatchObject({
      stage: 3,
      component: 'inner',
    });
  });
});

describe('stage 2', () => {
  it('is found from strong random impacts without history', () => {
    const impacts = createRandomImpacts(0.5);

    expect(findBearingFinding({...HEALTHY, impacts})).toMatchObject({
      stage: 2,
      code: 'bearing_stage2_impacts',
    });
  });

  it('is not found from weak random impacts', () => {
    expect(
      getVerdict('bearing', {...HEALTHY, impacts: createRandomImpacts(0.15)}),
    ).toBe('none');
  });

  it('is not found from a single knock', () => {
    const impacts = [{timeS: 0.3, peakG: 3}];

    expect(getVerdict('bearing', {...HEALTHY, impacts})).toBe('none');
  });

  it.each([
    [2.1, 'finding'],
    [1.9, 'pattern'],
    [1.5, 'none'],
  ])('with %d times the earlier envelope gives %s', (ratio, expected) => {
    const readings = [assessSignal(HEALTHY)];

    expect(
      getVerdict('bearing', {...HEALTHY, noiseG: 0.03 * ratio, readings}),
    ).toBe(expected);
  });

  it('compares with the baseline before the earlier readings', () => {
    const noisy = {...HEALTHY, noiseG: 0.09};
    const history = {
      baseline: assessSignal(HEALTHY),
      readings: [assessSignal(noisy)],
    };

    expect(findBearingFinding({...noisy, ...history})).toMatchObject({
      stage: 2,
      parameters: {envelopeRatio: 3},
    });
  });

  it.each([
    ['another Fmax', {fmax: 5000}],
    ['another speed', {rpm: 990}],
    ['a stopped machine', {tones: [], noiseG: 0.002}],
  ])('does not compare with a reading of %s', (_, changes) => {
    const readings = [assessSignal({...HEALTHY, ...changes})];

    expect(getVerdict('bearing', {...HEALTHY, noiseG: 0.09, readings})).toBe(
      'none',
    );
  });
});

describe('stage 4', () => {
  const healthyReading = assessSignal(HEALTHY);
  const damagedReading = assessSignal(DAMAGED);

  it.each([
    [2.2, 1.6, 4],
    [1.8, 1.6, 3],
    [2.2, 1.4, 3],
  ])(
    'with the floor at %d times and 1× at %d times normal gives stage %d',
    (floorRatio, firstOrderRatio, stage) => {
      const tones = [createTone(1, 2 * firstOrderRatio), DEFECT_TONE];

      expect(
        findBearingFinding({
          tones,
          noiseG: 0.03 * floorRatio,
          readings: [healthyReading],
        }).stage,
      ).toBe(stage);
    },
  );

  it('is not reached without history', () => {
    const tones = [createTone(1, 6), DEFECT_TONE];

    expect(findBearingFinding({tones, noiseG: 0.2}).stage).toBe(3);
  });

  it('does not read fewer lines as a raised floor', () => {
    const tones = [createTone(1, 4), DEFECT_TONE];

    expect(
      findBearingFinding({
        tones,
        noiseG: 0.05,
        lines: 800,
        readings: [healthyReading],
      }).stage,
    ).toBe(3);
  });

  it('is urgent when the defect peaks vanish while the floor rises', () => {
    const readings = [damagedReading, healthyReading];

    expect(
      findBearingFinding({...HEALTHY, noiseG: 0.09, readings}),
    ).toMatchObject({
      stage: 4,
      component: 'outer',
      code: 'bearing_stage4_peaks_lost',
    });
  });

  it('looks past a clipped reading for the earlier defect', () => {
    const readings = [
      assessSignal({noiseG: 20}),
      damagedReading,
      healthyReading,
    ];

    expect(findBearingFinding({...HEALTHY, noiseG: 0.09, readings}).stage).toBe(
      4,
    );
  });

  it('stays at stage 3 when the peaks vanish and the floor has not risen', () => {
    const readings = [damagedReading, healthyReading];

    expect(
      findBearingFinding({
        ...HEALTHY,
        impacts: createRandomImpacts(0.5),
        readings,
      }),
    ).toMatchObject({stage: 3, code: 'bearing_stage3_earlier'});
  });

  it('ends when the bearing is quiet again', () => {
    expect(
      getVerdict('bearing', {
        ...HEALTHY,
        readings: [damagedReading, healthyReading],
      }),
    ).toBe('none');
  });
});
