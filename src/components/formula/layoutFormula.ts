import type { FormulaToken } from '../../services/api/schema';
import { splitIntoChunks, type Chunk, type FormulaSegment } from './splitIntoChunks';

const INDENT_WIDTH = 2;

export interface FormulaLine {
  indent: number;
  segments: FormulaSegment[];
}

/** The width of the whole argument or operand that starts with `first`. */
function measureExpression(first: Chunk, following: Chunk[]): number {
  let width = first.width;

  for (const chunk of following) {
    if (chunk.rank <= first.rank) break;
    width += chunk.width;
  }
  return width;
}

/** Splits text that is wider than a line: after spaces, and inside a word only if it must. */
function splitText(text: string, maxWidth: number): string[] {
  if (text.length <= maxWidth) return [text];
  return text.match(new RegExp(`[^ ]{1,${maxWidth}} ?| `, 'gu')) ?? [];
}

/**
 * Breaks a formula into lines of at most `columnCount` characters. An argument that does not fit
 * moves to the next line as a whole, and is broken inside only if it does not fit there either.
 */
export function layoutFormula(tokens: FormulaToken[], columnCount: number): FormulaLine[] {
  const chunks = splitIntoChunks(tokens);
  const maxIndent = INDENT_WIDTH * Math.max(Math.floor(columnCount / 3 / INDENT_WIDTH), 1);

  let line: FormulaLine = { indent: 0, segments: [] };
  const lines = [line];
  let column = 0;
  let lastBreakRank = 0;

  function startLine(indent: number): void {
    line = { indent, segments: [] };
    lines.push(line);
    column = indent;
  }

  function shouldBreakBefore(chunk: Chunk, index: number, indent: number): boolean {
    const followsBrokenArgument = lastBreakRank > chunk.rank;
    if (followsBrokenArgument) return true;

    // More chunks than columns cannot fit, whatever follows them.
    const following = chunks.slice(index + 1, index + 1 + columnCount);
    const width = measureExpression(chunk, following);
    if (column + width <= columnCount || column <= indent) return false;

    // The outer call breaks before a nested one does, which shows the structure.
    if (chunk.kind === 'nextArgument' || (chunk.kind === 'firstArgument' && chunk.opensGroup)) {
      return true;
    }

    // An operation that breaks anyway starts here, so that "B2" is not alone on its line.
    const fitsNextLine = indent + width <= columnCount;
    const isLineShort = column - line.indent < columnCount / 2;
    return fitsNextLine || !isLineShort || column + chunk.width > columnCount;
  }

  chunks.forEach((chunk, index) => {
    const indent = Math.min(Math.max(chunk.indentLevel, 1) * INDENT_WIDTH, maxIndent);
    if (shouldBreakBefore(chunk, index, indent)) {
      startLine(indent);
      lastBreakRank = chunk.rank;
    }

    for (const { text, tokenIndex } of chunk.segments) {
      for (const piece of splitText(text, columnCount - indent)) {
        if (column + piece.trimEnd().length > columnCount && piece !== ' ') startLine(indent);
        line.segments.push({ text: piece, tokenIndex });
        column += piece.length;
      }
    }
  });

  return lines;
}
