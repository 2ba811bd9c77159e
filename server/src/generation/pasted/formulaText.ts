const CODE_SPAN_PATTERN = /^(`+)(?:[a-z]+\n)?(.*?)\1$/su;
const QUOTED_FORMULA_PATTERN = /^["“„](=[^"“”]*)["”“]$/u;
const STRING_OR_CHARACTER_PATTERN = /"(?:[^"]|"")*"|[^"]/gsu;
const DOUBLE_QUOTE_PATTERN = /[“”„‟″]|«\s?|\s?»/gu;
const CURLY_STRING_PATTERN = /("(?:[^"]|"")*")|[“”„‟″«»][^“”‟″«»"]*[“”‟″«»]|[^"]/gsu;

/** What word processors, web pages and phone keyboards put in place of formula characters. */
const SUBSTITUTIONS: [pattern: RegExp, replacement: string][] = [
  [/[\u200B-\u200D\u2060\uFEFF\u00AD]/gu, ''],
  [/\s/gu, ' '],
  [/[‘’‚′]/gu, "'"],
  [/[−–]/gu, '-'],
  [/—/gu, '--'],
];

function normalizeCharacter(character: string): string {
  const narrowCharacter = /[！-～]/u.test(character) ? character.normalize('NFKC') : character;
  return SUBSTITUTIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    narrowCharacter,
  );
}

function normalizeOutsideStrings(text: string): string {
  return text
    .replace(STRING_OR_CHARACTER_PATTERN, (token) =>
      token.startsWith('"') ? token : normalizeCharacter(token),
    )
    .trim();
}

function straightenQuotes(text: string): string {
  return text.replace(DOUBLE_QUOTE_PATTERN, '"');
}

function removeWrapping(description: string): string {
  const text = description.trim();
  const content = CODE_SPAN_PATTERN.exec(text)?.[2] ?? QUOTED_FORMULA_PATTERN.exec(text)?.[1];
  return (content ?? text)
    .trim()
    .replace(/^['’‘](?==)/u, '')
    .replace(/(?<=\))[.;]$/u, '');
}

/**
 * Returns the spellings to try, most likely first. Curly quotes inside a straight-quoted string
 * are content, unless the formula parses only with all of them straightened.
 */
export function listFormulaSpellings(description: string): string[] {
  const text = removeWrapping(description);
  const withStringsKept = text.replace(CURLY_STRING_PATTERN, (token, straightString?: string) =>
    straightString ? token : straightenQuotes(token),
  );
  return [...new Set([withStringsKept, straightenQuotes(text)].map(normalizeOutsideStrings))];
}
