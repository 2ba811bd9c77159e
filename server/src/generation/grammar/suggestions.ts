/** The first entry whose keywords occur in a refused description is offered as a model. */
export const SUGGESTIONS: { keywords: RegExp; suggestion: string }[] = [
  {
    keywords: /look ?up|match|\bfind\b/i,
    suggestion: 'look up E2 in column A and return column C',
  },
  {
    keywords: /\b(count|how many)\b/i,
    suggestion: 'count rows where A is North and B is over 100',
  },
  { keywords: /\b(average|avg|mean)\b/i, suggestion: 'average of C where B is over 100' },
  { keywords: /\b(sum|total|add up)\b/i, suggestion: 'sum B where A is North' },
  {
    keywords: /\b(if|when|otherwise)\b/i,
    suggestion: 'if D2 is at least 50 then Pass, otherwise Fail',
  },
];

const DEFAULT_SUGGESTION = 'sum B where A is North';

export function findSuggestion(description: string): string {
  return (
    SUGGESTIONS.find(({ keywords }) => keywords.test(description))?.suggestion ?? DEFAULT_SUGGESTION
  );
}
