import { vi } from 'vitest';
import { evaluateWorkbook } from '../../src/formula/evaluation/evaluateWorkbook.ts';
import { DEFAULT_NOTATION } from '../../src/formula/notation.ts';

let lastEvaluation = Promise.resolve([]);

/** The real engine without worker processes. It evaluates one workbook at a time. */
export const inProcessEvaluator = {
  evaluateFormulas(request) {
    lastEvaluation = lastEvaluation.then(() => evaluateWorkbook(request));
    return lastEvaluation;
  },
  waitUntilReady: async () => undefined,
  terminateWorkers: async () => undefined,
};

export function createGenerationRequest({
  target = 'excel',
  excelVersion = '365',
  ...overrides
} = {}) {
  return {
    description: 'sum B where A is North',
    dialect: { target, excelVersion },
    notation: DEFAULT_NOTATION,
    columns: [],
    language: 'en',
    abortSignal: new AbortController().signal,
    reserveAiCall: vi.fn(async () => undefined),
    ...overrides,
  };
}

/** A candidate as the grammar makes them: its example, if `sheets` is given, expects no result. */
export function createCandidate(
  formula,
  sheets = null,
  { filledRowCount = 1, resultTypes = ['number'] } = {},
) {
  return {
    status: 'answered',
    formula,
    placementKind: filledRowCount > 1 ? 'fillDown' : 'single',
    columns: [],
    notes: [],
    example: sheets && {
      sheets,
      hasHeaderRow: true,
      resultTypes,
      filledRowCount,
      expectedRows: null,
    },
  };
}
