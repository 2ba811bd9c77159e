import { choice, list, token } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { isSingleColumn, isSingleRow } from '../../semantics/areas.ts';
import { callFunction, compileValue } from '../../semantics/compileValue.ts';
import { compileList, type List, toList } from '../../semantics/lists.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getValueType } from '../../semantics/resolveField.ts';
import { createArgument, findRole, getLabelText, getRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeText, deferValue } from '../../semantics/templates.ts';
import {
  createScalar,
  createTextLiteral,
  EMPTY_TEXT,
  type Step,
  type Value,
} from '../../semantics/values.ts';
import { trailingFilter } from '../measures.ts';
import { createList } from '../equalities.ts';
import { field, rangeField } from '../fields.ts';
import { operand } from '../nonterminals.ts';
import {
  count,
  defineCommand,
  defineOptions,
  defineStep,
  IT,
  mergeCategories,
  requireWord,
  source,
} from '../operations.ts';
import { letterCase } from './letterCase.ts';
import { FIRST_NAME_LABELS, LAST_NAME_LABELS, nameOrder } from './namedParts.ts';
import { brackets } from './parts.ts';
import { delimiter, fragment, symbol } from './rawTexts.ts';
import { asJoin } from './textSteps.ts';
import { integer } from '../numbers.ts';
import { dateForm } from '../dateCalculations/formats.ts';
import { lowerCaseText } from '../texts.ts';

const MAX_REPEAT_COUNT = 20;

const JOIN =
  'join|joins|joining|combine|combines|combining|concatenate|concatenates|concat|merge|stick|glue|string|put together|textjoin';
const TOGETHER =
  '[together] [(in|into) (one|a single) (cell|string|text|line)|(into|as|to make) [a|one] [full] (name|address|code|key|id)]';
const BETWEEN =
  '[in] between [them|each [one|name|value|item]|two]|in middle|as (separator|delimiter)|separating them';

/** A date would show as its serial number. */
function toJoinable(piece: Value, scope: Scope): Value {
  assertValid(
    !['date', 'time', 'percent'].includes(getValueType(piece, scope)),
    'a date joined without a format',
  );
  const { reading } = scope;
  const isPerRow = reading.getFacts('spill').length + reading.getFacts('fillDown').length > 0;
  const isBoundedRange = piece.kind === 'field' && piece.area?.lastRow && !isSingleRow(piece.area);
  assertValid(!isBoundedRange || isPerRow || scope.rows, 'ranges joined by row or into one cell');
  return piece;
}

function deferJoin(pieces: Value[], build: (scope: Scope) => Value): Value {
  return asJoin(deferValue('text', pieces, build));
}

/** Neighbouring literals become one. */
function mergeLiterals(pieces: Value[]): Value[] {
  return pieces.reduce<Value[]>((merged, next) => {
    const last = merged.at(-1);
    const areLiterals = last?.kind === 'text' && next.kind === 'text';
    return areLiterals
      ? merged.with(-1, createTextLiteral(last.value + next.value))
      : [...merged, next];
  }, []);
}

function concatenate(pieces: Value[]): Value {
  return deferJoin(pieces, (scope) => {
    const hasSpace = pieces.some((piece) => piece.kind === 'text' && piece.value.includes(' '));
    if (!hasSpace) scope.reading.takeOption('noSeparator');
    return mergeLiterals(pieces)
      .map((piece) => toJoinable(piece, scope))
      .reduce((left, right) => computeText`${left}&${right}`);
  });
}

function isSymbol(found: Value | undefined): boolean {
  return found?.kind === 'text' && /^[\s\p{P}|]+$/u.test(found.value);
}

function isName(piece: Value, scope: Scope): boolean {
  const label = getLabelText(piece, scope);
  return FIRST_NAME_LABELS.test(label) || LAST_NAME_LABELS.test(label);
}

