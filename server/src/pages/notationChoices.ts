import type { Request } from 'express';
import { notationSchema } from '../conversions/schemas.ts';
import { DEFAULT_NOTATION, LANGUAGES, type Notation } from '../formula/notation.ts';
import { getRequestLanguage } from '../http/language.ts';

const LOCALE_PATTERN = /^[a-z]{2,3}(-[a-z]{2})?$/i;
/** Regions that write a decimal point but separate arguments with semicolons. */
const SEMICOLON_REGION_PATTERN = /-(CH|LI)$/i;

const COMMAS = { separator: 'comma', decimalMark: 'point' } as const;
const SEMICOLONS = { separator: 'semicolon', decimalMark: 'comma' } as const;
const SEMICOLONS_WITH_POINT = { separator: 'semicolon', decimalMark: 'point' } as const;

const SEPARATOR_CHOICES = [
  { label: 'A1, 1.5', changes: COMMAS },
  { label: 'A1; 1,5', changes: SEMICOLONS },
  { label: 'A1; 1.5', changes: SEMICOLONS_WITH_POINT },
];

interface NotationChoice {
  label: string;
  url: string;
  isSelected: boolean;
}

function getRegionalNotation(request: Request): Notation {
  const locale = request.acceptsLanguages().find((tag) => LOCALE_PATTERN.test(tag)) ?? 'en';
  const functionLanguage = getRequestLanguage(request);
  if ((1.5).toLocaleString([locale, 'en']).includes(','))
    return { ...SEMICOLONS, functionLanguage };
  if (SEMICOLON_REGION_PATTERN.test(locale)) return { ...SEMICOLONS_WITH_POINT, functionLanguage };
  return { ...COMMAS, functionLanguage };
}

/** Returns the notation that the URL chooses or, without a valid choice, the reader's own. */
export function getRequestNotation(request: Request): Notation {
  const hasChoice = Object.keys(DEFAULT_NOTATION).some((name) => name in request.query);
  const chosenNotation = hasChoice ? notationSchema.safeParse(request.query).data : undefined;
  return chosenNotation ?? getRegionalNotation(request);
}

export function listNotationChoices(
  notation: Notation,
): Record<'separators' | 'functionLanguages', NotationChoice[]> {
  function createChoice(label: string, changes: Partial<Notation>): NotationChoice {
    const url = `?${new URLSearchParams({ ...notation, ...changes })}`;
    return { label, url, isSelected: url === `?${new URLSearchParams({ ...notation })}` };
  }

  return {
    separators: SEPARATOR_CHOICES.map(({ label, changes }) => createChoice(label, changes)),
    functionLanguages: LANGUAGES.map((functionLanguage) =>
      createChoice(functionLanguage.toUpperCase(), { functionLanguage }),
    ),
  };
}
