import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getLabelText, getRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeText, deferValue } from '../../semantics/templates.ts';
import { createImplicitField, type Step, type Value } from '../../semantics/values.ts';
import { createList } from '../equalities.ts';
import { field } from '../fields.ts';
import {
  applyStep,
  asNamedResult,
  defineForm,
  defineNoun,
  defineOptions,
  defineStep,
  EXTRACT,
  mergeCategories,
  requireWord,
  source,
} from '../operations.ts';
import { FIRST_NAME_LABELS, LAST_NAME_LABELS } from './concatenation.ts';
import { extractItem } from './delimitedParts.ts';
import { SPACE } from './parts.ts';
import { LIKE, rawText } from './rawTexts.ts';
import { expectedOutput } from './samples.ts';
import { createTextStep } from './textSteps.ts';

// Parts of names, email addresses and file names.

const FIRST_NAME = '(first|given) (name|names)|firstname|forename';
const LAST_NAME = '(last|family) (name|names)|lastname|surname|surnames';

/** A title, a suffix, a surname of several words, or a separator other than a space. */
const IRREGULAR_NAME = /^(last|surname|mrs?|ms|dr)\b|\b(jr|sr|iii?|de|van|von)\b|[@_-]/i;

/** True if the description shows that a name is written as "Lopez, Maria". */
function isSurnameFirst({ reading }: Scope): boolean {
  const samples = reading.getFacts('sample').map(({ text }) => text);
  const hasComma = samples.some((text) => text.includes(','));
  assertValid(
    hasComma || !samples.some((text) => IRREGULAR_NAME.test(text)),
    'a name in another form',
  );
  return hasComma;
}

function getNamePart(name: Value, part: 'first' | 'last', scope: Scope): Value {
  assertValid(
    /^$|(?<!\b(first|last) )\bname$/.test(getLabelText(name, scope)),
    'a part of something other than a name',
  );
  if (!isSurnameFirst(scope))
    return extractItem(computeText`TRIM(${name})`, SPACE, part === 'first' ? 1 : -1);
  return part === 'first'
    ? computeText`TRIM(TEXTAFTER(${name},","))`
    : computeText`TEXTBEFORE(${name},",")`;
}

const namePart = choice<Step>(
  phrase(FIRST_NAME).map(() => createTextStep((name, scope) => getNamePart(name, 'first', scope))),
  phrase(LAST_NAME).map(() => createTextStep((name, scope) => getNamePart(name, 'last', scope))),
);

function createEmailStep(side: 'beforeAtSign' | 'afterAtSign', needsLabel: boolean): Step {
  return createTextStep((email, scope) => {
    const isEmail =
      /\be-?mail\b|^address$/.test(getLabelText(email, scope)) ||
      scope.reading.getFacts('sample').some(({ text }) => text.includes('@'));
    assertValid(isEmail || !needsLabel, 'not known to be an email address');
    assertValid(
      !scope.reading.getFacts('sample').some(({ text }) => text.includes(' ')),
      'an email address within other text',
    );
    scope.reading.takeOption(side);
    return side === 'beforeAtSign'
      ? computeText`TEXTBEFORE(${email},"@")`
      : computeText`TEXTAFTER(${email},"@")`;
  });
}

const emailPart = choice(
  phrase('domain [name|part]').map(() => createEmailStep('afterAtSign', true)),
  phrase('email domain').map(() => createEmailStep('afterAtSign', false)),
  phrase('(username|user name) [part]').map(() => createEmailStep('beforeAtSign', true)),
);

const filePart = choice(
  phrase('[file] extension').map(() =>
    createTextStep((name, scope) => {
      assertValid(!/phone/.test(getLabelText(name, scope)), 'the extension of a telephone number');
      return computeText`TEXTAFTER(${name},".",-1)`;
    }),
  ),
  phrase('(file name|filename|name) without [its] extension').map(() =>
    createTextStep((name) => computeText`TEXTBEFORE(${name},".",-1)`),
  ),
);

function joinInitials(names: Value[], { reading }: Scope): Value {
  const hasDots = reading.takeOption('withDots');
  if (!hasDots) reading.takeOption('noSeparator');
  reading.takeOption('firstLetters');
  return names
    .map((name) => (hasDots ? computeText`LEFT(${name},1)&"."` : computeText`LEFT(${name},1)`))
    .reduce((left, right) => computeText`${left}&${right}`);
}

