import type { Target } from '../../formula/dialect.ts';

interface Suggestion {
  keywords: RegExp;
  text: string;
  /** The only target for which the grammar answers `text`. */
  target?: Target;
}

/** The first entry whose keywords occur in a refused description is offered as a model. */
export const SUGGESTIONS: Suggestion[] = [
  { keywords: /\bquery\b/i, text: 'query A1:F100 for the total of B for each A', target: 'sheets' },
  { keywords: /\bimport|https:/i, text: 'import Orders!A:D from the link in H1', target: 'sheets' },
  { keywords: /array ?formula/i, text: 'arrayformula for B times C', target: 'sheets' },
  { keywords: /look ?up|\bmatch/i, text: 'look up E2 in column A and return column C' },
  {
    keywords: /\b(otherwise|else)\b|^if\b/i,
    text: 'if D2 is at least 50 then Pass, otherwise Fail',
  },
  {
    keywords: /\b(unique|distinct|duplicates?)\b/i,
    text: 'unique values in A2:A100, sorted A to Z',
  },
  { keywords: /\b(top|bottom) \d/i, text: 'top 5 names in A2:A100 by the score in B' },
  { keywords: /\bsort(ed)?\b/i, text: 'sort A2:C100 by B, highest first' },
  { keywords: /\b(list|filter|rows)\b/i, text: 'list the names in A2:A100 where B is over 100' },
  {
    keywords: /\b(loan|mortgage|interest)\b/i,
    text: 'monthly payment on a 20,000 loan at 6% over 5 years',
  },
  { keywords: /\b(running|cumulative|balance)\b/i, text: 'running total of B' },
  { keywords: /\brank/i, text: 'rank each score in B2:B100, highest is 1' },
  { keywords: /\bround/i, text: 'round B2 to 2 decimals' },
  {
    keywords: /\b(count|how many)\b(?! (\w+ )?(days|weeks|months|years|hours)\b)/i,
    text: 'count rows where A is North and B is over 100',
  },
  { keywords: /\b(average|avg|mean)\b/i, text: 'average of C where B is over 100' },
  { keywords: /\b(sum|total|add up)\b/i, text: 'sum B where A is North' },
  { keywords: /\b(discount|vat|tax)\b|% off/i, text: 'take 20% off B2' },
  { keywords: /%|\b(percent|percentage|growth)\b/i, text: 'percent change from B2 to C2' },
  { keywords: /\b(join|combine|concat\w*|merge)\b/i, text: 'join A2 and B2 with a space' },
  { keywords: /\b(remove|replace|strip|swap)\b/i, text: 'replace the dashes in A2 with spaces' },
  {
    keywords: /\b(split|extract|text|characters?|letters?|words?)\b/i,
    text: 'the text after the dash in A2',
  },
  { keywords: /\b(age|birth|born)\b/i, text: 'age from the date of birth in A2' },
  { keywords: /\b(hours|minutes|time)\b/i, text: 'hours from B2 to C2' },
  { keywords: /\b(between|since|until|how long)\b/i, text: 'working days between A2 and B2' },
  { keywords: /\b(dates?|days?|weeks?|months?|years?)\b/i, text: '3 months after the date in A2' },
  { keywords: /\bfind\b/i, text: 'look up E2 in column A and return column C' },
  { keywords: /\b(if|when)\b/i, text: 'if D2 is at least 50 then Pass, otherwise Fail' },
];

const DEFAULT_SUGGESTION = 'sum B where A is North';

export function findSuggestion(description: string, target: Target): string {
  const suggestion = SUGGESTIONS.find(
    (entry) => (entry.target ?? target) === target && entry.keywords.test(description),
  );
  return suggestion?.text ?? DEFAULT_SUGGESTION;
}
