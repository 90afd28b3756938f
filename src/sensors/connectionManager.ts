import {Mutex} from 'async-mutex';
import type {SensorConnection, SensorLink, Unsubscribe} from './SensorLink';

export const RECONNECT_DELAY_MS = 2000;

export interface ConnectedSensor {
  deviceId: string;
  connection: SensorConnection;
}

/** Shares one sensor connection between screens, so that it lasts for a whole route run. */
export interface ConnectionManager {
  /** Returns the open connection to `deviceId`, or opens one. */
  connect(deviceId: string): Promise<SensorConnection>;
  disconnect(): Promise<void>;
  /** Keeps the connection open until every returned function has been called. */
  retain(): Unsubscribe;
  /** Connects to `deviceId`, and again after each drop, until the returned function is called. */
  keepConnected(deviceId: string): Unsubscribe;
  getConnectedSensor(): ConnectedSensor | null;
  subscribe(listener: () => void): Unsubscribe;
}

export function createConnectionManager(link: SensorLink): ConnectionManager {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let connectedSensor: ConnectedSensor | null = null;
  let retainCount = 0;

  function setConnectedSensor(sensor: ConnectedSensor | null) {
    connectedSensor = sensor;
    listeners.forEach(listener => listener());
  }

  async function closeConnection() {
    const connection = connectedSensor?.connection;
    setConnectedSensor(null);
    await connection?.disconnect();
  }

  async function openConnection(deviceId: string) {
    if (connectedSensor?.deviceId === deviceId) {
      return connectedSensor.connection;
    }
    await closeConnection();
    const connection = await link.connect(deviceId);
    connection.addListener({
      onDisconnect: () => {
        if (connectedSensor?.connection === connection) {
          setConnectedSensor(null);
        }
      },
    });
    setConnectedSensor({deviceId, connection});
    return connection;
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function keepConnected(deviceId: string) {
    let isActive = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function connectIf(condition: () => boolean) {
      mutex
        .runExclusive(async () => {
          if (isActive && condition()) {
            await openConnection(deviceId);
          }
        })
        .catch(scheduleReconnect);
    }

    function scheduleReconnect() {
      clearTimeout(timer);
      if (isActive && connectedSensor === null) {
        // A capture may connect to another sensor meanwhile, which must not be closed.
        timer = setTimeout(
          () => connectIf(() => connectedSensor === null),
          RECONNECT_DELAY_MS,
        );
      }
    }

    const unsubscribe = subscribe(scheduleReconnect);
    connectIf(() => true);
    return () => {
      isActive = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return {
    connect: deviceId => mutex.runExclusive(() => openConnection(deviceId)),
    disconnect: () => mutex.runExclusive(closeConnection),
    getConnectedSensor: () => connectedSensor,
    keepConnected,
    subscribe,
    retain() {
      retainCount += 1;
      return () => {
        retainCount -= 1;
        void mutex.runExclusive(async () => {
          if (retainCount === 0) {
            await closeConnection();
          }
        });
      };
    },
  };
}
