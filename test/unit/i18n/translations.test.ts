import { createI18n } from '@/i18n/createI18n';
import { resolveLanguageTag } from '@/i18n/languages';
import { TRANSLATIONS } from '@/i18n/translations';

/** Replaces each text with the sorted list of its placeholders. */
const mapToPlaceholders = (language) =>
  JSON.parse(JSON.stringify(TRANSLATIONS[language]), (_key, value) =>
    typeof value === 'string' ? (value.match(/\{\{.+?\}\}/g) ?? []).sort() : value,
  );

it.each(['es', 'pt'])('%s has the keys and placeholders of English', (language) => {
  expect(mapToPlaceholders(language)).toEqual(mapToPlaceholders('en'));
});

it.each([
  ['en', 1, '1 step'],
  ['en', 5000, '5,000 steps'],
  ['es-MX', 2, '2 pasos'],
  ['pt-BR', 5000, '5.000 etapas'],
])('formats a plural in %s: %i', (languageTag, count, expectedText) => {
  expect(createI18n(languageTag).t('units.steps', { count })).toBe(expectedText);
});

it.each(['<b>A & B</b>', '{{name}}', '$t(common.delete)', "$& $' $1"])(
  'keeps the name %s as text',
  (name) => {
    expect(createI18n('en').t('library.startTimer', { name })).toBe(`Start ${name}`);
  },
);

describe('resolveLanguageTag', () => {
  const GERMAN = { languageCode: 'de', languageTag: 'de-DE' };
  const BRAZILIAN = { languageCode: 'pt', languageTag: 'pt-BR' };

  it.each([
    ["the device's first supported language", 'system', [GERMAN, BRAZILIAN], 'pt-BR'],
    ['English when none is supported', 'system', [GERMAN], 'en'],
    ["the chosen language over the device's", 'es', [BRAZILIAN], 'es'],
  ])('selects %s', (_description, language, deviceLocales, expectedTag) => {
    expect(resolveLanguageTag(language, deviceLocales)).toBe(expectedTag);
  });
});
