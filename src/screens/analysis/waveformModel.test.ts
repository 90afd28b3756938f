import {DEFAULT_BEARING, synthesizeMachine} from '../../../dev/sensor/signals';
import {getSpan, isInInterval} from '../../components/charts/viewport';
import {createWaveformModel} from './waveformModel';

const RPM = 1500;
const WAVEFORM = synthesizeMachine(
  {
    rpm: RPM,
    bearing: DEFAULT_BEARING,
    condition: 'outerRace',
    severity: 0.6,
    axis: 'H',
    seed: 'waveform',
  },
  {fmax: 5000, lines: 1600},
);

it('opens on six revolutions', () => {
  expect(
    getSpan(createWaveformModel(WAVEFORM, RPM).defaultIntervalMs),
  ).toBeCloseTo(240);
});

it('opens on a span that holds a single late impact', () => {
  const samples = new Int16Array(4096);
  samples[4000] = -900;

  const {defaultIntervalMs} = createWaveformModel(
    {samples, sampleRate: 1000, scale: 0.001},
    RPM,
  );

  expect(isInInterval(4000, defaultIntervalMs)).toBe(true);
});

it('finds one peak per impact', () => {
  const {peakIndexes, boundsMs} = createWaveformModel(WAVEFORM, RPM);

  expect(peakIndexes).toHaveLength(
    Math.ceil((boundsMs[1] * DEFAULT_BEARING.bpfo * RPM) / 60_000),
  );
});
