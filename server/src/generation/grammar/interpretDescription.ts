import { printFormula } from '../../formula/syntax/printFormula.ts';
import type { GenerationRequest, RephraseDetails } from '../types.ts';
import { moveAsides, parseDescription } from './parseDescription.ts';
import { type Match, type ParseInput, StepLimitError } from './parser/Parser.ts';
import { type CompiledReading, compileReading } from './semantics/compileReading.ts';
import { AmbiguousReadingError, InvalidReadingError } from './semantics/Reading.ts';
import type { Value } from './semantics/values.ts';
import type { Token } from './tokens/token.ts';
import { tokenize } from './tokens/tokenize.ts';

/** If the plainest parse makes no sense, one that is much more strained is not trusted either. */
const MAX_COST_GAP = 6;

/** A reading that costs more than one for each token, plus this, is mostly guesses. */
const COST_ALLOWANCE = 6;

export type Interpretation = CompiledReading | { details: RephraseDetails };

/** Returns null if no match makes sense. Throws if the cheapest that do give different formulas. */
function selectReading(matches: Match<Value>[], input: ParseInput): CompiledReading | null {
  let selected: { reading: CompiledReading; cost: number; formula: string } | null = null;

  const costLimit = Math.min(
    (matches[0]?.cost ?? 0) + MAX_COST_GAP,
    input.tokens.length + COST_ALLOWANCE,
  );

  for (const { result, facts, cost } of matches) {
    if (cost > (selected?.cost ?? costLimit)) break;

    try {
      const reading = compileReading(result, facts, input);
      const formula = printFormula(reading.tree, 'excel');
      if (selected && formula !== selected.formula) {
        throw new AmbiguousReadingError('equally cheap readings give different formulas');
      }
      selected ??= { reading, cost, formula };
    } catch (error) {
      if (!(error instanceof InvalidReadingError)) throw error;
    }
  }
  return selected?.reading ?? null;
}

/** The words up to the end of their clause. */
function quoteClause(tokens: Token[], description: string): string | undefined {
  const endIndex = tokens.findIndex(
    ({ key, start }, index) =>
      index > 0 && (/^[,.]$/.test(key) || start < (tokens[index - 1]?.start ?? 0)),
  );
  const clause = endIndex < 0 ? tokens : tokens.slice(0, endIndex);
  return clause.length > 0 ? description.slice(clause[0]?.start, clause.at(-1)?.end) : undefined;
}

function interpretTokens(input: ParseInput): Interpretation {
  const asTyped = parseDescription(input);
  const reading = selectReading(asTyped.matches, input);
  if (reading) return reading;

  const rearrangedInput = moveAsides(input);
  const { matches, unparsedTokens } = rearrangedInput ? parseDescription(rearrangedInput) : asTyped;
  const rearrangedReading = rearrangedInput && selectReading(matches, input);
  return (
    rearrangedReading ?? {
      details: { unrecognizedText: quoteClause(unparsedTokens, input.description) },
    }
  );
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
    if (error instanceof AmbiguousReadingError || error instanceof StepLimitError)
      return { details: {} };
    throw error;
  }
}
