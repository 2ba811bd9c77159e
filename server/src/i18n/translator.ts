import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../formula/notation.ts';
import diagnostics from './diagnostics.generated.json' with { type: 'json' };
import de from './locales/de.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import es from './locales/es.json' with { type: 'json' };
import fr from './locales/fr.json' with { type: 'json' };
import pl from './locales/pl.json' with { type: 'json' };

// The annotation makes a key that a language lacks a type error.
const RESOURCES: Record<Language, { translation: typeof en; diagnostics: object }> = {
  en: { translation: en, diagnostics: diagnostics.en },
  de: { translation: de, diagnostics: diagnostics.de },
  es: { translation: es, diagnostics: diagnostics.es },
  fr: { translation: fr, diagnostics: diagnostics.fr },
  pl: { translation: pl, diagnostics: diagnostics.pl },
};

const i18n = createInstance();
// Mail is plain text, and the page templates escape every value that they print.
await i18n.init({ resources: RESOURCES, fallbackLng: 'en', interpolation: { escapeValue: false } });

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
