import type { Conversion, FormulaToken, Me } from '../../src/services/api/schema';

const TOKEN_PATTERNS: [FormulaToken['kind'], string][] = [
  ['string', '"[^"]*"'],
  ['function', '[A-Z.]+(?=\\()'],
  ['reference', '[A-Z]+\\d*(?::[A-Z]+\\d*)?'],
  ['number', '\\d+(?:\\.\\d+)?'],
  ['open', '[({]'],
  ['close', '[)}]'],
  ['separator', '[,;]'],
  ['operator', '[<>]=|<>|.'],
];

/** Splits the simple formulas of these tests as the server would. */
export function tokenize(formula: string): FormulaToken[] {
  const pattern = new RegExp(TOKEN_PATTERNS.map(([, source]) => `(${source})`).join('|'), 'g');

  return [...formula.matchAll(pattern)].map(([text, ...groups]) => ({
    text,
    kind: TOKEN_PATTERNS[groups.findIndex(Boolean)]?.[0] ?? 'operator',
  }));
}

let conversionCount = 0;

export function createConversion(overrides: Partial<Conversion> = {}): Conversion {
  const formula = overrides.formula ?? '=SUMIF(A:A,"North",B:B)';
  conversionCount += 1;

  return {
    id: `conversion-${conversionCount}`,
    description: 'sum B where A is North',
    target: 'excel',
    excelVersion: '365',
    formula,
    tokens: tokenize(formula),
    warnings: [],
    notes: [],
    columns: [],
    minimumVersion: null,
    needsArrayEntry: false,
    placement: { kind: 'single', firstRow: null, excludedColumns: null },
    example: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Described as "request 1" to "request `count`", newest first. */
export function createConversions(count: number): Conversion[] {
  return Array.from({ length: count }, (_, index) =>
    createConversion({ description: `request ${index + 1}` }),
  );
}

export const FREE_ENTITLEMENT: Me['entitlement'] = { tier: 'free', expiresAt: null, source: null };

export const PREMIUM_ENTITLEMENT: Me['entitlement'] = {
  tier: 'premium',
  expiresAt: '2028-01-11T12:00:00.000Z',
  source: 'app_store',
};