const initials = choice(
  wrapped`(initials|first (letter|letters) of each) (from|of|for|using) ${createList(field, 'and|&').filter((names) => names.length > 1)}`.map(
    (names) => deferValue('text', names, (scope) => joinInitials(names, scope)),
  ),
  // For a name of three words, "initials" can mean two letters or three.
  requireWord(/^(two|2|last|like)$/, wrapped`[first and last] initials (from|of|for) ${field}`).map(
    (name) =>
      deferValue('text', [name], (scope) =>
        joinInitials([name, getNamePart(name, 'last', scope)], scope),
      ),
  ),
  phrase('initials').map(() =>
    deferValue('text', [], (scope) =>
      joinInitials(
        [
          getRole('firstName', FIRST_NAME_LABELS, scope),
          getRole('lastName', LAST_NAME_LABELS, scope),
        ],
        scope,
      ),
    ),
  ),
);

/** "Lopez, Maria" or "Last, First" shows the surname first; "First Last" shows it last. */
export const nameOrder = wrapped`[${LIKE}|as|in (format|form)] ${choice(
  rawText.map((text) =>
    /^\p{Lu}\p{L}+, \p{Lu}\p{L}+$/u.test(text) && !/^(first|given)/i.test(text)
      ? 'surnameFirst'
      : null,
  ),
  phrase(`(${LAST_NAME}|last) (,|comma [space]) (${FIRST_NAME}|first)`)
    .map(() => 'surnameFirst')
    .withCost(-6),
  phrase(`(${FIRST_NAME}|first) [space] (${LAST_NAME}|last)`)
    .map(() => 'surnameLast')
    .withCost(-6),
)} [format|order]`;

function reorder(order: string): Step {
  return createTextStep((name, scope) => {
    assertValid(
      isSurnameFirst(scope) === (order === 'surnameLast'),
      'a name that already has this order',
    );
    const [first, last] = [getNamePart(name, 'first', scope), getNamePart(name, 'last', scope)];
    assertValid(
      order === 'surnameLast' || scope.reading.getFacts('sample').length > 0,
      'a name of unknown form',
    );
    return order === 'surnameLast'
      ? computeText`${first}&" "&${last}`
      : computeText`${last}&", "&${first}`;
  });
}

const reorderName = nameOrder.map(reorder);

/** The worked example shows which of the two orders is meant. */
const reorderedSample =
  wrapped`[(flip|swap|switch|reverse) [it|them] [around|round] [,]] ${expectedOutput}`.map(
    (output) =>
      reorder(output.includes(',') ? 'surnameFirst' : 'surnameLast')(
        createImplicitField('unknown'),
      ),
  );

const reorderedExample =
  pattern`(flip|swap|switch|reverse|change|convert|turn) ${field} [around|round] from ${rawText} (to|into) ${rawText}`
    .withFacts(([, input, output]) => [
      { kind: 'sample', text: input },
      { kind: 'workedExample', input, output },
    ])
    .map(([name, , output]) =>
      reorder(output.includes(',') ? 'surnameFirst' : 'surnameLast')(name),
    );

export const namedParts = mergeCategories(
  defineNoun(choice(emailPart, filePart)),
  defineNoun(
    phrase('[first] initial').map(() => createTextStep((name) => computeText`LEFT(${name},1)`)),
    'of|from',
  ),
  defineForm(reorderName),
  defineStep(
    wrapped`(flip|swap|switch|reverse|change|convert|turn|make) [it|them] [around|round] [to|into] ${reorderName}`,
  ),
  {
    operands: [
      initials,
      pattern`${choice(emailPart, filePart)} (of|from|in) ${source} [,] (without|no|not including) (@ [sign|symbol]|dot)`
        .map(applyStep)
        .map(asNamedResult)
        .withCost(-1),
    ],
    // Inside a larger request, "the first name from A2" names the cell instead of a part of it.
    decisions: [
      reorderedSample.withCost(6),
      reorderedExample,
      pattern`[${EXTRACT}] ${namePart} [only] (from|of|out of) ${source}`
        .map(applyStep)
        .map(asNamedResult)
        .withCost(-1),
      wrapped`[${EXTRACT}] [their] ${namePart} [only|out]`
        .map((apply) => asNamedResult(apply(createImplicitField('unknown'))))
        .withCost(2),
    ],
  },
  defineOptions({
    beforeAtSign: '[everything|part|bit] before @ [sign|symbol]',
    afterAtSign: '[everything|part|bit] after @ [sign|symbol]',
    withDots:
      'with (dots|periods|full stops)|[with] a (dot|period|full stop) after each [one|letter]',
    firstLetters: 'first (letter|letters) of (each|both) [one|name]',
  }),
);
