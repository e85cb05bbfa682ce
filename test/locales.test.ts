import { expect, test } from 'vitest';
import { en } from '../src/locales/en';
import { tr } from '../src/locales/tr';

function listEntries(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(translations) {
  return listEntries(translations)
    .map(([key]) => key)
    .sort();
}

/** A singular form may spell out its count, so `count` is not compared. */
function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    listEntries(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{(?!count}})\w+/g))].sort(),
    ]),
  );
}

test('English and Turkish have the same keys', () => {
  expect(listKeys(tr)).toEqual(listKeys(en));
});

test('English and Turkish use the same placeholders', () => {
  expect(getPlaceholdersByKey(tr)).toEqual(getPlaceholdersByKey(en));
});
