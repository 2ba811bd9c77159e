import { zodSchema } from 'ai';
import { parseValidFormula } from '../../formula/syntax/parseFormula.ts';
import { selectParts } from '../explanation/selectParts.ts';
import { GenerationError } from '../GenerationError.ts';
import type { AiSettings } from '../generatorSettings.ts';
import type {
  Candidate,
  ExplanationRequest,
  FormulaGenerator,
  GenerationFeedback,
  GenerationRequest,
  Refusal,
  StepDraft,
} from '../types.ts';
import { toDisplayText } from './displayText.ts';
import { createLanguageModel } from './languageModel.ts';
import { buildExplanationInput, EXPLANATION_INSTRUCTIONS } from './prompts/explanationPrompt.ts';
import { buildFormulaInput, FORMULA_INSTRUCTIONS } from './prompts/formulaPrompt.ts';
import { readFormulaReply } from './readFormulaReply.ts';
import { explanationReplySchema, formulaReplySchema } from './replySchemas.ts';
import { requestStructuredOutput } from './requestStructuredOutput.ts';

const MAX_REPAIR_COUNT = 2;

// Given a plain zod schema, the SDK converts it to JSON Schema on every call.
const FORMULA_SCHEMA = zodSchema(formulaReplySchema);
const EXPLANATION_SCHEMA = zodSchema(explanationReplySchema);

export function createAiGenerator(settings: AiSettings): FormulaGenerator {
  const model = createLanguageModel(settings);

  async function generateFormula(
    request: GenerationRequest,
    feedback: GenerationFeedback,
  ): Promise<Candidate | Refusal> {
    const prompt = {
      instructions: FORMULA_INSTRUCTIONS[request.dialect.target],
      input: buildFormulaInput(request, feedback),
      schema: FORMULA_SCHEMA,
    };
    const reply = await requestStructuredOutput(model, prompt, request);
    return reply ? readFormulaReply(reply, request.columns) : { status: 'refused', details: {} };
  }

  async function explainFormula(request: ExplanationRequest): Promise<StepDraft[]> {
    const parts = selectParts(parseValidFormula(request.formula, request.dialect.target));
    const sourceRanges = parts.flatMap((part) => part.sourceRange ?? []);
    const prompt = {
      instructions: EXPLANATION_INSTRUCTIONS,
      input: buildExplanationInput(request, sourceRanges),
      schema: EXPLANATION_SCHEMA,
    };
    const reply = await requestStructuredOutput(model, prompt, request);

    // An explanation is stored for good, so an incomplete one fails and can be requested again.
    return sourceRanges.map((sourceRange, index) => {
      const partNumber = index + 1;
      const step = reply?.steps.find((candidate) => candidate.partNumber === partNumber);
      const text = toDisplayText(step?.text ?? '');
      if (text) return { sourceRange, text };
      throw new GenerationError(
        'generation_failed',
        `The reply has no text for part ${partNumber}`,
      );
    });
  }

  return { maxRepairCount: MAX_REPAIR_COUNT, generateFormula, explainFormula };
}
