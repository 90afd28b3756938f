import {
  DEFAULT_BEARING,
  synthesizeMachine,
  synthesizeTones,
} from '../../dev/sensor/signals';
import {FMAX_OPTIONS, LINE_OPTIONS} from '../domain/capture';
import {analyzeCapture} from './analysis';
import {findPeaks} from './peaks';

const SETTINGS = {fmax: 1000, lines: 800};
const SPEED = {nominalRpm: 1480, typedRpm: null};
const ALL_SETTINGS = FMAX_OPTIONS.flatMap(fmax =>
  LINE_OPTIONS.map(lines => ({fmax, lines})),
);

function analyzeTone(
  frequencyHz,
  velocity,
  settings = SETTINGS,
  speed = SPEED,
) {
  return analyzeCapture(
    {...synthesizeTones([{frequencyHz, velocity}], settings), ...settings},
    speed,
  );
}

function analyzeMachine(condition, transformSample = count => count) {
  const machine = {
    rpm: 1480,
    bearing: DEFAULT_BEARING,
    condition,
    severity: 1,
    axis: 'H',
    seed: 'test',
  };
  const waveform = synthesizeMachine(machine, SETTINGS);
  return analyzeCapture(
    {...waveform, ...SETTINGS, samples: waveform.samples.map(transformSample)},
    SPEED,
  );
}

it.each(ALL_SETTINGS)(
  'measures 4 mm/s on a 1 g offset within 1 % at $fmax Hz and $lines lines',
  settings => {
    expect(
      Math.abs(analyzeTone(400, 4, settings).overall / 4 - 1),
    ).toBeLessThan(0.01);
  },
);

it('leaves a tone below 10 Hz out of overall', () => {
  expect(analyzeTone(5, 10).overall).toBeLessThan(0.05);
});

it('interpolates a peak between two lines', () => {
  const [peak] = findPeaks(analyzeTone(24.67, 7.5).spectra, 'velocity', 20, 30);

  expect(peak).toMatchObject({
    frequencyHz: expect.closeTo(24.67, 2),
    amplitude: expect.closeTo(7.5, 2),
  });
});

it('shows the impact rate of an outer-race defect in the envelope spectrum', () => {
  const [peak] = findPeaks(analyzeMachine('outerRace').spectra, 'envelope');

  expect(peak.frequencyHz).toBeCloseTo(88.4, 0);
});

describe('speed', () => {
  it('is measured from a 1× peak within 5 % of the nominal speed', () => {
    expect(analyzeTone(24, 2).metrics).toMatchObject({
      rpm: expect.closeTo(1440, 0),
      rpmSource: 'measured',
    });
  });

  it('is nominal when the peak is more than 5 % away', () => {
    expect(analyzeTone(23, 2).metrics).toMatchObject({
      rpm: 1480,
      rpmSource: 'nominal',
    });
  });

  it('is the typed value when there is one', () => {
    const {metrics} = analyzeTone(24, 2, SETTINGS, {...SPEED, typedRpm: 1200});

    expect(metrics).toMatchObject({rpm: 1200, rpmSource: 'typed'});
  });
});

describe('quality flags', () => {
  it('are empty for a healthy machine', () => {
    expect(analyzeMachine('healthy').qualityFlags).toEqual([]);
  });

  it('report samples at full scale', () => {
    expect(analyzeTone(500, 100).qualityFlags).toEqual(['clipped']);
  });

  it('report constant samples', () => {
    expect(analyzeMachine('healthy', () => 2048).qualityFlags).toEqual([
      'flat',
    ]);
  });

  it('report a settling sensor', () => {
    const addDrift = (count, index) => count + 2000 * Math.exp(-index / 1000);

    expect(analyzeMachine('healthy', addDrift).qualityFlags).toEqual([
      'ski_slope',
    ]);
  });

  it('ignore the few mg of drift of a sound sensor', () => {
    const settings = {fmax: 1000, lines: 1600};

    expect(
      analyzeTone(0.625, 15, settings, {...SPEED, nominalRpm: null})
        .qualityFlags,
    ).toEqual([]);
  });

  it('report a stopped machine', () => {
    expect(analyzeMachine('stopped').qualityFlags).toEqual(['machine_stopped']);
  });

  it('report 1× within the first five lines', () => {
    expect(
      analyzeTone(24.67, 4, {fmax: 2000, lines: 400}).qualityFlags,
    ).toEqual(['low_resolution']);
  });
});
