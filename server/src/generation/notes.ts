/** The app translates each code; the comment names its `parameters`. */
export const NOTE_CODES = [
  'assumption', // text, written by the AI in the user's language
  'assumed_rows', // firstRow, lastRow
  'translated_from', // program
  'read_as_program', // program
  'read_with_decimal_comma', // text
  'read_with_decimal_point', // text
  'read_function_language', // language (a Language code)
] as const;

/** A fact about a conversion that the user did not state. */
export interface Note {
  code: (typeof NOTE_CODES)[number];
  parameters: Record<string, string>;
}
