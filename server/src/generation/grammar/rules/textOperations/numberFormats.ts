import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { compileValue } from '../../semantics/compileValue.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getValueType } from '../../semantics/resolveField.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, computeText, deferValue } from '../../semantics/templates.ts';
import { hasTrait } from '../../semantics/traits.ts';
import { isField, type Step, type Value } from '../../semantics/values.ts';
import { field } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { integer } from '../numbers.ts';
import {
  CONVERT,
  defineForm,
  defineOptions,
  defineStep,
  IT,
  mergeCategories,
  requireWord,
  restrictStep,
  source,
} from '../operations.ts';
import { LIKE, rawText } from './rawTexts.ts';
import { CHARACTER, createTextStep } from './textSteps.ts';

// Between numbers and text: padding, masking and conversion.

const MAX_WIDTH = 15;
const ZEROS =
  "([leading] (zeros|zeroes|0s|0 's)|a leading (zero|0)) [in front|at (front|start|beginning)|on left]";

const width = wrapped`${integer.filter((found) => found > 1 && found <= MAX_WIDTH)} (${CHARACTER}) [long|wide|in total]`;
const targetWidth = wrapped`([out|up] to|so [that] (its|it is|it has|they are) [all|always]|until (its|it is)|to make (it|them) [all]) ${width}`;

/** TEXT leaves a code with letters unchanged, which REPT does not. */
function padDigits(input: Value, digitCount: number): Value {
  return deferValue('text', [input], (scope) =>
    getValueType(input, scope) === 'text'
      ? computeText`REPT("0",MAX(0,${digitCount}-LEN(${input})))&${input}`
      : computeText`TEXT(${input},${'0'.repeat(digitCount)})`,
  );
}

const padding = choice(
  wrapped`with ${ZEROS} ${targetWidth}`,
  wrapped`${targetWidth} [,] (with|using|by adding) ${ZEROS}`,
  requireWord(/^digits$/, targetWidth),
);

function toPadStep(digitCount: number): Step {
  // After a join, the width belongs to its last piece.
  return restrictStep(['number', 'text'], (input) =>
    hasTrait(input, 'joined') ? null : padDigits(input, digitCount),
  );
}

export const padStep =
  wrapped`(pad|padded|zero-pad|zero-padded|zero padded) [${IT}] ${padding}`.map(toPadStep);

function toPaddedCode(sample: string, expectedNumber?: number): Step | null {
  const [, prefix, padded = ''] = /^(\D*)(0\d+)$/.exec(sample) ?? [];
  if (prefix === undefined || Number(padded) !== (expectedNumber ?? Number(padded))) return null;

  return (input) => {
    // The digits of a date or time are not those of its serial number.
    const isMoment =
      input.kind === 'field' && /\b(date|time|timestamp|month)\b/i.test(input.label?.text ?? '');
    if (!isField(input) || isMoment) return null;
    const text = computeText`TEXT(${input},${'0'.repeat(padded.length)})`;
    return prefix === '' ? text : computeText`${prefix}&${text}`;
  };
}

/** "42 becomes INV-00042" shows a prefix and a width. The leading zero proves the padding. */
const paddedCode =
  pattern`[${LIKE}|so [that]] ${integer} [should] (becomes|become|gives|turns into|->|(show|shows|come out|comes out) as|is) ${rawText}`.map(
    ([digits, output]) => toPaddedCode(output, digits),
  );

/** "Like JOB-000501" shows the same without its number. */
const paddedSample = wrapped`(${LIKE}) ${rawText}`.map((output) => toPaddedCode(output));

const mask = wrapped`with ${choice(
  phrase('[a|an] (asterisk|asterisks|stars|*)').map(() => '*'),
  rawText.filter((text) => /^[xX#*]$/.test(text)),
)}`;

const visibleCount = wrapped`(all|everything|every character) (but|except [for]|apart from) last ${integer} [${CHARACTER}]`;

