import { printFormula } from '../../formula/syntax/printFormula.ts';
import type { GenerationRequest, RephraseDetails } from '../types.ts';
import { moveAsides, parseDescription, type ParseResult } from './parseDescription.ts';
import { type ParseInput, StepLimitError } from './parser/Parser.ts';
import { type CompiledReading, compileReading } from './semantics/compileReading.ts';
import {
  AmbiguousReadingError,
  assertUnambiguous,
  InvalidReadingError,
} from './semantics/Reading.ts';
import { tokenize } from './tokens/tokenize.ts';

/** If the plainest parse makes no sense, one that is much more strained is not trusted either. */
const MAX_COST_GAP = 6;

/** A reading that costs more than one for each token, plus this, is mostly guesses. */
const COST_ALLOWANCE = 6;

export type Interpretation = CompiledReading | { details: RephraseDetails };

/** Throws if the cheapest parses that make sense give different formulas. */
function selectReading({ matches, unparsedText }: ParseResult, input: ParseInput): Interpretation {
  const lowestCost = matches[0]?.cost ?? 0;
  const costLimit = Math.min(lowestCost + MAX_COST_GAP, input.tokens.length + COST_ALLOWANCE);
  let selected: { reading: CompiledReading; cost: number } | null = null;
  let firstError: InvalidReadingError | null = null;

  for (const { result, facts, cost } of matches) {
    if (cost > (selected?.cost ?? costLimit)) break;

    try {
      const reading = compileReading(result, facts, input);
      selected ??= { reading, cost };
      const isSameFormula =
        printFormula(reading.tree, 'excel') === printFormula(selected.reading.tree, 'excel');
      assertUnambiguous(isSameFormula, 'equally cheap readings give different formulas');
    } catch (error) {
      if (!(error instanceof InvalidReadingError)) throw error;
      firstError ??= error;
    }
  }
  return selected?.reading ?? { details: { unrecognizedText: unparsedText ?? firstError?.text } };
}

function interpretTokens(input: ParseInput): Interpretation {
  const asTyped = selectReading(parseDescription(input), input);
  const rearrangedInput = 'details' in asTyped && moveAsides(input);
  if (!rearrangedInput) return asTyped;

  const rearranged = selectReading(parseDescription(rearrangedInput), rearrangedInput);
  return 'details' in rearranged ? asTyped : rearranged;
}

export function interpretDescription(
  request: Pick<GenerationRequest, 'description' | 'dialect' | 'notation' | 'columns'>,
): Interpretation {
  const { description, dialect, notation, columns } = request;
  const tokens = tokenize(description, notation);
  const ambiguousToken = tokens.find(({ kind }) => kind === 'ambiguous');
  if (ambiguousToken) return { details: { ambiguousText: ambiguousToken.text } };

  try {
    return interpretTokens({ description, tokens, dialect, notation, headerColumns: columns });
  } catch (error) {
    const isRefusal = error instanceof AmbiguousReadingError || error instanceof StepLimitError;
    if (!isRefusal) throw error;
    return { details: {} };
  }
}
