import {de} from './locales/de';
import {en} from './locales/en';
import {es} from './locales/es';

function flattenStrings(value, key = '') {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) =>
        flattenStrings(child, `${key}.${name}`),
      );
}

function listKeys(locale) {
  return flattenStrings(locale)
    .map(([key]) => key)
    .sort();
}

function getPlaceholders(locale) {
  return Object.fromEntries(
    flattenStrings(locale)
      // A singular may spell out its count.
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

describe.each(Object.entries({es, de}))('%s', (_language, locale) => {
  it('has the keys of English', () => {
    expect(listKeys(locale)).toEqual(listKeys(en));
  });

  it('has the placeholders of English', () => {
    expect(getPlaceholders(locale)).toEqual(getPlaceholders(en));
  });
});
