import type { GenerationServices } from './convertDescription.ts';
import { toStorableData } from './storableText.ts';
import type { ExplanationRequest } from './types.ts';
import { computePartValues } from './verification/partValues.ts';
import type { ExplanationStep, FormulaDetails } from './verifiedFormula.ts';

/** Throws GenerationError, or the rejection of `request.reserveAiCall`. */
export async function explainConversion(
  request: ExplanationRequest,
  details: FormulaDetails,
  { generator, evaluator }: GenerationServices,
): Promise<ExplanationStep[]> {
  const drafts = await generator.explainFormula(request);
  const sourceRanges = drafts.map((draft) => draft.sourceRange);
  const exampleValues = await computePartValues(request, sourceRanges, details, evaluator);

  const steps = drafts.map(({ sourceRange, text }, index) => ({
    order: index + 1,
    part: request.formula.slice(sourceRange.start, sourceRange.end),
    text,
    sourceRange,
    exampleValue: exampleValues[index] ?? null,
  }));
  return toStorableData(steps);
}
