import type {MachineCondition, Tone} from '../sensor/signals';

export type SensorSignal =
  | {kind: 'sine'; velocity: number}
  | {kind: 'tones'; tones: Tone[]}
  | {
      kind: 'machine';
      condition: MachineCondition;
      severity: number;
      rpm: number;
    }
  | {kind: 'recording'; samples: number[]; sampleRate: number; scale: number};

export interface DevState {
  signal: SensorSignal;
  chunkIntervalMs: number;
  isSensorStalled: boolean;
  /** Null makes the thermometer answer "unknown". */
  temperatureCelsius: number | null;
  isBluetoothOn: boolean;
  isBluetoothAllowed: boolean;
  isCameraAllowed: boolean;
  isOnline: boolean;
}

/** The switches of the stand-ins, for the preview's panel and for tests. */
export interface DevControls {
  getState(): DevState;
  setState(changes: Partial<DevState>): void;
  /** Calls `listener` with the selected value now and whenever it changes. */
  watch<T>(
    select: (state: DevState) => T,
    listener: (value: T) => void,
  ): () => void;
}

const DEFAULT_STATE: DevState = {
  signal: {kind: 'machine', condition: 'healthy', severity: 1, rpm: 1480},
  chunkIntervalMs: 30,
  isSensorStalled: false,
  temperatureCelsius: 54.1,
  isBluetoothOn: true,
  isBluetoothAllowed: true,
  isCameraAllowed: true,
  isOnline: true,
};

export function createDevControls(
  initialState: Partial<DevState> = {},
): DevControls {
  let state = {...DEFAULT_STATE, ...initialState};
  const listeners = new Set<(previous: DevState) => void>();
  return {
    getState: () => state,
    setState(changes) {
      const previous = state;
      state = {...state, ...changes};
      listeners.forEach(listener => listener(previous));
    },
    watch(select, listener) {
      const handleChange = (previous: DevState) => {
        if (select(previous) !== select(state)) {
          listener(select(state));
        }
      };
      listeners.add(handleChange);
      listener(select(state));
      return () => listeners.delete(handleChange);
    },
  };
}
