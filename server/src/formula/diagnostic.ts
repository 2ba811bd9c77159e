import type { SourceRange } from './syntax/nodes.ts';

/** The app translates each code; the comment names its `parameters`. */
export const DIAGNOSTIC_CODES = [
  'syntax_error', // text
  'unexpected_end',
  'unclosed_parenthesis',
  'unclosed_string',
  'formula_too_long', // maxLength
  'nesting_too_deep', // maxDepth
  'unsupported_function', // functionName, program
  'untranslatable_function', // functionName, program
  'untranslatable_syntax', // text, program
  'contacts_url', // functionName
] as const;
export type DiagnosticCode = (typeof DIAGNOSTIC_CODES)[number];

export interface Diagnostic {
  code: DiagnosticCode;
  /** An error blocks the formula; a warning is shown beside it. */
  severity: 'error' | 'warning';
  /** Technical English for the AI's repair prompt. It quotes the formula, so it is never logged. */
  message: string;
  /** Values for the translated text. */
  parameters: Record<string, string>;
  sourceRange?: SourceRange;
}
