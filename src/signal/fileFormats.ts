/** The waveform and spectrum files. docs/stored-formats.md gives their layouts. */
import {
  copyToBuffer,
  createDataView,
  decodeAscii,
  encodeAscii,
  getBytes,
} from '../domain/binary';
import type {Waveform} from '../domain/capture';
import type {Spectra} from './spectrum';

interface FileLayout {
  signature: string;
  headerLength: number;
  bytesPerItem: number;
}

const FORMAT_VERSION = 1;
const WAVEFORM: FileLayout = {
  signature: 'TRWF',
  headerLength: 28,
  bytesPerItem: 2,
};
const SPECTRUM: FileLayout = {
  signature: 'TRSP',
  headerLength: 20,
  bytesPerItem: 12,
};

function createFile(layout: FileLayout, itemCount: number): Uint8Array {
  const bytes = new Uint8Array(
    layout.headerLength + itemCount * layout.bytesPerItem,
  );
  bytes.set(encodeAscii(layout.signature));
  const view = createDataView(bytes);
  view.setUint32(4, FORMAT_VERSION, true);
  view.setUint32(8, itemCount, true);
  return bytes;
}

/** Validates the signature, version and length of `bytes` and returns the item count. */
function readItemCount(layout: FileLayout, bytes: Uint8Array): number {
  const {signature, headerLength, bytesPerItem} = layout;
  if (
    bytes.length < headerLength ||
    decodeAscii(bytes.subarray(0, 4)) !== signature
  ) {
    throw new Error(`file has no ${signature} header`);
  }
  const view = createDataView(bytes);
  const version = view.getUint32(4, true);
  if (version !== FORMAT_VERSION) {
    throw new Error(`${signature} version ${version} is not supported`);
  }
  const itemCount = view.getUint32(8, true);
  const expectedLength = headerLength + itemCount * bytesPerItem;
  if (bytes.length !== expectedLength) {
    throw new Error(
      `${signature} file has ${bytes.length} bytes, expected ${expectedLength}`,
    );
  }
  return itemCount;
}

export function encodeWaveform(waveform: Waveform): Uint8Array {
  const bytes = createFile(WAVEFORM, waveform.samples.length);
  const view = createDataView(bytes);
  view.setFloat64(12, waveform.sampleRate, true);
  view.setFloat64(20, waveform.scale, true);
  bytes.set(getBytes(waveform.samples), WAVEFORM.headerLength);
  return bytes;
}

export function decodeWaveform(bytes: Uint8Array): Waveform {
  const sampleCount = readItemCount(WAVEFORM, bytes);
  const view = createDataView(bytes);
  const buffer = copyToBuffer(bytes, WAVEFORM.headerLength);
  return {
    sampleRate: view.getFloat64(12, true),
    scale: view.getFloat64(20, true),
    samples: new Int16Array(buffer, 0, sampleCount),
  };
}

export function encodeSpectra(spectra: Spectra): Uint8Array {
  const lineCount = spectra.velocity.length;
  const amplitudes = new Float32Array(3 * lineCount);
  amplitudes.set(spectra.velocity);
  amplitudes.set(spectra.acceleration, lineCount);
  amplitudes.set(spectra.envelope, 2 * lineCount);
  const bytes = createFile(SPECTRUM, lineCount);
  createDataView(bytes).setFloat64(12, spectra.resolutionHz, true);
  bytes.set(getBytes(amplitudes), SPECTRUM.headerLength);
  return bytes;
}

export function decodeSpectra(bytes: Uint8Array): Spectra {
  const lineCount = readItemCount(SPECTRUM, bytes);
  const amplitudes = new Float64Array(
    new Float32Array(copyToBuffer(bytes, SPECTRUM.headerLength)),
  );
  return {
    resolutionHz: createDataView(bytes).getFloat64(12, true),
    velocity: amplitudes.subarray(0, lineCount),
    acceleration: amplitudes.subarray(lineCount, 2 * lineCount),
    envelope: amplitudes.subarray(2 * lineCount),
  };
}
