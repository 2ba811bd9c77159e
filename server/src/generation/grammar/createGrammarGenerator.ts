import { printFormula } from '../../formula/syntax/printFormula.ts';
import { findNodes } from '../../formula/syntax/traverse.ts';
import { translateFromCanonical } from '../../formula/translation/translateFormula.ts';
import { explainFromTree } from '../explanation/explainFromTree.ts';
import type {
  Candidate,
  FormulaGenerator,
  GenerationFeedback,
  GenerationRequest,
  Refusal,
  RephraseDetails,
} from '../types.ts';
import { buildExample } from './example/buildExample.ts';
import { interpretDescription } from './interpretDescription.ts';
import { findSuggestion } from './suggestions.ts';

function generateFormula(
  request: GenerationRequest,
  feedback: GenerationFeedback,
): Candidate | Refusal {
  const refuse = (details: RephraseDetails): Refusal => ({
    status: 'refused',
    details: {
      ...details,
      suggestion: findSuggestion(request.description, request.dialect.target),
    },
  });

  const interpretation = interpretDescription(request);
  if ('details' in interpretation) {
    const diagnostics = feedback.pastedDiagnostics;
    return refuse(diagnostics.length > 0 ? { diagnostics } : interpretation.details);
  }

  const { tree, reading, placementKind } = interpretation;
  const translation = translateFromCanonical(tree, reading.dialect);
  if ('diagnostic' in translation) return refuse({ diagnostics: [translation.diagnostic] });

  const usedNames = findNodes(translation.tree, 'call').map(({ name }) => name);
  const violation =
    reading.getFacts('requiredFunction').find(({ name }) => !usedNames.includes(name)) ??
    reading.getFacts('forbiddenFunction').find(({ name }) => usedNames.includes(name));
  if (violation) return refuse({ unrecognizedText: violation.name });

  return {
    status: 'answered',
    formula: printFormula(translation.tree, request.dialect.target),
    placementKind: translation.isFillDown ? 'fillDown' : placementKind,
    columns: reading.columnMappings,
    notes: reading.notes,
    example: buildExample(
      interpretation,
      placementKind === 'fillDown' || translation.isFillDown === true,
    ),
  };
}

/** The generator that needs no AI. It answers only if it has understood every word. */
export function createGrammarGenerator(): FormulaGenerator {
  return {
    maxRepairCount: 0,
    generateFormula: async (request, feedback) => generateFormula(request, feedback),
    explainFormula: async ({ formula, dialect }) => explainFromTree(formula, dialect),
  };
}
