export const LOCALES = ['en', 'de'] as const;

export type Locale = (typeof LOCALES)[number];

/** Returns the first supported language of `languageTags` (BCP 47, by preference), or English. */
export function resolveLocale(languageTags: readonly string[]): Locale {
  for (const tag of languageTags) {
    const language = tag.trim().toLowerCase().split('-')[0];
    const locale = LOCALES.find((candidate) => candidate === language);
    if (locale) return locale;
  }
  return 'en';
}
