import type { FormulaToken } from '../../services/api/schema';
import { getDisplayText } from './displayText';

const INDENT_WIDTH = 2;

export interface FormulaSegment {
  text: string;
  tokenIndex: number;
}

export interface FormulaLine {
  indent: number;
  segments: FormulaSegment[];
}

/** A run of tokens without a break opportunity inside. */
interface Chunk {
  segments: FormulaSegment[];
  width: number;
  /** The number of parentheses that are open where the chunk starts. */
  depth: number;
  /** True if the chunk starts with a binary operator, false if it starts an argument. */
  continuesArgument: boolean;
}

function startsArgument(previous: FormulaToken, token: FormulaToken): boolean {
  return ['open', 'separator'].includes(previous.kind) && token.kind !== 'close';
}

function isBinaryOperator(previous: FormulaToken, token: FormulaToken): boolean {
  const followsOperand = !['open', 'separator', 'operator'].includes(previous.kind);
  return token.kind === 'operator' && followsOperand && !['%', '#', ':'].includes(token.text);
}

function splitIntoChunks(tokens: FormulaToken[]): Chunk[] {
  const chunks: Chunk[] = [];
  let chunk: Chunk | undefined;
  let depth = 0;

  tokens.forEach((token, tokenIndex) => {
    const previous = tokens[tokenIndex - 1];
    const continuesArgument = previous !== undefined && isBinaryOperator(previous, token);

    if (!chunk || continuesArgument || (previous && startsArgument(previous, token))) {
      chunk = { segments: [], width: 0, depth, continuesArgument };
      chunks.push(chunk);
    }

    const text = getDisplayText(token).replace(/\s/g, ' ');
    chunk.segments.push({ text, tokenIndex });
    chunk.width += text.length;
    if (token.kind === 'open') depth += 1;
    if (token.kind === 'close') depth -= 1;
  });

  return chunks;
}

/** A break of a lower rank is preferred: outer before inner, arguments before operators. */
function getRank({ depth, continuesArgument }: Chunk): number {
  return 2 * depth + Number(continuesArgument);
}

/** The width of the whole argument or operand that starts with the chunk at `startIndex`. */
function measureExpression(chunks: Chunk[], startIndex: number, rank: number): number {
  let width = 0;

  for (const [offset, chunk] of chunks.slice(startIndex).entries()) {
    if (offset > 0 && getRank(chunk) <= rank) break;
    width += chunk.width;
  }
  return width;
}

/** Splits text that is wider than a line: after spaces, and inside a word only if it must. */
function splitText(text: string, maxWidth: number): string[] {
  return text.match(new RegExp(`[^ ]{1,${maxWidth}} ?| `, 'gu')) ?? [];
}

/**
 * Breaks a formula into lines of at most `columnCount` characters. An argument that does not fit
 * moves to the next line as a whole, and is broken inside only if it does not fit there either.
 */
export function layoutFormula(tokens: FormulaToken[], columnCount: number): FormulaLine[] {
  const chunks = splitIntoChunks(tokens);
  const maxIndent = Math.floor(columnCount / 3);

  let line: FormulaLine = { indent: 0, segments: [] };
  const lines = [line];
  let column = 0;
  let lastBreakRank = 0;

  function startLine(indent: number): void {
    line = { indent, segments: [] };
    lines.push(line);
    column = indent;
  }

  chunks.forEach((chunk, index) => {
    const rank = getRank(chunk);
    const depth = Math.max(chunk.depth, 1);
    const indent = Math.min(depth * INDENT_WIDTH, maxIndent);
    const isTooWide = column + measureExpression(chunks, index, rank) > columnCount;
    const followsBrokenArgument = lastBreakRank > rank;
    // After "(" alone, a break would gain no more room than one indent.
    const wouldGainRoom = column > indent;

    if (index > 0 && (followsBrokenArgument || (isTooWide && wouldGainRoom))) {
      startLine(indent);
      lastBreakRank = rank;
    }

    for (const { text, tokenIndex } of chunk.segments) {
      const maxWidth = columnCount - indent;

      for (const piece of text.length > maxWidth ? splitText(text, maxWidth) : [text]) {
        if (column + piece.trimEnd().length > columnCount && piece !== ' ') startLine(indent);
        line.segments.push({ text: piece, tokenIndex });
        column += piece.length;
      }
    }
  });

  return lines;
}
