import {copyToBuffer} from '../domain/binary';
import {getSampleCount, type Capture} from '../domain/capture';
import {
  decodeHeader,
  HEADER_LENGTH,
  isHeaderStart,
  type CaptureHeader,
  type CaptureRequest,
} from './protocol';
import {SensorError} from './SensorLink';

export type DecoderState =
  | {phase: 'waiting'}
  | {phase: 'receiving'; progress: number}
  | {phase: 'complete'; capture: Capture};

/**
 * Returns a function that takes each notification of one capture, of any length.
 * Notifications before the header belong to an earlier capture and are ignored.
 */
export function createCaptureDecoder(
  request: CaptureRequest,
): (chunk: Uint8Array) => DecoderState {
  const message = new Uint8Array(HEADER_LENGTH + 2 * getSampleCount(request));
  let byteCount = 0;
  let header: CaptureHeader | null = null;

  return chunk => {
    if (byteCount === 0 && !isHeaderStart(chunk, request.captureId)) {
      return {phase: 'waiting'};
    }
    if (byteCount + chunk.length > message.length) {
      throw new SensorError(
        'protocol',
        `received ${byteCount + chunk.length} bytes, expected ${message.length}`,
      );
    }
    message.set(chunk, byteCount);
    byteCount += chunk.length;
    if (byteCount >= HEADER_LENGTH) {
      header ??= decodeHeader(message, request);
    }
    if (header === null || byteCount < message.length) {
      return {phase: 'receiving', progress: byteCount / message.length};
    }
    const {sensorId, sampleRate, axis, scale} = header;
    const {fmax, lines} = request;
    const samples = new Int16Array(copyToBuffer(message, HEADER_LENGTH));
    return {
      phase: 'complete',
      capture: {sensorId, sampleRate, axis, scale, fmax, lines, samples},
    };
  };
}
