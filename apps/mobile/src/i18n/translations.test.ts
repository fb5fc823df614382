import { createI18n } from './create-i18n';
import type { TranslationTree } from './define-translations';
import { getTranslations } from './get-translations';

/** Returns `tree` with each text replaced by the set of its placeholder names. */
function extractPlaceholders(tree: TranslationTree | string): unknown {
  if (typeof tree === 'string') return new Set(tree.match(/(?<=\{\{\s*)\w+/g));
  return Object.fromEntries(
    Object.entries(tree).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

it('has the same keys and placeholders in German and English', () => {
  expect(extractPlaceholders(getTranslations('de'))).toEqual(
    extractPlaceholders(getTranslations('en')),
  );
});

it('keeps the language of each instance separate', () => {
  const instances = [createI18n('en'), createI18n('de')];

  expect(instances.map(({ t }) => t('common.save'))).toEqual(['Save', 'Speichern']);
});

it.each(['Müller & Söhne <GmbH>', '$t(common.save)', '{{label}}', 'A $& B'])(
  'interpolates "%s" literally',
  (label) => {
    expect(createI18n('en').t('common.form.openCalendar', { label })).toBe(`Calendar for ${label}`);
  },
);
