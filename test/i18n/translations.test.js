import { readdirSync, readFileSync } from 'node:fs';

import { createI18n, resolveLanguage } from '../../src/i18n';
import { english } from '../../src/i18n/english';
import { spanish } from '../../src/i18n/spanish';

/** Maps the full path of each key to the placeholders in its text. */
function listPlaceholders(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, (value.match(/{{\w+}}/g) ?? []).sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(spanish)).toEqual(listPlaceholders(english));
});

it('defines every key that the source names', () => {
  const keyPattern = new RegExp(`(?<=')(${Object.keys(english).join('|')})(\\.\\w+)+(?=')`, 'g');
  const usedKeys = readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => readFileSync(`src/${path}`, 'utf8').match(keyPattern) ?? []);
  const i18n = createI18n();

  expect(usedKeys.length).toBeGreaterThan(100);
  expect(usedKeys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

it('chooses plurals without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const texts = [1, 2].map((count) => createI18n().t('common.rallyCount', { count }));
  pluralRules.mockRestore();

  expect(texts).toEqual(['1 rally', '2 rallies']);
});

it('shows a name that looks like a placeholder as typed', () => {
  const name = '<b> {{name}} $t(common.back)';

  expect(createI18n().t('common.deleteNamed', { name })).toBe(`Delete “${name}”?`);
});

it.each([
  [null, ['fr', 'es'], 'es'],
  [null, ['fr'], 'en'],
  ['en', ['es'], 'en'],
])('resolves the choice %s on a phone set to %j as %s', (choice, phoneLanguages, expected) => {
  expect(resolveLanguage(choice, phoneLanguages)).toBe(expected);
});
