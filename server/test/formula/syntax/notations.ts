export const SEMICOLONS = { separator: 'semicolon', decimalMark: 'comma', functionLanguage: 'en' };
export const SWISS = { ...SEMICOLONS, decimalMark: 'point' };
export const GERMAN = { ...SEMICOLONS, functionLanguage: 'de' };
export const FRENCH = { ...SEMICOLONS, functionLanguage: 'fr' };
export const POLISH = { ...SEMICOLONS, functionLanguage: 'pl' };
export const MEXICAN = { separator: 'comma', decimalMark: 'point', functionLanguage: 'es' };
