import type { Language } from '../../../formula/notation.ts';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'German',
  es: 'Spanish',
  fr: 'French',
  pl: 'Polish',
};
