/** The wire format of docs/sensor-protocol.md. */
import {createDataView, decodeAscii} from '../domain/binary';
import {
  getSampleCount,
  getSampleRate,
  type CaptureSettings,
} from '../domain/capture';
import type {Axis} from '../domain/records';
import {SensorError} from './SensorLink';

export const SERVICE_UUID = '6f1d0001-8c3b-4a57-9d0e-52a7c41be3f6';
export const COMMAND_CHARACTERISTIC_UUID =
  '6f1d0002-8c3b-4a57-9d0e-52a7c41be3f6';
export const STREAM_CHARACTERISTIC_UUID =
  '6f1d0003-8c3b-4a57-9d0e-52a7c41be3f6';

export const PROTOCOL_VERSION = 1;
export const HEADER_SIGNATURE = 'TRNH';
export const HEADER_LENGTH = 36;
export const AXIS_CODES: Axis[] = ['none', 'H', 'V', 'A'];

const START_OPCODE = 1;
const COMMAND_LENGTH = 11;
const MAX_SCALE_G = 1;

export interface CaptureRequest extends CaptureSettings {
  /** A uint32 that the header repeats, to tell this capture from earlier ones. */
  captureId: number;
  axis: Axis;
}

export interface CaptureHeader {
  sensorId: string;
  sampleRate: number;
  sampleCount: number;
  axis: Axis;
  scale: number;
}

export function encodeStartCommand(request: CaptureRequest): Uint8Array {
  const bytes = new Uint8Array(COMMAND_LENGTH);
  const view = createDataView(bytes);
  view.setUint8(0, START_OPCODE);
  view.setUint8(1, PROTOCOL_VERSION);
  view.setUint8(2, AXIS_CODES.indexOf(request.axis));
  view.setUint32(3, request.captureId, true);
  view.setUint16(7, request.fmax, true);
  view.setUint16(9, request.lines, true);
  return bytes;
}

export function isHeaderStart(bytes: Uint8Array, captureId: number): boolean {
  return (
    bytes.length >= 8 &&
    decodeAscii(bytes.subarray(0, 4)) === HEADER_SIGNATURE &&
    createDataView(bytes).getUint32(4, true) === captureId
  );
}

function requireValue<T>(field: string, actual: T, expected: T): void {
  if (actual !== expected) {
    throw new SensorError(
      'protocol',
      `header ${field} is ${actual}, expected ${expected}`,
    );
  }
}

/** Throws a `SensorError` if the header is invalid or contradicts `request`. */
export function decodeHeader(
  bytes: Uint8Array,
  request: CaptureRequest,
): CaptureHeader {
  const view = createDataView(bytes);
  requireValue('version', view.getUint8(8), PROTOCOL_VERSION);
  const header = {
    axis: AXIS_CODES[view.getUint8(9)],
    sampleCount: view.getUint16(10, true),
    sampleRate: view.getUint32(12, true),
    scale: view.getFloat32(16, true),
    sensorId: decodeAscii(bytes.subarray(20, HEADER_LENGTH)).split('\0')[0],
  };
  requireValue('axis', header.axis, request.axis);
  requireValue('sampleCount', header.sampleCount, getSampleCount(request));
  requireValue('sampleRate', header.sampleRate, getSampleRate(request));
  if (!(header.scale > 0 && header.scale <= MAX_SCALE_G)) {
    throw new SensorError(
      'protocol',
      `header scale ${header.scale} is outside 0 to ${MAX_SCALE_G} g per count`,
    );
  }
  if (!/^[!-~]+$/.test(header.sensorId)) {
    throw new SensorError('protocol', 'header sensorId is not printable ASCII');
  }
  return header;
}
