import type { SourceRange } from './syntax/nodes.ts';

/** The app has a sentence for each code, which uses these parameters. */
export const DIAGNOSTIC_PARAMETERS = {
  syntax_error: ['text'],
  unexpected_end: [],
  unclosed_parenthesis: [],
  unclosed_string: [],
  formula_too_long: ['maxLength'],
  nesting_too_deep: ['maxDepth'],
  untranslatable_function: ['functionName', 'program'],
  untranslatable_syntax: ['text', 'program'],
  runs_commands: ['functionName'],
  computed_url: ['functionName'],
  untrusted_url: ['functionName'],
  contacts_url: ['functionName'],
  network_path: ['text'],
  control_character: [],
  unknown_function: ['functionName', 'program'],
  unsupported_function: ['functionName', 'program'],
  function_too_new: ['functionName', 'program', 'version'],
  unsupported_syntax: ['text', 'program'],
  syntax_too_new: ['text', 'program', 'version'],
  open_ended_range: ['text', 'program'],
  reference_outside_grid: ['text', 'program'],
  deleted_reference: [],
  too_few_arguments: ['functionName', 'program', 'minCount'],
  too_many_arguments: ['functionName', 'program', 'maxCount'],
  unpaired_argument: ['functionName'],
  invalid_argument: ['functionName', 'text', 'program'],
  date_parts_swapped: ['text'],
  array_literal_not_constant: ['text', 'program'],
  array_literal_ragged: ['text'],
  string_too_long: ['maxLength'],
  number_too_precise: ['text', 'program'],
  escape_sequence: ['text'],
  invalid_variable_name: ['text'],
  lambda_not_called: [],
  lambda_expected: ['text'],
  lambda_parameter_count: ['text'],
  undefined_name: ['text'],
  single_quoted_text: ['text'],
  range_required: ['functionName', 'text'],
  vector_required: ['functionName', 'text'],
  range_size_mismatch: ['text', 'otherText'],
  index_out_of_range: ['functionName', 'text'],
  lookup_mode_missing: ['functionName'],
  lookup_key_type: ['functionName', 'expectedKey'],
  wildcard_mode_missing: ['functionName'],
  boolean_as_number: ['text'],
  nested_array: ['functionName'],
  sort_direction: ['text', 'program', 'ascending', 'descending'],
  filter_condition_as_fallback: ['text', 'program'],
  filter_condition_expected: ['text', 'program'],
  condition_not_per_row: ['functionName'],
  array_formula_required: ['text'],
  result_not_per_row: ['functionName'],
  range_not_accepted: ['functionName', 'text'],
  spill_unsupported: ['version'],
  whole_column_spill: [],
  criterion_quotes_expression: ['text'],
  criterion_malformed: ['text'],
  chained_comparison: ['text'],
  wildcard_in_comparison: ['text'],
  comparison_with_text: ['text'],
  text_as_condition: ['text'],
  text_in_arithmetic: ['text'],
  unquoted_date: ['text'],
  ambiguous_power: ['text'],
  regex_invalid: ['text'],
  regex_unsupported: ['text', 'program'],
  duration_as_number: ['text'],
  time_as_duration: ['text'],
  range_arithmetic: [],
  import_range_not_text: ['text'],
  query_syntax: ['text'],
  query_clause_order: ['text'],
  query_unknown_column: ['text'],
  query_grouping: ['text'],
  query_not_selected: ['text'],
  query_date_literal: ['text'],
  query_headers_missing: [],
  regional_criterion: ['text'],
  regional_date: ['text'],
  regional_format: ['text'],
  regional_array: ['text'],
  name_not_localized: ['functionName'],
} satisfies Record<string, string[]>;

export type DiagnosticCode = keyof typeof DIAGNOSTIC_PARAMETERS;
export const DIAGNOSTIC_CODES = Object.keys(DIAGNOSTIC_PARAMETERS) as DiagnosticCode[];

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

/** Keeps the first of the diagnostics that would show the user the same sentence. */
export function removeDuplicates(diagnostics: Diagnostic[]): Diagnostic[] {
  const keys = new Set<string>();
  return diagnostics.filter(({ code, parameters }) => {
    const key = JSON.stringify([code, parameters]);
    const isFirst = !keys.has(key);
    keys.add(key);
    return isFirst;
  });
}
