import {
  DEFAULT_BEARING,
  synthesizeMachine,
  synthesizeTones,
} from '../../../dev/sensor/signals';
import {analyzeCapture} from '../../signal/analysis';
import {createSpectrumModel} from './spectrumModel';

const RPM = 1480;
const SETTINGS = {fmax: 1000, lines: 1600};

function createModel(waveform, rpm = RPM) {
  const {spectra} = analyzeCapture(
    {...waveform, ...SETTINGS},
    {nominalRpm: rpm, typedRpm: null},
  );
  return createSpectrumModel(spectra, 'velocity', rpm);
}

const createToneModel = (frequenciesHz, rpm) =>
  createModel(
    synthesizeTones(
      frequenciesHz.map(frequencyHz => ({frequencyHz, velocity: 2})),
      SETTINGS,
    ),
    rpm,
  );

it('ends the noise band below the cage frequency', () => {
  const waveform = synthesizeMachine(
    {
      rpm: RPM,
      bearing: DEFAULT_BEARING,
      condition: 'healthy',
      severity: 0,
      axis: 'H',
      seed: 'noise',
    },
    SETTINGS,
  );

  expect(createModel(waveform).noiseEdgeHz).toBeCloseTo((0.35 * RPM) / 60);
});

it('ends the noise band below a resolved low-frequency peak', () => {
  expect(createToneModel([5, 24.67]).noiseEdgeHz).toBeLessThan(5);
});

it('keeps 1× of a slow machine out of the noise band', () => {
  expect(createToneModel([2], 120).noiseEdgeHz).toBeLessThan(1);
});

it('opens on at least ten orders', () => {
  expect(createToneModel([24.67]).contentEndHz).toBe(300);
});

it('opens on a range that holds a high tone', () => {
  expect(createToneModel([24.67, 520]).contentEndHz).toBe(600);
});
