import {decodeTemperature} from './temperature';

it.each([
  ['c409', 25],
  ['0cfe', -5],
  ['0080', null],
])('decodes %s as %s', (hex, expected) => {
  expect(decodeTemperature(Buffer.from(hex, 'hex'))).toBe(expected);
});

it('refuses a value of one byte', () => {
  expect(() => decodeTemperature(Uint8Array.of(1))).toThrow(
    'has 1 bytes, expected 2',
  );
});

it('refuses a value below absolute zero', () => {
  expect(() => decodeTemperature(Uint8Array.of(1, 0x80))).toThrow(
    'below absolute zero',
  );
});
