import random from 'lodash/random';
import type {Capture} from '../domain/capture';
import {createCaptureDecoder} from './captureDecoder';
import {encodeStartCommand, type CaptureRequest} from './protocol';
import {SensorError, type SensorConnection} from './SensorLink';

const STALL_TIMEOUT_MS = 5000;

const MAX_CAPTURE_ID = 2 ** 32 - 1;

interface CaptureOptions {
  /** Called with the received share of the message, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Runs one capture. Rejects with a `SensorError` on a stall, a drop, bad data or an abort. */
export function captureVibration(
  connection: SensorConnection,
  settings: Omit<CaptureRequest, 'captureId'>,
  {onProgress, signal}: CaptureOptions = {},
): Promise<Capture> {
  const request = {...settings, captureId: random(MAX_CAPTURE_ID)};
  const decodeChunk = createCaptureDecoder(request);

  return new Promise((resolve, reject) => {
    let stallTimer: ReturnType<typeof setTimeout> | undefined;

    function releaseResources() {
      clearTimeout(stallTimer);
      removeListener();
      signal?.removeEventListener('abort', handleAbort);
    }

    function handleError(error: unknown) {
      releaseResources();
      reject(error);
    }

    function handleAbort() {
      handleError(new SensorError('cancelled', 'capture was aborted'));
    }

    function restartStallTimer() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => {
        const message = `no chunk arrived for ${STALL_TIMEOUT_MS} ms`;
        handleError(new SensorError('disconnected', message));
      }, STALL_TIMEOUT_MS);
    }

    function handleChunk(chunk: Uint8Array) {
      try {
        const state = decodeChunk(chunk);
        if (state.phase === 'complete') {
          releaseResources();
          resolve(state.capture);
        } else if (state.phase === 'receiving' && chunk.length > 0) {
          restartStallTimer();
          onProgress?.(state.progress);
        }
      } catch (error) {
        handleError(error);
      }
    }

    const removeListener = connection.addListener({
      onData: handleChunk,
      onDisconnect: () =>
        handleError(new SensorError('disconnected', 'link was dropped')),
    });
    if (signal?.aborted) {
      handleAbort();
      return;
    }
    signal?.addEventListener('abort', handleAbort);
    restartStallTimer();
    connection.writeCommand(encodeStartCommand(request)).catch(handleError);
  });
}
