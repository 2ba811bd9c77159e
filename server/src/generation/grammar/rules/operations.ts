import { choice, lookahead } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import { isCell, isSingleColumn } from '../semantics/areas.ts';
import { createOption } from '../semantics/facts.ts';
import { toList } from '../semantics/lists.ts';
import { hasTrait, withTrait } from '../semantics/traits.ts';
import {
  createImplicitField,
  isField,
  type Step,
  type Value,
  type ValueType,
} from '../semantics/values.ts';
import { field, rangeField } from './fields.ts';
import { type Category, operand } from './nonterminals.ts';
import { integer } from './numbers.ts';

// An operation on one value is a Step. These helpers derive its word orders from one parser.

const IMPLICIT = createImplicitField('unknown');

export const IT = 'it|them|that|this|result|answer|cell|each one|whole thing';

export const EXTRACT = `[i] [only] (want|need) [only]|[to] [only] (extract|pull|grab|take|get|keep|isolate|return|show|give me|strip out|pick|fetch) [out] [only]|only`;

export const CONVERT = 'convert|turn|change|make|put|format|show|display|write|express';

/** The input of an operation: a value, or "it" for a field that another clause declares. */
export const source = choice<Value>(
  operand,
  wrapped`(each|every) ${rangeField}`.withFacts(() => ({ kind: 'fillDown' })).withCost(1),
  phrase('it|them|that|this|these|those|each one').map(() => IMPLICIT),
);

/** What a command edits. "A dot after the first word of A2" changes a part and keeps the rest. */
export const wholeSource = source.filter(
  (found) =>
    !hasTrait(found, 'named') &&
    !(
      found.kind === 'field' &&
      found.label?.words.some((word) => /^(word|letter|bracket)$/.test(word))
    ),
);

/** "The month of A2 plus 30 days" applies the noun first. */
const nounSource = source.filter((found) => !hasTrait(found, 'shifted') && !namesSide(found));

/** In "the second character from the right in A2", the noun is no label of the cell. */
function namesSide(found: Value): boolean {
  return (
    found.kind === 'field' && /^(right|left|front|end|beginning)$/i.test(found.label?.text ?? '')
  );
}

export const cellField = field.filter(({ area }) => area !== null && isCell(area));

/** A whole number, typed or held in a cell. */
export const count = choice<Value | number>(
  integer.filter((found) => found > 0),
  cellField.withCost(2),
);

export function applyStep([step, input]: readonly [Step, Value]): Value | null {
  return step(input);
}

/** A step after a list can mean one of its columns, or precede the removal of duplicates. */
function isUnsuitableList(input: Value): boolean {
  const list = 'list' in input ? toList(input) : null;
  if (!list) return false;

  const [column, ...others] = list.columns;
  const isBlock = column?.kind === 'field' && column.area && !isSingleColumn(column.area);
  return Boolean(!column || others.length > 0 || isBlock || list.summaries || list.isDistinct);
}

/** Applies `build` unless the input is known to be of another type than one of `types`. */
export function restrictStep(types: ValueType[], build: (input: Value) => Value | null): Step {
  return (input) => {
    const type = input.kind === 'calculation' ? input.type : input.kind;
    const isAccepted = isField(input) || type === 'unknown' || types.includes(type as ValueType);
    return isAccepted && !isUnsuitableList(input) ? build(input) : null;
  };
}

export function mergeCategories(...categories: Category[]): Category {
  return {
    operands: categories.flatMap(({ operands = [] }) => operands),
    requests: categories.flatMap(({ requests = [] }) => requests),
    decisions: categories.flatMap(({ decisions = [] }) => decisions),
    steps: categories.flatMap(({ steps = [] }) => steps),
    remarks: categories.flatMap(({ remarks = [] }) => remarks),
  };
}

/** The subject of a later condition is not the field that the request leaves out. */
function withoutSubject(request: Value): Value {
  if (request.kind !== 'calculation') return request;
  return { ...request, compile: (scope) => request.compile({ ...scope, subject: null }) };
}