function maskText(text: Value, visible: number, character: string): Value | null {
  return createTextStep(
    (input) => computeText`REPT(${character},LEN(${input})-${visible})&RIGHT(${input},${visible})`,
  )(text);
}

/** A cell is converted only if it is known to hold digits as text. */
function assertNumericText(input: Value, scope: Scope): void {
  const isText = scope.reading.takeOption('storedAsText') || getValueType(input, scope) === 'text';
  const hasOnlyDigits = scope.reading.getFacts('sample').every(({ text }) => /^[\d.]+$/.test(text));
  assertValid(isText && hasOnlyDigits, 'not known to be digits');
}

function toNumber(input: Value): Value | null {
  if (input.kind === 'calculation' && input.type !== 'text') {
    if (input.type !== 'number' && input.type !== 'unknown') return null;

    return {
      ...input,
      compile(scope) {
        const tree = input.compile(scope);
        const mayBeDuration =
          scope.reading.dialect.target === 'numbers' &&
          tree.type === 'binary' &&
          tree.operator === '-';
        assertValid(!mayBeDuration, 'in Numbers, a difference that may be a duration');
        return tree;
      },
    };
  }
  return deferValue('number', [input], (scope) => {
    if (isField(input)) assertNumericText(input, scope);
    const text = compileValue(input, scope);
    const isDateName = text.type === 'call' && ['TEXT', 'CHOOSE'].includes(text.name);
    assertValid(!isDateName, 'a formatted text converted back to a number');
    return computeNumber`VALUE(${input})`;
  });
}

/** Digits that are cut out of a text stay text. */
const keepText = phrase('[(keep|leave|keeping) [it|them]|it should stay] as text|text is fine').map(
  (): Step => (input) => (input.kind === 'calculation' && input.type === 'text' ? input : null),
);

const NUMBER =
  '[real|actual|proper|plain|normal|regular] (number|numbers) [with decimals] [i can (sum|add up|use|sort [on|by]|do maths with)] [[,] [and] (not|rather than|instead of) (text|a (date|duration))]';

export const numberFormats = mergeCategories(
  defineForm(phrase(NUMBER).map(() => toNumber)),
  defineForm(wrapped`${width} with ${ZEROS}`.map(toPadStep)),
  defineStep(padStep),
  defineStep(wrapped`add ${ZEROS} ${targetWidth}`.map(toPadStep)),
  defineStep(paddedCode),
  defineOptions({ storedAsText: '[it is|its|they are] (stored|saved|formatted) as text' }),
  {
    steps: [keepText],
    requests: [
      pattern`(pad|zero-pad|zero pad|left pad|left-pad) [out] ${source} ${padding}`.map(
        ([input, digitCount]) => toPadStep(digitCount)(input),
      ),
      pattern`(add|put) ${ZEROS} (to|on|of|before) ${source} ${targetWidth}`.map(
        ([input, digitCount]) => toPadStep(digitCount)(input),
      ),
      pattern`(${CONVERT}) ${source} (into|to|as) [a|an] ${freeLabel} [,] ${choice(paddedCode, paddedSample)}`.map(
        ([input, , apply]) => apply(input),
      ),
      pattern`[make|create|build|generate] [a|an] ${freeLabel} from ${field} [,] ${choice(paddedCode, paddedSample)}`.map(
        ([, input, apply]) => apply(input),
      ),
      pattern`(${CONVERT}|pad) ${source} [with ${ZEROS}] [,] ${paddedCode}`.map(([input, apply]) =>
        apply(input),
      ),
      pattern`(mask|hide|replace) ${visibleCount} (of|in) ${source} ${mask}`.map(
        ([visible, text, character]) => maskText(text, visible, character),
      ),
      pattern`(mask|hide) ${source} ${mask} [,] (except [for]|but (show|keep|leave)|showing [only]|leaving [only]|keeping) last ${integer} [${CHARACTER}]`.map(
        ([text, character, visible]) => maskText(text, visible, character),
      ),
    ],
  },
);
