import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { Response } from 'express';
import type { Language } from '../formula/notation.ts';
import { getRequestLanguage } from '../http/language.ts';
import { getTranslator } from '../i18n/translator.ts';

// <%= %> escapes HTML. <%~ %> does not, and is used only for the output of other templates.
const eta = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)), cache: true });

/** Renders in the request's language, unless `data.language` names the template's only one. */
export function renderPage(
  response: Response,
  templateName: string,
  data: Record<string, unknown> & { language?: Language },
): void {
  const language = data.language ?? getRequestLanguage(response.req);
  response.send(
    eta.render(templateName, { ...data, language, translate: getTranslator(language) }),
  );
}
