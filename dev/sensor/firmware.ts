/** The sensor's side of docs/sensor-protocol.md. */
import range from 'lodash/range';
import {createDataView, encodeAscii, getBytes} from '../../src/domain/binary';
import type {CaptureSettings, Waveform} from '../../src/domain/capture';
import {
  AXIS_CODES,
  HEADER_LENGTH,
  HEADER_SIGNATURE,
  PROTOCOL_VERSION,
  type CaptureRequest,
} from '../../src/sensors/protocol';

const CHUNK_LENGTH = 240;

export function decodeStartCommand(bytes: Uint8Array): CaptureRequest {
  const view = createDataView(bytes);
  return {
    axis: AXIS_CODES[view.getUint8(2)],
    captureId: view.getUint32(3, true),
    fmax: view.getUint16(7, true) as CaptureSettings['fmax'],
    lines: view.getUint16(9, true) as CaptureSettings['lines'],
  };
}

function encodeHeader(
  request: CaptureRequest,
  waveform: Waveform,
  sensorId: string,
): Uint8Array {
  const bytes = new Uint8Array(HEADER_LENGTH);
  const view = createDataView(bytes);
  bytes.set(encodeAscii(HEADER_SIGNATURE));
  view.setUint32(4, request.captureId, true);
  view.setUint8(8, PROTOCOL_VERSION);
  view.setUint8(9, AXIS_CODES.indexOf(request.axis));
  view.setUint16(10, waveform.samples.length, true);
  view.setUint32(12, waveform.sampleRate, true);
  view.setFloat32(16, waveform.scale, true);
  bytes.set(encodeAscii(sensorId), 20);
  return bytes;
}

/** Returns the header, then the samples in 240-byte chunks. */
export function createNotifications(
  request: CaptureRequest,
  waveform: Waveform,
  sensorId: string,
): Uint8Array[] {
  const bytes = getBytes(waveform.samples);
  return [
    encodeHeader(request, waveform, sensorId),
    ...range(0, bytes.length, CHUNK_LENGTH).map(offset =>
      bytes.subarray(offset, offset + CHUNK_LENGTH),
    ),
  ];
}
