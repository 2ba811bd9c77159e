import type { Request } from 'express';
import { LANGUAGES, type Language } from '../formula/notation.ts';

/** Returns the supported language that best matches Accept-Language, or English. */
export function getRequestLanguage(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}
