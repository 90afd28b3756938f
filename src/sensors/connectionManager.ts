import {Mutex} from 'async-mutex';
import type {SensorConnection, SensorLink, Unsubscribe} from './SensorLink';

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

  return {
    connect: deviceId => mutex.runExclusive(() => openConnection(deviceId)),
    disconnect: () => mutex.runExclusive(closeConnection),
    getConnectedSensor: () => connectedSensor,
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
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
