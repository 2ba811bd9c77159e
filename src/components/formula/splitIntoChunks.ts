import type { FormulaToken } from '../../services/api/schema';
import { getDisplayText } from './displayText';

export interface FormulaSegment {
  text: string;
  tokenIndex: number;
}

type ChunkKind = 'firstArgument' | 'nextArgument' | 'operator';

/** A run of tokens without a break opportunity inside. */
export interface Chunk {
  kind: ChunkKind;
  segments: FormulaSegment[];
  width: number;
  /** True if the chunk ends in "(". */
  opensGroup: boolean;
  /** A break of a lower rank is preferred: outer before inner, arguments before operators. */
  rank: number;
  indentLevel: number;
}

const POSTFIX_AND_RANGE_OPERATORS = ['%', '#', ':'];

/** Returns the kind of chunk that `token` starts, or null if a line cannot break before it. */
function getChunkKind(previous: FormulaToken | undefined, token: FormulaToken): ChunkKind | null {
  if (!previous) return 'firstArgument';
  if (token.kind === 'close' || previous.kind === 'operator') return null;
  if (previous.kind === 'open') return 'firstArgument';
  if (previous.kind === 'separator') return 'nextArgument';

  const isBinary = token.kind === 'operator' && !POSTFIX_AND_RANGE_OPERATORS.includes(token.text);
  return isBinary ? 'operator' : null;
}

/** Finds the "(" of each call that is the last argument of the same function: IF(…, IF(…)). */
function findChainedOpenIndexes(tokens: FormulaToken[]): Set<number> {
  const chainedIndexes = new Set<number>();
  const openIndexes: number[] = [];

  tokens.forEach((token, index) => {
    if (token.kind === 'open') openIndexes.push(index);
    if (token.kind !== 'close') return;

    const openIndex = openIndexes.pop() ?? 0;
    const parentOpenIndex = openIndexes.at(-1) ?? 0;
    const isLastArgument =
      tokens[openIndex - 2]?.kind === 'separator' && tokens[index + 1]?.kind === 'close';

    if (isLastArgument && tokens[openIndex - 1]?.text === tokens[parentOpenIndex - 1]?.text) {
      chainedIndexes.add(openIndex);
    }
  });

  return chainedIndexes;
}

export function splitIntoChunks(tokens: FormulaToken[]): Chunk[] {
  const chainedOpenIndexes = findChainedOpenIndexes(tokens);
  const chunks: Chunk[] = [];
  // One entry for each parenthesis that is open.
  const indentLevels: number[] = [];

  tokens.forEach((token, tokenIndex) => {
    const indentLevel = indentLevels.at(-1) ?? 0;
    const kind = getChunkKind(tokens[tokenIndex - 1], token);
    if (kind) {
      const rank = 2 * indentLevels.length + Number(kind === 'operator');
      chunks.push({ kind, segments: [], width: 0, opensGroup: false, rank, indentLevel });
    }

    const chunk = chunks.at(-1);
    const text = getDisplayText(token).replace(/\s/g, ' ');
    if (chunk) {
      chunk.segments.push({ text, tokenIndex });
      chunk.width += text.length;
      chunk.opensGroup = token.kind === 'open';
    }

    if (token.kind === 'close') indentLevels.pop();
    if (token.kind === 'open') {
      indentLevels.push(chainedOpenIndexes.has(tokenIndex) ? indentLevel : indentLevel + 1);
    }
  });

  return chunks;
}
