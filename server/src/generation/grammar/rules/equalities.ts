import { choice, list, lookahead, token } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phraseTable } from '../parser/phrase.ts';
import { isCell } from '../semantics/areas.ts';
import { getFieldType } from '../semantics/bindings.ts';
import {
  compare,
  type Condition,
  join,
  negatePredicate,
  type Predicate,
} from '../semantics/conditions.ts';
import { createNoteFact } from '../semantics/facts.ts';
import { assertValid } from '../semantics/Reading.ts';
import { resolveField, resolveImplicit } from '../semantics/resolveField.ts';
import { assertModifierSubject, assertPredicateSubject } from '../semantics/rowDescriptions.ts';
import type { Scope } from '../semantics/scope.ts';
import {
  createTextLiteral,
  type Field,
  type TextLiteral,
  type Value,
  type ValueType,
} from '../semantics/values.ts';
import type { Token } from '../tokens/token.ts';
import { findTypicalColumn } from '../vocabulary/cellTexts.ts';
import { isCategoryLabel } from '../vocabulary/nouns.ts';
import { field } from './fields.ts';
import { value } from './nonterminals.ts';
import { number, unit } from './numbers.ts';
import { isCodeLikeCell } from './references.ts';
import { judgementText, letterText, lowerCaseText, markedText } from './texts.ts';

/** Whether the subject is stated, is what "it" stands for, or is inferred from a declaration. */
type SubjectOrigin = 'stated' | 'context' | 'declaration';

/** One thing that a subject can equal. */
interface Alternative {
  operand: Value;
  /** Whether the words are this operand can depend on the subject. */
  isPlausible?: (subject: Field | null, origin: SubjectOrigin) => boolean;
  /** A further check of the subject as it was typed. It runs only with `isPlausible`. */
  assertSubject?: (subject: Value, scope: Scope) => void;
}

export function getLiteralType(operand: Value): ValueType {
  if (operand.kind === 'calculation') return operand.type;
  if (operand.kind === 'field') return getFieldType(operand) === 'date' ? 'date' : 'unknown';
  return operand.kind === 'implicit' ? 'unknown' : operand.kind;
}

function isLetter(current: Token | undefined): boolean {
  return current?.kind === 'word' && current.text.length === 1 && current.text !== 'a';
}

function withTextNote(parser: Parser<TextLiteral>): Parser<TextLiteral> {
  return parser.withFacts((literal) => createNoteFact('read_as_text', { text: literal.value }));
}

export const codeLikeCell = withTextNote(
  token((current) => (isCodeLikeCell(current) ? createTextLiteral(current.text) : null)),
);

export const booleanLiteral = phraseTable({ true: 'true', false: 'false' }).map((name): Value => ({
  kind: 'boolean',
  value: name === 'true',
}));

function isCategory(subject: Field | null): boolean {
  return subject?.label ? isCategoryLabel(subject.label) : false;
}

function holdsText(subject: Field | null): boolean {
  if (!subject) return true;
  return (
    !['number', 'percent', 'date'].includes(getFieldType(subject)) ||
    subject.label?.words.at(-1) === 'payment'
  );
}

/** Without "the", a noun after "is" is the content of a cell, even if a column has that name. */
const comparedValue =
  pattern`${lookahead((next) => !isLetter(next) && !isCodeLikeCell(next))} ${choice(
    value.filter((found) => found.kind !== 'field' || found.area !== null),
    pattern`${lookahead((next) => next?.omittedWord === 'the')} ${field.filter(({ area }) => !area)}`.map(
      ([, found]) => found,
    ),
  )}`.map(([, found]) => found);

const certainAlternative = choice<Value>(
  markedText,
  codeLikeCell,
  booleanLiteral,
  comparedValue,
  wrapped`(a|exactly) ${number}`,
  wrapped`${number} ${unit}`,
).map((operand): Alternative => ({ operand }));

const beforeAgent = lookahead((next) => next?.key === 'by');
const beforeOtherWord = lookahead((next) => next?.key !== 'by');

/** In "not paid by Bank", "paid" is a verb. */
const lowerCaseContent = choice(
  wrapped`${lowerCaseText} ${beforeOtherWord}`,
  wrapped`${lowerCaseText.filter(({ value: text }) => !/(ed|paid|sold|done|sent)$/.test(text))} ${beforeAgent}`,
);

const lowerCaseAlternative = lowerCaseContent.map((operand): Alternative => ({
  operand,
  isPlausible: (subject, origin) =>
    holdsText(subject) && (origin === 'stated' || !/(ing|ed)$/.test(operand.value)),
}));

/** After "is". */
const alternative = choice(
  certainAlternative,
  lowerCaseAlternative,
  wrapped`[a|an] ${withTextNote(letterText)}`
    .map((operand): Alternative => ({ operand }))
    .withCost(1),
  wrapped`(a|an) ${markedText}`.map((operand): Alternative => ({ operand })),
  judgementText.map((operand): Alternative => ({ operand, isPlausible: isCategory })),
);

/** After "says", which only text follows. */
const spokenAlternative = choice(
  alternative,
  judgementText.map((operand): Alternative => ({ operand })),
);

