/** A reading's waveform and spectra as CSV for other analysis tools: stored units, decimal points. */
import type {Waveform} from '../domain/capture';
import type {Spectra} from './spectrum';

// The stored spectra are float32.
const AMPLITUDE_DIGITS = 7;
const AXIS_DIGITS = 10;

function formatNumber(value: number, digits: number): string {
  return String(Number(value.toPrecision(digits)));
}

function formatTable(
  header: string[],
  axisStep: number,
  columns: ArrayLike<number>[],
): string {
  const rows = Array.from(columns[0], (_, index) => [
    formatNumber(index * axisStep, AXIS_DIGITS),
    ...columns.map(column => formatNumber(column[index], AMPLITUDE_DIGITS)),
  ]);
  return [header, ...rows].map(row => `${row.join(',')}\r\n`).join('');
}

export function formatWaveformCsv(waveform: Waveform): string {
  return formatTable(
    ['Time (s)', 'Acceleration (g)'],
    1 / waveform.sampleRate,
    [Array.from(waveform.samples, count => count * waveform.scale)],
  );
}

export function formatSpectraCsv(spectra: Spectra): string {
  return formatTable(
    [
      'Frequency (Hz)',
      'Velocity (mm/s RMS)',
      'Acceleration (g RMS)',
      'Envelope (g RMS)',
    ],
    spectra.resolutionHz,
    [spectra.velocity, spectra.acceleration, spectra.envelope],
  );
}
