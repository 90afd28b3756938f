import {formatNumberInput, parseNumber} from './numberInput';
import {LANGUAGES} from './preferences';

it.each([
  ['7,5', 'en', 7.5],
  ['7.5', 'de', 7.5],
  [' −5 ', 'en', -5],
  ['.5', 'en', 0.5],
  ['0,125', 'en', 0.125],
  ['1,480', 'en', 1480],
  ['1,480', 'de', 1.48],
  ['1.480', 'es', 1480],
  ['1 480', 'de', 1480],
  ['1.234,5', 'en', 1234.5],
  ['1,234.5', 'de', 1234.5],
])('reads "%s" in %s as %d', (text, language, expected) => {
  expect(parseNumber(text, language)).toBe(expected);
});

it.each(['', '-', 'abc', '1,2,3', '1e3', '7 5', 'Infinity'])(
  'returns null for "%s"',
  text => {
    expect(parseNumber(text, 'en')).toBeNull();
  },
);

it.each(LANGUAGES)('reads its own text back in %s', language => {
  expect(parseNumber(formatNumberInput(3.585, language), language)).toBe(3.585);
});
