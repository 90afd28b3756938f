import {createDataView} from '../domain/binary';
import {SensorError} from './SensorLink';

const UNKNOWN_VALUE = -0x8000;
const MIN_VALUE = -27315;

/** Decodes characteristic 0x2A6E to °C. Returns null if the sensor reports "unknown". */
export function decodeTemperature(bytes: Uint8Array): number | null {
  if (bytes.length !== 2) {
    throw new SensorError(
      'protocol',
      `temperature has ${bytes.length} bytes, expected 2`,
    );
  }
  const value = createDataView(bytes).getInt16(0, true);
  if (value === UNKNOWN_VALUE) {
    return null;
  }
  if (value < MIN_VALUE) {
    throw new SensorError(
      'protocol',
      `temperature ${value / 100} °C is below absolute zero`,
    );
  }
  return value / 100;
}
