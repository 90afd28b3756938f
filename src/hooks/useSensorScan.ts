import {useEffect, useState} from 'react';
import type {
  DiscoveredSensor,
  SensorError,
  SensorKind,
} from '../sensors/SensorLink';
import {useServices} from './useServices';

export interface SensorScan {
  /** In the order of discovery, so that rows do not move under a finger. */
  sensors: DiscoveredSensor[];
  error: SensorError | null;
  restart: () => void;
}

export function useSensorScan(
  kind: SensorKind,
  isEnabled: boolean,
): SensorScan {
  const {sensorLink} = useServices();
  const [sensorsById, setSensorsById] = useState(
    new Map<string, DiscoveredSensor>(),
  );
  const [error, setError] = useState<SensorError | null>(null);
  const isScanning = isEnabled && error === null;

  useEffect(() => {
    if (!isScanning) {
      return;
    }
    return sensorLink.scan(kind, {
      onSensor: sensor =>
        setSensorsById(previous =>
          new Map(previous).set(sensor.deviceId, sensor),
        ),
      onError: setError,
    });
  }, [sensorLink, kind, isScanning]);

  return {
    sensors: [...sensorsById.values()],
    error,
    restart: () => setError(null),
  };
}
