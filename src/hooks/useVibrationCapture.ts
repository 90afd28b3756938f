import {useEffect, useRef, useState} from 'react';
import {AppState, Vibration} from 'react-native';
import type {PointContext} from '../database/tree';
import type {CaptureSettings} from '../domain/capture';
import {
  prepareVibrationReading,
  type VibrationDraft,
} from '../operations/prepareVibrationReading';
import {updateSettings, type RememberedSensor} from '../redux/settings/slice';
import {useAppDispatch} from '../redux/store';
import {captureVibration} from '../sensors/captureVibration';
import {SensorError, type SensorErrorCode} from '../sensors/SensorLink';
import {useServices} from './useServices';
import {useSession} from './useSession';

const SUCCESS_VIBRATION_MS = 60;
const FAILURE_VIBRATION_MS = 400;

export type CaptureState =
  | {phase: 'setup'; errorCode: SensorErrorCode | null}
  | {phase: 'connecting'; sensor: RememberedSensor}
  | {phase: 'measuring'; progress: number}
  | {phase: 'review'; draft: VibrationDraft};

export interface CaptureInput extends CaptureSettings {
  sensor: RememberedSensor;
  typedRpm: number | null;
}

export interface VibrationCapture {
  state: CaptureState;
  start: (input: CaptureInput) => Promise<void>;
  /** Aborts a running capture or drops the result, and returns to the setup. */
  reset: () => void;
}

const INITIAL_STATE: CaptureState = {phase: 'setup', errorCode: null};

export function useVibrationCapture(
  pointContext: PointContext,
  routeRunId: string | null,
): VibrationCapture {
  const session = useSession();
  const {connectionManager} = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState(INITIAL_STATE);
  const activeCapture = useRef<AbortController | null>(null);

  function abortCapture(errorCode: SensorErrorCode | null) {
    activeCapture.current?.abort();
    activeCapture.current = null;
    setState({phase: 'setup', errorCode});
  }

  useEffect(() => {
    const releaseConnection = connectionManager.retain();
    // The system suspends timers and Bluetooth events in the background.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background' && activeCapture.current) {
        abortCapture('cancelled');
      }
    });
    return () => {
      subscription.remove();
      activeCapture.current?.abort();
      releaseConnection();
    };
  }, [connectionManager]);

  async function measure(input: CaptureInput, signal: AbortSignal) {
    const {sensor, typedRpm, fmax, lines} = input;
    const connection = await connectionManager.connect(sensor.deviceId);
    dispatch(updateSettings({lastVibrationSensor: sensor}));
    const onProgress = (progress: number) => {
      if (!signal.aborted) {
        setState({phase: 'measuring', progress});
      }
    };
    onProgress(0);
    const capture = await captureVibration(
      connection,
      {fmax, lines, axis: pointContext.point.axis},
      {signal, onProgress},
    );
    return prepareVibrationReading(session, {
      pointContext,
      capture,
      typedRpm,
      routeRunId,
    });
  }

  async function start(input: CaptureInput) {
    activeCapture.current?.abort();
    activeCapture.current = new AbortController();
    const {signal} = activeCapture.current;
    setState({phase: 'connecting', sensor: input.sensor});
    try {
      const draft = await measure(input, signal);
      if (!signal.aborted) {
        activeCapture.current = null;
        setState({phase: 'review', draft});
        Vibration.vibrate(SUCCESS_VIBRATION_MS);
      }
    } catch (error) {
      if (!signal.aborted) {
        abortCapture(error instanceof SensorError ? error.code : 'protocol');
        Vibration.vibrate(FAILURE_VIBRATION_MS);
        // A stalled link can still look open, so a retry starts with a new connection.
        await connectionManager.disconnect();
      }
    }
  }

  return {state, start, reset: () => abortCapture(null)};
}
