export const SEPARATORS = ['comma', 'semicolon'] as const;
export const DECIMAL_MARKS = ['point', 'comma'] as const;
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Notation {
  separator: (typeof SEPARATORS)[number];
  /** "comma" requires the separator "semicolon". */
  decimalMark: (typeof DECIMAL_MARKS)[number];
  /** Applies to Excel only. */
  functionLanguage: Language;
}

/** The notation of every stored formula. */
export const DEFAULT_NOTATION: Notation = {
  separator: 'comma',
  decimalMark: 'point',
  functionLanguage: 'en',
};
