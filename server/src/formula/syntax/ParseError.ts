import type { Diagnostic, DiagnosticCode } from '../diagnostic.ts';

const EXCERPT_LENGTH = 20;

/** Ends a parse; `parseFormula` catches it and returns the diagnostic. */
export class ParseError extends Error {
  override readonly name = 'ParseError';
  readonly diagnostic: Diagnostic;

  constructor(details: Omit<Diagnostic, 'severity'>) {
    super(`Parsing failed with code "${details.code}"`);
    this.diagnostic = { ...details, severity: 'error' };
  }
}

/** Describes the input at `offset`, where `depth` brackets are open. */
export function createUnexpectedError(text: string, offset: number, depth: number): ParseError {
  const remainder = text.slice(offset);
  const excerpt = remainder.slice(0, EXCERPT_LENGTH).replace(/\p{Surrogate}/gu, '');
  const sourceRange = { start: offset, end: offset + excerpt.length };

  function createError(code: DiagnosticCode, message: string, parameters = {}): ParseError {
    return new ParseError({ code, message, parameters, sourceRange });
  }

  if (remainder === '' && depth > 0) {
    return createError('unclosed_parenthesis', `The formula ends with ${depth} unclosed brackets`);
  }
  if (remainder === '') {
    return createError('unexpected_end', 'The formula ends where an operand is expected');
  }
  if (remainder.split('"').length % 2 === 0) {
    return createError('unclosed_string', `A string after offset ${offset} has no closing quote`);
  }
  return createError('syntax_error', `Unexpected input at offset ${offset}: ${excerpt}`, {
    text: excerpt,
  });
}
