import type { TFunction } from 'i18next';
import type { Diagnostic, Note } from '../services/api/schema';
import { isLanguage, LANGUAGE_NAMES } from './languages';

// `replace` keeps a parameter such as "count" or "context" from acting as an i18next option.
// The default value covers a code that a newer server has added.

export function translateDiagnostic(diagnostic: Diagnostic, translate: TFunction): string {
  return translate(`diagnostics.${diagnostic.code}`, {
    replace: diagnostic.parameters,
    defaultValue: translate('common.unknownDetail'),
  });
}

export function translateNote({ code, parameters }: Note, translate: TFunction): string {
  const { language } = parameters;

  return translate(`notes.${code}`, {
    replace: { ...parameters, ...(isLanguage(language) && { language: LANGUAGE_NAMES[language] }) },
    defaultValue: translate('common.unknownDetail'),
  });
}
