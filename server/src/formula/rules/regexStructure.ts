const ESCAPE_PATTERN = /\\Q.*?(?:\\E|$)|\\./gs;
const NAMED_CLASS_PATTERN = /\[:\^?\w+:\]/g;
const CLASS_PATTERN = /\[\^?\]?[^\]]*\]/g;

/** Replaces each escape and character class of a regular expression with one letter. */
export function getPatternStructure(pattern: string): string {
  return pattern
    .replace(ESCAPE_PATTERN, 'x')
    .replace(NAMED_CLASS_PATTERN, 'x')
    .replace(CLASS_PATTERN, 'x');
}

export function countCaptureGroups(pattern: string): number {
  return getPatternStructure(pattern).match(/\((?!\?)|\(\?P</g)?.length ?? 0;
}
