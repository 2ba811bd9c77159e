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
  /** A grade or a column. */
  | { kind: 'letter'; letter: string }
  /** "add 10", applied to the subject of the condition. */
  | { kind: 'step'; apply: Step }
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

function getFields(value: Value): Value[] {
  if (isField(value)) return [value];
  return value.kind === 'calculation' ? value.operands.flatMap(getFields) : [];
}

function isText(outcome: Outcome): boolean {
  return (
    outcome.kind === 'words' ||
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
        assertValid(outcomes.length > 1 && outcomes.every(isText), 'words beside a calculation');
        assertValid(!findField(createLabel(outcome.value.value), scope), 'the name of a field');
        return outcome.value;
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
      case 'unchanged':
        return findChangedValue(outcomes, subject, scope);
    }
  });
  return applyPercentageBase(values, scope);
}