function findSeparator(pieces: Value[], isPlain: boolean, scope: Scope): Value | null {
  const separator = findRole('separator', null, scope);
  if (separator || scope.reading.takeOption('noSeparator')) return separator;
  if (pieces.some((piece) => isName(piece, scope))) return createTextLiteral(' ');

  assertValid(
    isPlain || pieces.some(({ kind }) => kind === 'text'),
    'a join that may or may not need a separator',
  );
  return null;
}

/** `isPlain` is true after "concatenate", which implies no separator. */
function joinPieces(pieces: Value[], isPlain: boolean): Value {
  return deferJoin(pieces, (scope) => {
    const separator = findSeparator(pieces, isPlain, scope);
    if (!separator) return concatenate(pieces);
    if (!scope.reading.takeOption('skipsBlanks')) {
      return concatenate(
        pieces.flatMap((piece, index) => (index === 0 ? piece : [separator, piece])),
      );
    }
    const texts = pieces.map((piece) => toJoinable(piece, scope));
    return callFunction('text', 'TEXTJOIN', [
      separator,
      { kind: 'boolean', value: true },
      ...texts,
    ]);
  });
}

function joinList(found: List): Value {
  return deferJoin([], (scope) => {
    const [column] = found.columns;
    const area = column?.kind === 'field' ? column.area : null;
    const isRow = area && isSingleRow(area) && !isSingleColumn(area);
    const separator =
      findRole('separator', null, scope) ??
      (scope.reading.takeOption('noSeparator') ? EMPTY_TEXT : null);
    assertValid(
      separator && column && found.columns.length === 1,
      'a list joined without a separator',
    );

    scope.reading.takeOption('skipsBlanks');
    if (separator.kind === 'text' && !separator.value.includes(' '))
      scope.reading.takeOption('noSeparator');
    scope.reading.takeOption('singleCell');
    if (!found.isDistinct) scope.reading.takeOption('keepsDuplicates');
    const values = createScalar('text', () =>
      isRow ? compileValue(column, { ...scope, rows: area }) : compileList(found, scope, 'joined'),
    );
    return computeText`TEXTJOIN(${separator},TRUE,${values})`;
  });
}

const joinedValue = operand.filter((found) => found.kind !== 'number');

const enclosed = pattern`${joinedValue} in ${brackets}`.map(
  ([text, [opening = '', closing = '']]) => computeText`${opening}&${text}&${closing}`,
);

const repeatedSymbol =
  pattern`${integer.filter((times) => times > 1 && times <= MAX_REPEAT_COUNT)} ${symbol}`.map(
    ([times, { value }]) => createTextLiteral(value.repeat(times)),
  );

/** A letter case or date format that directly follows a piece applies to that piece only. */
const piece = choice<Value>(
  joinedValue,
  pattern`${joinedValue} ${choice(letterCase, wrapped`\( ${letterCase} \)`, wrapped`[as|in] ${dateForm}`)}`
    .map(([text, apply]) => apply(text))
    .withCost(-1),
  enclosed,
  delimiter,
  repeatedSymbol,
  fragment.withCost(2),
);

const THEN = '[,] ([and] then|followed by|&)';

const sequence =
  pattern`${piece} ${list(wrapped`(${THEN}|,|+|plus) ${piece}`, wrapped`(${THEN}|,|+|plus|[,] and) ${piece}`)}`
    .map(([first, rest]) => [first, ...rest])
    // Without a text among them, "A2 plus B2" and "A2, B2" are no sequence.
    .filter((pieces) => pieces.length > 2 && pieces.some(isText))
    .filter((pieces) => pieces.some((found) => found.kind !== 'text'));

function isText(found: Value): boolean {
  return found.kind === 'text' || (found.kind === 'calculation' && found.type === 'text');
}

const pair = choice(
  pattern`${piece} [,] (followed by|&) ${piece}`,
  pattern`${piece} ([,] [and] then|+|plus) ${piece}`
    .filter((found) => found.some(isText) && found.some(({ kind }) => kind !== 'text'))
    .withCost(1),
);

