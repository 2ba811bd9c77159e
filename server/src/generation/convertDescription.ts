import type { Diagnostic } from '../formula/diagnostic.ts';
import type { FormulaEvaluator } from '../formula/evaluation/types.ts';
import { GenerationError } from './GenerationError.ts';
import { readPastedFormula } from './pasted/readPastedFormula.ts';
import type { FailedAttempt, FormulaGenerator, GenerationRequest, Refusal } from './types.ts';
import { verifyCandidate } from './verification/verifyCandidate.ts';
import type { VerifiedFormula } from './verifiedFormula.ts';

export interface GenerationServices {
  generator: FormulaGenerator;
  evaluator: FormulaEvaluator;
}

function addDiagnostics(refusal: Refusal, diagnostics: Diagnostic[]): Refusal {
  if (diagnostics.length === 0) return refusal;
  return { ...refusal, details: { ...refusal.details, diagnostics } };
}

async function generateVerifiedFormula(
  request: GenerationRequest,
  pastedDiagnostics: Diagnostic[],
  { generator, evaluator }: GenerationServices,
): Promise<VerifiedFormula | Refusal> {
  const failedAttempts: FailedAttempt[] = [];
  const formulasWithoutValue = new Set<string>();

  while (failedAttempts.length <= generator.maxRepairCount) {
    const candidate = await generator.generateFormula(request, {
      pastedDiagnostics,
      failedAttempts: [...failedAttempts],
    });
    if (candidate.status === 'refused') return addDiagnostics(candidate, pastedDiagnostics);

    const verdict = await verifyCandidate(candidate, request, 'generated', evaluator);
    if (verdict.status === 'verified') return verdict;

    const canRepair = generator.maxRepairCount > 0;
    if (verdict.status === 'inconclusive') {
      // The engine fails on a few correct formulas, so one that the generator keeps is delivered.
      const { verifiedFormula } = verdict;
      if (!canRepair || formulasWithoutValue.has(verifiedFormula.formula)) return verifiedFormula;
      formulasWithoutValue.add(verifiedFormula.formula);
    } else if (!canRepair) {
      return addDiagnostics({ status: 'refused', details: {} }, verdict.diagnostics);
    }
    failedAttempts.push({ candidate, problems: verdict.problems });
  }

  throw new GenerationError(
    'generation_failed',
    `No candidate passed verification in ${failedAttempts.length} attempts`,
  );
}

/** Throws GenerationError, or the rejection of `request.reserveAiCall`. */
export async function convertDescription(
  request: GenerationRequest,
  services: GenerationServices,
): Promise<VerifiedFormula | Refusal> {
  const pasted = readPastedFormula(request);
  if (pasted.status !== 'answered') {
    const diagnostics = pasted.status === 'broken' ? pasted.diagnostics : [];
    return generateVerifiedFormula(request, diagnostics, services);
  }

  const verdict = await verifyCandidate(pasted, request, 'pasted', services.evaluator);
  if (verdict.status === 'verified') return verdict;
  if (verdict.status === 'inconclusive') return verdict.verifiedFormula;
  return generateVerifiedFormula(request, verdict.diagnostics, services);
}
