import {assessSignal, createTone} from '../../test/diagnostics';
import {FMAX_OPTIONS, LINE_OPTIONS} from '../domain/capture';

const ALL_SETTINGS = FMAX_OPTIONS.flatMap(fmax =>
  LINE_OPTIONS.map(lines => ({fmax, lines})),
);

function getSkipCause(fault, options) {
  return assessSignal(options).skippedChecks.find(
    check => check.fault === fault,
  )?.cause;
}

it.each(ALL_SETTINGS)(
  'finds nothing in noise at $fmax Hz and $lines lines',
  settings => {
    expect(assessSignal({...settings, noiseG: 0.2}).findings).toEqual([]);
  },
);

it.each(ALL_SETTINGS)(
  'finds no bearing fault in a noiseless 1× tone at $fmax Hz and $lines lines',
  settings => {
    const {findings} = assessSignal({
      ...settings,
      tones: [createTone(1, 7.5)],
      noiseG: 0,
    });

    expect(findings.filter(({fault}) => fault === 'bearing')).toEqual([]);
  },
);

it('skips no check on a clean axial reading with bearing data', () => {
  expect(assessSignal({axis: 'A'}).skippedChecks).toEqual([]);
});

it.each([
  ['bearing', {bearing: null}, 'no_bearing_frequencies'],
  ['bearing', {rpm: 80}, 'resolution_too_coarse'],
  ['bearing', {rpm: 120}, undefined],
  ['bearing', {rpm: 11500, fmax: 1000}, 'fmax_too_low'],
  ['bearing', {rpm: 10500, fmax: 1000}, undefined],
  ['misalignment', {axis: 'V'}, 'no_axial_reading'],
  ['imbalance', {rpm: 560}, 'speed_out_of_band'],
  ['imbalance', {rpm: 640}, undefined],
  ['imbalance', {lines: 400}, 'resolution_too_coarse'],
  ['imbalance', {lines: 800}, undefined],
  ['looseness', {rpm: 12500, fmax: 1000}, 'fmax_too_low'],
  ['looseness', {rpm: 11500, fmax: 1000}, undefined],
  ['bearing', {noiseG: 20}, 'clipped'],
  ['bearing', {noiseG: 0.002}, 'no_signal'],
  ['bearing', {noiseG: 0}, 'no_signal'],
])(
  'gives the %s check with %j the skip cause %s',
  (fault, options, expected) => {
    expect(getSkipCause(fault, options)).toBe(expected);
  },
);

it('reports no finding on a clipped capture', () => {
  expect(assessSignal({tones: [createTone(1, 900)]}).findings).toEqual([]);
});
