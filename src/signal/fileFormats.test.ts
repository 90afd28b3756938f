import {
  decodeSpectra,
  decodeWaveform,
  encodeSpectra,
  encodeWaveform,
} from './fileFormats';

const WAVEFORM = {sampleRate: 2560, scale: 0.5, samples: Int16Array.of(1, -2)};
const WAVEFORM_V1 = Buffer.from(
  '54525746' +
    '01000000' +
    '02000000' +
    '000000000000a440' +
    '000000000000e03f' +
    '0100feff',
  'hex',
);
const SPECTRA = {
  resolutionHz: 1.25,
  velocity: Float64Array.of(1),
  acceleration: Float64Array.of(2),
  envelope: Float64Array.of(0.5),
};
const SPECTRA_V1 = Buffer.from(
  '54525350' +
    '01000000' +
    '01000000' +
    '000000000000f43f' +
    '0000803f' +
    '00000040' +
    '0000003f',
  'hex',
);

it('writes a version 1 waveform file', () => {
  expect(Buffer.from(encodeWaveform(WAVEFORM))).toEqual(WAVEFORM_V1);
});

it('reads a version 1 waveform file', () => {
  expect(decodeWaveform(WAVEFORM_V1)).toEqual(WAVEFORM);
});

it('writes a version 1 spectrum file', () => {
  expect(Buffer.from(encodeSpectra(SPECTRA))).toEqual(SPECTRA_V1);
});

it('reads a version 1 spectrum file', () => {
  expect(decodeSpectra(SPECTRA_V1)).toEqual(SPECTRA);
});

it('refuses a truncated file', () => {
  expect(() => decodeWaveform(WAVEFORM_V1.subarray(0, 30))).toThrow(
    'has 30 bytes, expected 32',
  );
});

it('refuses a later version', () => {
  const bytes = Uint8Array.from(WAVEFORM_V1).fill(2, 4, 5);

  expect(() => decodeWaveform(bytes)).toThrow('version 2 is not supported');
});