/** After "=" or "equals", where a letter can also be a column. */
const operatorAlternative = choice(
  certainAlternative,
  lowerCaseAlternative,
  judgementText.map((operand): Alternative => ({ operand })),
  withTextNote(letterText).map((operand): Alternative => ({
    operand,
    isPlausible: (subject) => isLetterText(operand, subject),
  })),
  pattern`${lookahead(isLetter)} ${value}`
    .map(([, operand]): Alternative => ({ operand }))
    .withCost(2),
  field
    .filter(({ area }) => !area)
    .map((operand): Alternative => ({ operand }))
    .withCost(4),
);

function isLetterText(letter: TextLiteral, subject: Field | null): boolean {
  const isCellSubject = Boolean(subject?.area && isCell(subject.area));
  const isGrade = ['grade', 'gender', 'class', 'group', 'size', 'band', 'tier'].includes(
    subject?.label?.words.at(-1) ?? '',
  );
  return isCellSubject || isGrade || /[N-Z]/i.test(letter.value);
}

function compareAlternative(subject: Value, found: Alternative): Condition {
  const { operand, isPlausible, assertSubject } = found;
  if (!isPlausible) return compare(subject, '=', operand);

  const resolve = (scope: Scope): Condition => {
    assertSubject?.(subject, scope);

    const resolved = resolveImplicit(subject, scope);
    const implicitOrigin = resolved === scope.subject ? 'context' : 'declaration';
    assertValid(
      isPlausible(
        resolved.kind === 'field' ? resolveField(resolved, scope) : null,
        resolved === subject ? 'stated' : implicitOrigin,
      ),
      'not text of this subject',
    );
    return compare(subject, '=', operand);
  };
  return { kind: 'deferred', subject, resolve };
}

function equalsAny(alternatives: Alternative[]): Predicate | null {
  const types = alternatives.map(({ operand }) => getLiteralType(operand));
  // "North or 100" and "North or B2" start a new condition after the "or".
  if (new Set(types).size > 1) return null;

  const firstOperand = alternatives[0]?.operand;
  const noun = firstOperand?.kind === 'text' ? findTypicalColumn(firstOperand.value) : undefined;
  return {
    type: types[0] ?? 'unknown',
    isPreferred: noun === undefined ? undefined : (name) => name.words.includes(noun),
    apply: (subject) =>
      join(
        'or',
        alternatives.map((found) => compareAlternative(subject, found)),
      ),
  };
}

/** "A", "A or B", "A, B or C"; `conjunction` is the word before the last. */
export function createList<Item>(item: Parser<Item>, conjunction: string): Parser<Item[]> {
  const leadingItems = list(item, wrapped`(,|${conjunction}) ${item}`);
  return choice(
    item.map((found) => [found]),
    pattern`${leadingItems} [,] ${conjunction} ${item}`.map(([items, last]) => [...items, last]),
  );
}

function createEquality(item: Parser<Alternative>): Parser<Predicate> {
  return choice(
    wrapped`[either|exactly] ${createList(item, 'or|/')}`.map(equalsAny),
    wrapped`(one|any|either) of [these|following] [:] ${list(item, wrapped`(,|[,] (or|and)|/) ${item}`)}`.map(
      equalsAny,
    ),
    wrapped`neither ${createList(item, 'nor|or')}`.map((found) => {
      const predicate = equalsAny(found);
      return predicate && negatePredicate(predicate);
    }),
  );
}

/** Attaches `assertSubject` to the unquoted words that are not known cell texts. */
function checkUnknownWords(
  parser: Parser<Alternative>,
  assertSubject: Alternative['assertSubject'],
): Parser<Alternative> {
  return parser.map((found) => {
    const isKnown = found.operand.kind !== 'text' || findTypicalColumn(found.operand.value);
    return isKnown ? found : { ...found, assertSubject };
  });
}

export const equalityAfterIs = createEquality(
  checkUnknownWords(alternative, assertPredicateSubject),
);
export const equalityAfterSays = createEquality(spokenAlternative);
export const equalityAfterOperator = createEquality(operatorAlternative);

const literalAlternative = alternative.filter(({ operand }) => {
  if (operand.kind === 'text') return !/^[a-z]$/.test(operand.value);
  return operand.kind !== 'field' || Boolean(operand.area && isCell(operand.area));
});

const markedAlternative = choice(markedText, codeLikeCell).map((operand): Alternative => ({
  operand,
}));

/** With no verb and no column, a lower-case word is text only beside a declared column. */
const textAlternative = choice(
  markedAlternative,
  lowerCaseText.map((operand): Alternative => ({
    operand,
    isPlausible: (subject, origin) => holdsText(subject) && origin !== 'context',
  })),
);

/** With no verb before it, "North and South" selects the rows of either. */
export const bareEquality =
  wrapped`[either|both] ${createList(literalAlternative, 'or|and|/')}`.map(equalsAny);

function createTextEquality(item: Parser<Alternative>): Parser<Predicate> {
  return wrapped`[either|both] ${createList(item, 'or|and|/|+')}`.map(equalsAny);
}

/** Text only, so that a value can start with it: "North total". */
export const textEquality = createTextEquality(textAlternative);

/** Text before a noun for the rows: "North orders". */
export const modifierEquality = createTextEquality(
  checkUnknownWords(textAlternative, assertModifierSubject),
);

/** "Without cheaters" names no text, while "without Void" does. */
export const markedEquality = createList(markedAlternative, 'or|and|/').map(equalsAny);