/** "Trim it": a step after a request, or the request if another clause declares the field. */
export function defineStep(step: Parser<Step>): Category {
  // In "take 10% off E2 when ...", E2 is the object instead of the start of another clause.
  const request = pattern`${step} ${lookahead((next) => next?.kind !== 'reference')}`.map(
    ([apply]) => apply(IMPLICIT),
  );
  return { steps: [step], decisions: [request.map(withoutSubject).withCost(2)] };
}

export function asNamedResult(result: Value | null): Value | null {
  return withTrait(result, 'named');
}

/** After a mere noun, another noun continues it: "the peak revenue month". */
function isLocated(input: Value): boolean {
  return input.kind === 'implicit' || (input.kind === 'field' && input.area !== null);
}

/** An operation that is a noun: "the last word of A2", or "keep the last word". */
export function defineNoun(noun: Parser<Step>, prepositions = 'of|from|in|out of|for'): Category {
  const applied = pattern`${noun} ${prepositions} ${nounSource}`.map(applyStep).map(asNamedResult);
  const step = choice(
    wrapped`[its|their] ${noun} [only|on its own]`.map(
      (apply): Step =>
        (input) =>
          isLocated(input) ? asNamedResult(apply(input)) : null,
    ),
    wrapped`${EXTRACT} [its|their] ${noun} [only|out]`.map(
      (apply): Step =>
        (input) =>
          hasTrait(input, 'named') ? null : asNamedResult(apply(input)),
    ),
  );
  return mergeCategories(
    {
      operands: [applied],
      requests: [wrapped`${EXTRACT} ${applied}`],
      decisions: [
        pattern`(from|for|in) ${cellField} [,] [${EXTRACT}] ${noun}`.map(([input, apply]) =>
          asNamedResult(apply(input)),
        ),
      ],
    },
    defineStep(step.withCost(1)),
  );
}

/** An operation that is a verb with its object: "remove the dashes from A2". */
export function defineCommand(command: Parser<Step>, prepositions: string): Category {
  return mergeCategories(
    { requests: [pattern`${command} ${prepositions} ${wholeSource}`.map(applyStep)] },
    defineStep(command),
  );
}

/** An operation that describes its result: "make A2 upper case", or "A2 in upper case". */
export function defineForm(form: Parser<Step>, converts = source): Category {
  const converted = pattern`${CONVERT} ${converts} [to|into|as|in] [a|an] ${form}`;
  return {
    requests: [converted.map(([input, apply]) => apply(input))],
    steps: [
      wrapped`[(${CONVERT}|converted|turned|formatted|shown|written|i (want|need)) [${IT}]] [all] [to|into|as|in] [a|an] ${form}`,
    ],
  };
}

/** One remark for each option name, from its phrase source. */
export function defineOptions(sources: Record<string, string>): Category {
  const remarks = Object.entries(sources).map(([name, words]) =>
    phrase(words).withFacts(() => createOption(name)),
  );
  return { remarks };
}

/** Keeps a rule that matches widely out of the descriptions that have none of `keys`. */
export function requireWord<Result>(keys: RegExp, parser: Parser<Result>): Parser<Result> {
  return parser.filter((_, { tokens }) => tokens.some(({ key }) => keys.test(key)));
}

export function forbidWord<Result>(keys: RegExp, parser: Parser<Result>): Parser<Result> {
  return parser.filter((_, { tokens }) => !tokens.some(({ key }) => keys.test(key)));
}

/** Lets a field take a step of `category` without a word between them: "A2 in upper case". */
export function withDirectSteps(category: Category): Category {
  const direct = pattern`${field} [,] ${choice(...(category.steps ?? []))}`.map(([input, apply]) =>
    apply(input),
  );
  return mergeCategories(category, { decisions: [direct.withCost(1)] });
}
