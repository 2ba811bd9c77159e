import { toColumnIndex } from '../../../formula/syntax/columnLetters.ts';
import { mentionsMoney } from '../vocabulary/nouns.ts';
import { createColumnArea, isCell } from './areas.ts';
import { getFieldType, getUnmentionedDeclarations } from './bindings.ts';
import { applyOperator } from './compileValue.ts';
import { type Condition, getTests } from './conditions.ts';
import { createLabel } from './labels.ts';
import { assertUnambiguous, assertValid } from './Reading.ts';
import { isLiteralEquality, isSameSubject } from './resolveCondition.ts';
import { findField } from './resolveField.ts';
import type { Scope } from './scope.ts';
import {
  createAreaField,
  createNumberLiteral,
  createTextLiteral,
  EMPTY_TEXT,
  isField,
  type Step,
  type TextLiteral,
  type Value,
} from './values.ts';

/** What a branch yields. All but "value" depend on the other branches. */
export type Outcome =
  | { kind: 'value'; value: Value }
  /** Words that are text only if the other branches yield text too. */
  | { kind: 'words'; value: TextLiteral }
  /** "no bonus": 0 beside amounts, and text beside texts. */
  | { kind: 'noAmount'; text: string }
  /** A grade or a column. */
  | { kind: 'letter'; letter: string }
  /** "add 10", applied to the subject of the condition. */
  | { kind: 'step'; apply: Step }
  /** "the difference", after a test that one value is above another. */
  | { kind: 'excess' }
  /** "leave it as it is". */
  | { kind: 'unchanged' };

/** The subject of every test, or null if they have several. */
export function findSharedSubject(conditions: Condition[], scope: Scope): Value | null {
  const [first, ...others] = conditions
    .flatMap(getTests)
    .map(({ subject }) =>
      subject.kind === 'calculation' ? (subject.measuredValue ?? subject) : subject,
    );
  return first && others.every((other) => isSameSubject(other, first, scope)) ? first : null;
}

export function getFields(value: Value): Value[] {
  if (isField(value)) return [value];
  return value.kind === 'calculation' ? value.operands.flatMap(getFields) : [];
}

function isText(outcome: Outcome): boolean {
  return (
    outcome.kind === 'words' ||
    outcome.kind === 'noAmount' ||
    outcome.kind === 'letter' ||
    (outcome.kind === 'value' && outcome.value.kind === 'text')
  );
}

function areLettersText(outcomes: Outcome[], conditions: Condition[]): boolean {
  const letters = outcomes.flatMap((outcome) => (outcome.kind === 'letter' ? outcome.letter : []));
  const testsCells = conditions
    .flatMap(getTests)
    .some(({ subject }) =>
      getFields(subject).some(
        (found) => found.kind === 'field' && found.area && isCell(found.area),
      ),
    );
  if (testsCells || letters.length > 2 || letters.every((letter) => /[N-Z]/i.test(letter)))
    return true;

  assertUnambiguous(!outcomes.every(isText), 'letters that can be grades or columns');
  return false;
}

/** What the other branches change: E2 in "E2 less 20% if ..., otherwise leave it". */
function findChangedValue(outcomes: Outcome[], subject: Value | null, scope: Scope): Value {
  const fields = outcomes.flatMap((outcome) =>
    outcome.kind === 'value' && outcome.value.kind === 'calculation'
      ? getFields(outcome.value)
      : [],
  );
  const [first] = fields;
  if (first) {
    assertUnambiguous(
      fields.every((other) => isSameSubject(other, first, scope)),
      'several fields could stay unchanged',
    );
    return first;
  }

  // "Price in B2. If C2 is over 10, take 5% off."
  const [declaredField] = getUnmentionedDeclarations(scope.reading).filter(
    (found) =>
      getFieldType(found) === 'number' && !(subject && isSameSubject(found, subject, scope)),
  );
  const [changedField] = declaredField ? [declaredField] : getFields(subject ?? EMPTY_TEXT);
  assertValid(changedField, 'nothing to change');
  return changedField;
}

