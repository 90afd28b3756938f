import chunk from 'lodash/chunk';
import {createNotifications} from '../../dev/sensor/firmware';
import {synthesizeTones} from '../../dev/sensor/signals';
import {createCaptureDecoder} from './captureDecoder';
import {decodeHeader, encodeStartCommand} from './protocol';

const REQUEST = {captureId: 0x01020304, fmax: 1000, lines: 800, axis: 'H'};
const WAVEFORM = synthesizeTones([{frequencyHz: 24.67, velocity: 4}], REQUEST);
const NOTIFICATIONS = createNotifications(REQUEST, WAVEFORM, 'TR-2041');

function decodeAll(notifications, request = REQUEST) {
  return notifications.map(createCaptureDecoder(request)).at(-1);
}

it('encodes the documented start command', () => {
  expect(Buffer.from(encodeStartCommand(REQUEST)).toString('hex')).toBe(
    '01010104030201e8032003',
  );
});

it('decodes the documented header', () => {
  const bytes = Buffer.from(
    '54524e480403020101010008000a00000000003a54522d32303431000000000000000000',
    'hex',
  );

  expect(decodeHeader(bytes, REQUEST)).toEqual({
    sensorId: 'TR-2041',
    axis: 'H',
    sampleCount: 2048,
    sampleRate: 2560,
    scale: 1 / 2048,
  });
});

it.each([20, 181, 240])('joins notifications of %d bytes', length => {
  const notifications = chunk(Buffer.concat(NOTIFICATIONS), length).map(bytes =>
    Uint8Array.from(bytes),
  );

  expect(decodeAll(notifications).capture.samples).toEqual(WAVEFORM.samples);
});

it('ignores the notifications of an earlier capture', () => {
  const earlier = createNotifications(
    {...REQUEST, captureId: 7},
    synthesizeTones([], REQUEST),
    'TR-2041',
  );

  expect(decodeAll([...earlier, ...NOTIFICATIONS]).capture.samples).toEqual(
    WAVEFORM.samples,
  );
});

it('refuses an overrun', () => {
  const notifications = [...NOTIFICATIONS.slice(0, -1), new Uint8Array(240)];

  expect(() => decodeAll(notifications)).toThrow(
    'received 4356 bytes, expected 4132',
  );
});

it('refuses a header that contradicts the request', () => {
  expect(() => decodeAll(NOTIFICATIONS, {...REQUEST, fmax: 2000})).toThrow(
    'sampleRate is 2560, expected 5120',
  );
});
