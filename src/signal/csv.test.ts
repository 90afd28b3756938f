import {formatSpectraCsv, formatWaveformCsv} from './csv';

it('writes a waveform as seconds and g', () => {
  const samples = Int16Array.of(1000, -250);

  const csv = formatWaveformCsv({sampleRate: 2560, scale: 0.001, samples});

  expect(csv).toBe('Time (s),Acceleration (g)\r\n0,1\r\n0.000390625,-0.25\r\n');
});

it('writes one row per spectrum line, without float32 noise', () => {
  const csv = formatSpectraCsv({
    resolutionHz: 1.25,
    velocity: Float64Array.of(0, Math.fround(7.1)),
    acceleration: Float64Array.of(0, 0.5),
    envelope: Float64Array.of(0, 0.02),
  });

  expect(csv.split('\r\n')).toEqual([
    'Frequency (Hz),Velocity (mm/s RMS),Acceleration (g RMS),Envelope (g RMS)',
    '0,0,0,0',
    '1.25,7.1,0.5,0.02',
    '',
  ]);
});
