import { countCaptureGroups } from '../../../formula/translation/common/regularExpressions.ts';
import { chooseByMode, chooseByTarget, readMode } from '../chooseExplanation.ts';
import { fillExplanation } from '../fillExplanation.ts';
import { formatOrdinal, type CallExplainer, type ExplanationTable } from '../phrases.ts';

const FORMAT_TEMPLATES = new Map([
  ['dddd', 'Writes the weekday of {1} in full, such as Monday.'],
  ['ddd', 'Writes the weekday of {1} in short, such as Mon.'],
  ['mmmm', 'Writes the month of {1} in full, such as January.'],
  ['mmm', 'Writes the month of {1} in short, such as Jan.'],
]);

function describeOccurrence(occurrence: number | null): string {
  if (occurrence === null) return 'occurrence number {3}';
  if (Math.abs(occurrence) === 1) return `the ${occurrence > 0 ? 'first' : 'last'} occurrence`;
  return `the ${formatOrdinal(Math.abs(occurrence))}${occurrence < 0 ? '-to-last' : ''} occurrence`;
}

function explainExtraction(side: 'before' | 'after'): CallExplainer {
  return (call, context) => {
    const occurrence = describeOccurrence(readMode(call, 3, 1));
    const template = `Takes the part of {1} ${side} ${occurrence} of {2}.[ If there is none, it gives {6}.]`;
    return fillExplanation(template, call, context);
  };
}

function explainEdge(edge: 'first' | 'last'): CallExplainer {
  return (call, context) => {
    const count = readMode(call, 2, 1);
    const characters = count === 1 ? 'character' : '{2} characters';
    const template =
      count === null
        ? `Takes the ${edge} characters of {1}, as many as {2}.`
        : `Takes the ${edge} ${characters} of {1}.`;
    return fillExplanation(template, call, context);
  };
}

const explainFormat: CallExplainer = (call, context) => {
  const [, format] = call.args;
  const code = format?.type === 'string' ? format.value.toLowerCase() : '';
  const template = /^00+$/.test(code)
    ? `Writes {1} as text, with zeros in front to make at least ${code.length} digits.`
    : FORMAT_TEMPLATES.get(code);
  return fillExplanation(template ?? 'Writes {1} as text in the format {2}.', call, context);
};

const explainSplit: CallExplainer = (call, context) => {
  const [, delimiter] = call.args;
  const isOneCharacter = delimiter?.type === 'string' && delimiter.value.length === 1;
  const separator = readMode(call, 3, 1) === 0 || isOneCharacter ? '{2}' : 'each character of {2}';
  const ending = readMode(call, 4, 1) === 1 ? ', leaving out empty parts' : '';
  return fillExplanation(`Splits {1} into columns at ${separator}${ending}.`, call, context);
};

const explainSheetsExtraction: CallExplainer = (call, context) => {
  const [, pattern] = call.args;
  const groupCount = pattern ? countCaptureGroups(pattern) : null;
  const template = groupCount
    ? 'Finds the pattern {2} in {1}, and takes what its parentheses capture.'
    : 'Takes the first part of {1} that matches the pattern {2}.';
  return fillExplanation(template, call, context);
};

export const TEXT_EXPLANATIONS: ExplanationTable = {
  LEFT: explainEdge('first'),
  RIGHT: explainEdge('last'),
  MID: 'Takes part of {1}: it starts at the position given by {2}, and its length is at most {3}.',
  LEN: 'Counts the characters in {1}.',
  UPPER: 'Writes {1} in capital letters.',
  LOWER: 'Writes {1} in lower case.',
  PROPER: 'Writes {1} with a capital at the start of each word, and the rest in lower case.',
  TRIM: 'Removes spaces from both ends of {1}, and leaves single spaces between words.',
  CLEAN: 'Removes non-printing characters from {1}.',
  'CONCAT CONCATENATE': 'Joins {1..} into one text.',
  TEXTJOIN: chooseByMode(2, 1, {
    0: 'Joins {3..} into one text with {1} between the items, including empty ones.',
    1: 'Joins {3..} into one text with {1} between the items, skipping empty ones.',
  }),
  JOIN: 'Joins {2..} into one text with {1} between the items.',
  REPT: 'Repeats {1} as many times as {2}.',
  FIND: 'Finds the position of {1} in {2}[, starting from position {3}]. Capitals must match, and it gives an error if the text is not there.',
  SEARCH:
    'Finds the position of {1} in {2}[, starting from position {3}]. Capitals are ignored, and it gives an error if the text is not there.',
  SUBSTITUTE: (call, context) =>
    fillExplanation(
      call.args.length > 3
        ? 'In {1}, replaces one occurrence of {2} with {3}: the one whose number is {4}.'
        : 'In {1}, replaces every occurrence of {2} with {3}.',
      call,
      context,
    ),
  REPLACE:
    'In {1}, puts {4} in place of the part that starts at position {2} and has a length of {3}.',
  EXACT: 'Checks whether {1} and {2} are the same text, including capitals.',
  TEXTBEFORE: explainExtraction('before'),
  TEXTAFTER: explainExtraction('after'),
  TEXTBETWEEN: 'Takes the part of {1} between {2} and {3}.',
  TEXTSPLIT: 'Splits {1}[ into columns at {2}][ into rows at {3}].',
  SPLIT: explainSplit,
  TEXT: explainFormat,
  'TO_TEXT PLAINTEXT': 'Turns {1} into text.',
  'VALUE NUMBERVALUE': 'Turns {1} from text into a number.',
  FIXED: 'Writes {1} as text with {2|2} decimal places.',
  DOLLAR: 'Writes {1} as currency text with {2|2} decimal places.',
  'CHAR UNICHAR': 'Gives the character whose code is {1}.',
  'CODE UNICODE': 'Gives the code of the first character of {1}.',
  'REGEXMATCH REGEXTEST': 'Checks whether some part of {1} matches the pattern {2}.',
  REGEXEXTRACT: chooseByTarget(
    'sheets',
    explainSheetsExtraction,
    chooseByMode(3, 0, {
      0: 'Takes the first part of {1} that matches the pattern {2}.',
      1: 'Lists every part of {1} that matches the pattern {2}.',
      2: 'Finds the pattern {2} in {1}, and takes what its parentheses capture.',
    }),
  ),
  'REGEX.EXTRACT':
    'Takes a part of {1} that matches the pattern {2}[: match number {3}][, group {4}].',
  REGEXREPLACE: chooseByMode(4, 0, {
    0: 'In {1}, replaces everything that matches the pattern {2} with {3}.',
    1: 'In {1}, replaces the first match of the pattern {2} with {3}.',
  }),
  COUNTMATCHES: 'Counts how often {2} occurs in {1}.',
};
