import { Readable } from 'node:stream';
import { CANONICAL_DIALECT } from '../src/formula/dialect.ts';
import { DEFAULT_NOTATION } from '../src/formula/notation.ts';
import {
  convertDescription,
  type GenerationServices,
} from '../src/generation/convertDescription.ts';
import { GenerationError } from '../src/generation/GenerationError.ts';
import type { GenerationRequest, RephraseDetails } from '../src/generation/types.ts';
import { findFault } from './findFault.ts';
import type { EvaluationCase } from './readCases.ts';

const CONCURRENCY = 4;
const CONVERSION_TIMEOUT_MS = 30_000;

export const OUTCOMES = ['correct', 'wrong', 'refused'] as const;

export interface CaseScore {
  evaluationCase: EvaluationCase;
  outcome: (typeof OUTCOMES)[number];
  /** The formula and its fault, or the reason for the refusal. */
  details: string;
}

function createRequest({ description, target }: EvaluationCase): GenerationRequest {
  return {
    description: description.trim(),
    dialect: { ...CANONICAL_DIALECT, target },
    notation: DEFAULT_NOTATION,
    columns: [],
    language: 'en',
    abortSignal: AbortSignal.timeout(CONVERSION_TIMEOUT_MS),
    reserveAiCall: async () => undefined,
  };
}

function formatRefusal({ diagnostics, ...texts }: RephraseDetails): string {
  return JSON.stringify({ ...texts, diagnostics: diagnostics?.map(({ message }) => message) });
}

async function scoreCase(
  evaluationCase: EvaluationCase,
  services: GenerationServices,
): Promise<CaseScore> {
  try {
    const answer = await convertDescription(createRequest(evaluationCase), services);
    if (answer.status === 'refused') {
      return { evaluationCase, outcome: 'refused', details: formatRefusal(answer.details) };
    }
    const fault = await findFault(answer.formula, evaluationCase, services.evaluator);
    if (!fault) return { evaluationCase, outcome: 'correct', details: answer.formula };
    return { evaluationCase, outcome: 'wrong', details: `${answer.formula}\n${fault}` };
  } catch (error) {
    if (!(error instanceof GenerationError)) {
      throw new Error(`Case ${evaluationCase.id} threw an error`, { cause: error });
    }
    // The user gets no formula, as with a refusal.
    return { evaluationCase, outcome: 'refused', details: `${error.code}: ${error.message}` };
  }
}

export function scoreCases(
  cases: EvaluationCase[],
  services: GenerationServices,
): Promise<CaseScore[]> {
  return Readable.from(cases)
    .map((evaluationCase: EvaluationCase) => scoreCase(evaluationCase, services), {
      concurrency: CONCURRENCY,
    })
    .toArray();
}
