export type Unsubscribe = () => void;

export type BluetoothState =
  'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export type SensorKind = 'vibration' | 'temperature';

export interface DiscoveredSensor {
  deviceId: string;
  name: string;
  rssiDbm: number;
}

export interface ScanListener {
  onSensor: (sensor: DiscoveredSensor) => void;
  onError: (error: SensorError) => void;
}

export interface ConnectionListener {
  onData?: (bytes: Uint8Array) => void;
  onDisconnect: () => void;
}

/** A connected vibration sensor whose stream characteristic is subscribed. */
export interface SensorConnection {
  batteryPercent: number | null;
  writeCommand(bytes: Uint8Array): Promise<void>;
  addListener(listener: ConnectionListener): Unsubscribe;
  disconnect(): Promise<void>;
}

/** Bluetooth transport. It moves bytes and knows nothing of their meaning. */
export interface SensorLink {
  /** Calls `listener` with the current state and with each change. */
  watchState(listener: (state: BluetoothState) => void): Unsubscribe;
  scan(kind: SensorKind, listener: ScanListener): Unsubscribe;
  connect(deviceId: string): Promise<SensorConnection>;
  /** Connects, returns the value of characteristic 0x2A6E and disconnects. */
  readTemperature(deviceId: string): Promise<Uint8Array>;
}

export type SensorErrorCode =
  'disconnected' | 'protocol' | 'cancelled' | 'locationOff' | 'scanFailed';

export class SensorError extends Error {
  readonly code: SensorErrorCode;

  constructor(code: SensorErrorCode, message: string) {
    super(message);
    this.name = 'SensorError';
    this.code = code;
  }
}