function isAmount(outcome: Outcome): boolean {
  if (outcome.kind !== 'value') return outcome.kind === 'noAmount';
  return outcome.value.kind === 'number' || 'percentageBase' in outcome.value;
}

/** Beside a reduced price, "no discount" can be 0 or the full price. */
function resolveNoAmount(text: string, outcomes: Outcome[]): Value {
  if (outcomes.every(isText)) return createTextLiteral(text);

  assertUnambiguous(outcomes.every(isAmount), 'an absent amount beside a calculation');
  return createNumberLiteral(0);
}

/** In "Goalie if H2 is Keeper, otherwise H2", the condition shows that H2 holds text. */
function isTextField(outcome: Outcome, conditions: Condition[], scope: Scope): boolean {
  return conditions.some(
    (test) =>
      outcome.kind === 'value' &&
      isLiteralEquality(test) &&
      test.operand.kind === 'text' &&
      isSameSubject(test.subject, outcome.value, scope),
  );
}

/** Only after "above" is the sign of the difference certain. */
function getExcess(test: Condition | undefined, scope: Scope): Value {
  assertValid(
    test?.kind === 'comparison' && ['>', '>='].includes(test.operator),
    'a difference without a lower bound',
  );
  assertValid(!findField(createLabel('difference'), scope), 'the name of a field');
  return applyOperator('number', '-', test.subject, test.operand);
}

function isPercentage(value: Value): boolean {
  return value.kind === 'number' && value.isPercent;
}

/** In "10% of D2 for a 5, 5% for a 4", the second percentage is of D2 too. */
function applyPercentageBase(values: Value[], scope: Scope): Value[] {
  if (!values.some(isPercentage)) return values;

  const computedValues = values.filter(({ kind }) => kind === 'calculation');
  const [statedBase] = computedValues.map(
    (value) => value.kind === 'calculation' && value.percentageBase,
  );
  const base = scope.reading.takeOption('wholeAmount') ? statedBase || scope.subject : statedBase;
  if (base)
    return values.map((value) =>
      isPercentage(value) ? applyOperator('number', '*', base, value) : value,
    );

  const asksForAmount = scope.reading.getFacts('title').some(({ label }) => mentionsMoney(label));
  const hasAmount = values.some(
    (value) => value.kind === 'number' && !value.isPercent && value.value !== 0,
  );
  const isRate =
    scope.reading.takeOption('rateOnly') ||
    (!asksForAmount && !hasAmount && computedValues.length === 0);
  assertUnambiguous(isRate, 'a percentage that can be a rate or an amount');
  return values;
}

export function resolveOutcomes(
  outcomes: Outcome[],
  conditions: Condition[],
  scope: Scope,
): Value[] {
  const subject = scope.subject ?? findSharedSubject(conditions, scope);

  const values = outcomes.map((outcome): Value => {
    switch (outcome.kind) {
      case 'value':
        return outcome.value;
      case 'words':
        assertValid(
          outcomes.length > 1 &&
            outcomes.every((other) => isText(other) || isTextField(other, conditions, scope)),
          'words beside a calculation',
        );
        assertValid(!findField(createLabel(outcome.value.value), scope), 'the name of a field');
        return outcome.value;
      case 'noAmount':
        return resolveNoAmount(outcome.text, outcomes);
      case 'letter':
        return areLettersText(outcomes, conditions)
          ? createTextLiteral(outcome.letter)
          : createAreaField(createColumnArea(toColumnIndex(outcome.letter)));
      case 'step': {
        const input = findChangedValue(outcomes, subject, scope);
        assertValid(input !== subject || !conditions.every(isLiteralEquality), 'a step on text');

        const result = outcome.apply(input);
        assertValid(result, 'a step that does not apply');
        return result;
      }
      case 'excess':
        return getExcess(outcome === outcomes[0] ? conditions[0] : undefined, scope);
      case 'unchanged':
        return findChangedValue(outcomes, subject, scope);
    }
  });
  return applyPercentageBase(values, scope);
}
