export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that a user finds theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pl: 'Polski',
};

export function isLanguage(code: string | null | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}
