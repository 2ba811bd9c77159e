import type { Target } from '../dialect.ts';
import type { Language, Notation } from '../notation.ts';

/** How one program writes a notation. Array rows are always separated by ";". */
export interface Punctuation {
  argumentSeparator: string;
  arrayColumnSeparator: string;
  decimalMark: string;
  language: Language;
}

export function getPunctuation(target: Target, notation: Notation): Punctuation {
  const language = target === 'excel' ? notation.functionLanguage : 'en';
  if (notation.separator === 'comma') {
    return { argumentSeparator: ',', arrayColumnSeparator: ',', decimalMark: '.', language };
  }

  const hasDecimalComma = notation.decimalMark === 'comma';
  const hasPointInArrays = hasDecimalComma && (language === 'de' || language === 'fr');
  return {
    argumentSeparator: ';',
    arrayColumnSeparator: hasPointInArrays ? '.' : '\\',
    decimalMark: hasDecimalComma ? ',' : '.',
    language,
  };
}