const separatorRemark = choice<Value>(
  wrapped`with word ${token(({ kind, text }) => (kind === 'word' ? createTextLiteral(` ${text} `) : null))} (${BETWEEN})`,
  wrapped`(with|using|put|and) [only] ${delimiter} [${BETWEEN}]`,
  wrapped`${delimiter} (${BETWEEN}|separated|delimited)`,
  wrapped`(separated|split|divided|delimited) (by|with) ${delimiter}`,
  phrase('[as a] comma-separated [list]').map(() => createTextLiteral(', ')),
  phrase(
    '[each [one]] on (its own|a new|separate|their own|two|2) (line|lines) [in (same|one) cell]',
  ).map(() => computeText`CHAR(10)`),
).withFacts((found) => createArgument('separator', found));

const pieces = choice<Value[]>(
  createList(piece, 'and|&').filter((found) => found.length > 1),
  pattern`${joinedValue} (with|to) ${joinedValue}`,
  list(joinedValue, wrapped`, ${joinedValue}`)
    .filter((found) => found.length > 1)
    .withCost(1),
  // A symbol at the end is the separator: "join A2 and B2 and a dash between them".
).filter((found) => !isSymbol(found.at(-1)));

const nameJoin = choice(
  wrapped`[(${JOIN}|put|show|write|need|want) [them|these] [together]] ${nameOrder}`,
  phrase(`(${JOIN}|put) (them|these|those) ${TOGETHER}|[make|build|create] [a] full name`).map(
    () => 'surnameLast',
  ),
).map((order) =>
  deferValue('text', [], (scope) => {
    const [first, last] = [
      getRole('firstName', FIRST_NAME_LABELS, scope),
      getRole('lastName', LAST_NAME_LABELS, scope),
    ];
    return order === 'surnameLast'
      ? joinPieces([first, last], false)
      : computeText`${last}&", "&${first}`;
  }),
);

function prepend(prefix: Value): Step {
  return (text) => concatenate([prefix, text]);
}

function append(suffix: Value): Step {
  return (text) => concatenate([text, suffix]);
}

const literal = choice<Value>(
  delimiter,
  fragment,
  pattern`${fragment} (and|plus|then) a space`.map(([{ value }]) => createTextLiteral(`${value} `)),
);
const ADD = 'add|put|stick|tack|insert';
const AT_START = '(in|at|to|on|onto) [very] (front|start|beginning)|before';
const AT_END = '(at|to|on|onto) [very] end|after';

const affix = choice(
  wrapped`(${ADD}) ${literal} (${AT_START})`.map(prepend),
  wrapped`(${ADD}) ${literal} (${AT_END})`.map(append),
);

const enclose = brackets.map(
  ([opening = '', closing = '']): Step =>
    (text) =>
      concatenate([createTextLiteral(opening), text, createTextLiteral(closing)]),
);

const repeatCount = choice(
  wrapped`${count} times`,
  wrapped`(as many times as|number of times in) ${count} [says]`,
);

const joinedList =
  pattern`(${JOIN}|put|list) [all] ${rangeField} ${TOGETHER} ${trailingFilter} ${TOGETHER}`.map(
    ([column, condition]) => joinList({ columns: [column], condition }),
  );

const listSeparator = choice<Value>(
  wrapped`${delimiter} (separated|delimited)`,
  phrase('comma-separated').map(() => createTextLiteral(', ')),
).withFacts((found) => createArgument('separator', found));

const inOneCell = phrase(
  `[all] [(${JOIN}|put|joined|combined) [them]] [all] (in|into) (one|a single) (cell|string)|(joined|(${JOIN}) them) [together]`,
).map((): Step => (input) => {
  const found = toList(input);
  return found && joinList(found);
});

