import type { Diagnostic } from '../../formula/diagnostic.ts';
import { parseAddress } from '../../formula/evaluation/cellAddress.ts';
import type { FormulaEvaluator } from '../../formula/evaluation/types.ts';
import { getRequirements } from '../../formula/rules/requirements.ts';
import { toStorableData } from '../storableText.ts';
import type { Candidate, GenerationRequest } from '../types.ts';
import type { Example, VerifiedFormula } from '../verifiedFormula.ts';
import { type CheckedFormula, checkFormulaText } from './checkFormulaText.ts';
import { findColumnConflicts } from './columnConflicts.ts';
import { getPlacement, isCircular } from './placement.ts';
import { runExample } from './runExample.ts';
import { findUnanchoredRanges } from './unanchoredRanges.ts';

/** `problems` is technical English for the repair prompt. */
type Verdict =
  | VerifiedFormula
  | { status: 'rejected'; problems: string[]; diagnostics: Diagnostic[] }
  /** The formula passed the checks, but has no value on its example. */
  | { status: 'inconclusive'; problems: string[]; verifiedFormula: VerifiedFormula };

function buildVerifiedFormula(
  candidate: Candidate,
  { formula, tree, warnings }: CheckedFormula,
  request: GenerationRequest,
  example: Example | null,
): VerifiedFormula {
  const placement = getPlacement(tree, candidate);
  const isSpill = placement.kind === 'single' && (example?.resultRows.flat().length ?? 1) > 1;
  const details = toStorableData({
    placement: isSpill ? { ...placement, kind: 'spill' as const } : placement,
    columns: candidate.columns,
    notes: candidate.notes,
    warnings: warnings.map(({ code, parameters }) => ({ code, parameters })),
    ...getRequirements(tree, request.dialect),
    example,
  });
  return { status: 'verified', formula, details };
}

export async function verifyCandidate(
  candidate: Candidate,
  request: GenerationRequest,
  origin: 'generated' | 'pasted',
  evaluator: FormulaEvaluator,
): Promise<Verdict> {
  const checked = checkFormulaText(candidate.formula, request, origin);
  if ('errors' in checked) {
    const problems = checked.errors.map((error) => error.message);
    return { status: 'rejected', problems, diagnostics: checked.errors };
  }

  const problems = findColumnConflicts(candidate.columns, request.columns);
  if (candidate.cell && isCircular(checked.tree, parseAddress(candidate.cell))) {
    problems.push(`The formula refers to its own cell, ${candidate.cell}.`);
  }
  if (candidate.placementKind === 'fillDown') problems.push(...findUnanchoredRanges(checked.tree));
  if (problems.length > 0) return { status: 'rejected', problems, diagnostics: [] };

  const outcome = await runExample(checked.tree, candidate, request.dialect.target, evaluator);
  if (outcome.status === 'mismatch') {
    return { status: 'rejected', problems: [outcome.problem], diagnostics: [] };
  }

  const example = outcome.status === 'passed' ? outcome.example : null;
  const verifiedFormula = buildVerifiedFormula(candidate, checked, request, example);
  if (outcome.status === 'inconclusive') {
    return { status: 'inconclusive', problems: [outcome.problem], verifiedFormula };
  }
  return verifiedFormula;
}
