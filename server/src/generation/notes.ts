/** The app translates each code; the comment names its `parameters`. */
export const NOTE_CODES = [
  'assumption', // text, written by the AI in the user's language
  'assumed_rows', // firstRow, lastRow
  'translated_from', // program
  'read_as_program', // program
  'read_with_decimal_comma', // text
  'read_with_decimal_point', // text
  'read_function_language', // language (a Language code)
  'assumed_header_row',
  'counts_filled_rows', // column
  'fixed_cell', // cell
  'read_as_text', // text
  'includes_both_ends',
  'period_includes_both_ends',
  'week_starts_on_monday',
  'and_before_or',
  'blank_otherwise',
  'first_match',
  'needs_ascending_keys',
  'yearly_rate',
  'compounded_yearly',
  'workdays_include_both_ends',
  'week_starts_on_sunday',
  'first_flow_discounted',
  'counts_complete_periods',
] as const;

/** A fact about a conversion that the user did not state. */
export interface Note {
  code: (typeof NOTE_CODES)[number];
  parameters: Record<string, string>;
}
