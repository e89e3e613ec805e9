import { LANGUAGES } from '@copriti/core/locale';
import { STRINGS } from './createI18n';

function listStrings(value: object, prefix = ''): [string, string][] {
  return Object.entries(value).flatMap(([key, child]) =>
    typeof child === 'string' ? [[prefix + key, child]] : listStrings(child, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(strings: object) {
  return Object.fromEntries(
    listStrings(strings).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]),
  );
}

it.each(LANGUAGES)('%s has the same keys and placeholders as Italian', (language) => {
  expect(getPlaceholdersByKey(STRINGS[language])).toEqual(getPlaceholdersByKey(STRINGS.it));
});

it.each(LANGUAGES)('%s has no blank string and no straight apostrophe', (language) => {
  expect(
    listStrings(STRINGS[language]).filter(([, text]) => text.trim() === '' || text.includes("'")),
  ).toEqual([]);
});