export const joins = mergeCategories(
  defineCommand(affix, '[of]'),
  defineStep(wrapped`(wrap|wrapped|enclose|surround|put) [${IT}] (in|with|inside) ${enclose}`),
  {
    requests: [
      wrapped`(${JOIN}|put) [together] ${pieces} ${TOGETHER}`.map((found) =>
        joinPieces(found, false),
      ),
      wrapped`(concatenate|concat) ${pieces} ${TOGETHER}`
        .map((found) => joinPieces(found, true))
        .withCost(-1),
      requireWord(
        /^(joined|combined|merged|concatenated|together|separated|between|one|lines)$/,
        wrapped`${pieces} [joined|combined|merged|concatenated|stuck] ${TOGETHER}`,
      )
        .map((found) => joinPieces(found, false))
        .withCost(3),
      wrapped`(${JOIN}) ${choice(sequence, pair)}`.map(concatenate),
      // In a condition, "then" and commas separate its parts.
      choice(sequence, pair)
        .filter(
          (_, { tokens }) =>
            !tokens.some(({ key }) => /^(if|otherwise|else|where|when)$/.test(key)),
        )
        .map(concatenate),
      // "With a space" marks even a plain word as text: "put km after C2 with a space".
      pattern`(${ADD}) ${choice(fragment, lowerCaseText)} ${phraseTable({ before: AT_START, after: AT_END })} [of] ${source} [,] with a space [${BETWEEN}]`.map(
        ([{ value }, side, text]) =>
          side === 'before'
            ? prepend(createTextLiteral(`${value} `))(text)
            : append(createTextLiteral(` ${value}`))(text),
      ),
      pattern`(prefix|prepend) ${source} with ${literal}`.map(([text, prefix]) =>
        prepend(prefix)(text),
      ),
      pattern`(prepend|prefix) ${literal} to ${source}`.map(([prefix, text]) =>
        prepend(prefix)(text),
      ),
      pattern`append ${literal} (to|onto) [end of] ${source}`.map(([suffix, text]) =>
        append(suffix)(text),
      ),
      pattern`(wrap|enclose|surround|put) ${source} (in|with|inside) ${enclose}`.map(
        ([text, apply]) => apply(text),
      ),
      pattern`(put|add) ${enclose} (around|round) ${source}`.map(([apply, text]) => apply(text)),
      pattern`${choice<Value>(literal, field)} repeated ${repeatCount}`.map(
        ([text, times]) => computeText`REPT(${text},${times})`,
      ),
      pattern`repeat ${choice<Value>(literal, field)} ${repeatCount}`.map(
        ([text, times]) => computeText`REPT(${text},${times})`,
      ),
    ],
    decisions: [
      pattern`${listSeparator} list [in one cell] of ${rangeField} ${trailingFilter} ${TOGETHER}`.map(
        ([, column, condition]) => joinList({ columns: [column], condition }),
      ),
      nameJoin.withCost(2),
      requireWord(
        /^(one|single|separated|together|between|textjoin|comma-separated|with)$/,
        joinedList,
      ).withCost(1),
    ],
    steps: [
      wrapped`[with] ${literal} [added] (in front|at (start|front|beginning)) [of (${IT})]`.map(
        prepend,
      ),
      wrapped`(prefixed (with|by)|prefix (${IT}) with|with prefix) ${literal}`.map(prepend),
      wrapped`[with] ${literal} [added] ((at|on) end|after it)`.map(append),
      wrapped`(followed by|append) ${piece}`.map(append).withCost(2),
      pattern`(with|then|followed by) ${joinedValue} [after it] in ${enclose} [after [it]]`
        .map(([text, apply]): Step => (input) => {
          const note = apply(text);
          return note && concatenate([input, createTextLiteral(' '), note]);
        })
        .withCost(-1),
      wrapped`add ${delimiter}`.map(append).withCost(2),
      inOneCell,
    ],
    remarks: [separatorRemark],
  },
  defineOptions({
    noSeparator:
      '[with] (no (space|spaces|separator|gap|dots [or spaces]|spaces or dots)|nothing) [[in] between [them]]|without (a space|spaces|a separator|dots)',
  }),
);
