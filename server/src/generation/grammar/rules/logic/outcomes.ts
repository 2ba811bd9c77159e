import { choice, lookahead } from '../../parser/combinators.ts';
import { after, pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import type { Outcome } from '../../semantics/outcomes.ts';
import { createNumberLiteral, EMPTY_TEXT, type Value } from '../../semantics/values.ts';
import { SHOW } from '../../vocabulary/phrases.ts';
import { pronoun } from '../arithmetic.ts';
import { booleanLiteral } from '../equalities.ts';
import { field } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { calculation, step } from '../nonterminals.ts';
import { number, UNIT } from '../numbers.ts';
import { resultText, unmarkedResultText } from '../resultTexts.ts';
import { judgementText, letterText, lowerCaseText } from '../texts.ts';

const IT = '[it|them|that|cell|row|result]';

const VERB = `${SHOW}|(mark|flag|label|tag|highlight|set|make|class) ${IT} [as|to]|call (it|them)|(it is|its|they are|that is|it should be|should be)
  |[they|it|you|i|we] (get|gets|pay|pays|earn|earns)|use|repeat|copy|keep|leave|charge|[answer|result] (is|should be)|i (want|need) [word|text]|do|calculate`;

const blank =
  phrase(`(leave|keep|stay|stays|make) ${IT} (blank|empty)|[a|an] (blank|empty) [cell|string]|nothing [at all]
  |do not (show|say|put|return) anything|leave (blank|empty)`).map(() => EMPTY_TEXT);

const bareLetter = (found: Value): boolean =>
  found.kind === 'field' && found.label === null && found.area?.firstRow === null;

const AMOUNT_NAME = /\b(fee|bonus|charge|shipping|postage|fine|penalty|deposit|delivery)$/;

const amountName = freeLabel.filter(({ words }) => AMOUNT_NAME.test(words.at(-1) ?? ''));
const fixedAmount = number.filter(({ isPercent }) => !isPercent);

/** Unlike the other results, it needs no other branch to be understood. */
const plainResult = choice<Value>(
  resultText,
  blank,
  booleanLiteral,
  calculation
    .filter((found) => found.kind !== 'field' || found.area !== null || found.label !== null)
    .filter((found) => !bareLetter(found)),
  pattern`${phrase('column')} ${calculation.filter(bareLetter)}`.map(([, found]) => found),
  wrapped`[a] [flat] ${number} [flat|${UNIT}]`.withCost(1),
  choice(
    pattern`${amountName} [of] ${fixedAmount}`.map(([, found]) => found),
    pattern`${fixedAmount} ${amountName}`.map(([found]) => found),
  ).withCost(2),
  wrapped`(free|nothing|none|nil|zero) \( ${number} \)`,
  wrapped`${number} \( (free|nothing|none) \)`,
  pattern`[a] (dash|hyphen) ${resultText}`.map(([text]) => (text.value === '-' ? text : null)),
  phrase('[a] (dash|hyphen) [-]').map(() => ({ kind: 'text', value: '-' })),
  wrapped`[a|an] (tick|check|cross|star) [mark] ${resultText}`.filter(
    ({ value }) => !/[\p{L}\p{N}]/u.test(value),
  ),
  wrapped`${field.filter((found) => found.area !== null && !bareLetter(found))} (as [it] is|unchanged|in full)`,
  phrase('[a] zero').map(() => createNumberLiteral(0)),
);

const unchanged =
  phrase(`(leave|keep) ${IT} [alone|as [it] is|unchanged|same]|(leave|keep) (price|value|number|amount) (alone|as [it] is|unchanged|same)
  |(leave|keep|show|return|use) (it|original|same) [value|number|price|text] [as [it] is]
  |[it] (stays|stay|remains) (same|unchanged|as [it] is)|no change|(pay|pays) [it] in full|unchanged|as is|(full|normal|regular|same|original) price|(keep|keeps) (its|their|same) (price|value)`);

const bareOutcome = choice<Outcome>(
  plainResult.map((value) => ({ kind: 'value', value })),
  pronoun.map((value) => ({ kind: 'value' as const, value })).withCost(2),
  letterText.map(({ value }) => ({ kind: 'letter', letter: value })),
  wrapped`(a|an|grade) ${letterText}`.map(({ value }) => ({
    kind: 'value',
    value: { kind: 'text', value },
  })),
  choice(lowerCaseText, judgementText, unmarkedResultText)
    .map((value) => ({ kind: 'words' as const, value }))
    .withCost(2),
  step.map((apply) => ({ kind: 'step' as const, apply })).withCost(4),
  phrase('difference|excess|[by] how (much|many|far) [it is|its] over [it is]').map(() => ({
    kind: 'excess',
  })),
  unchanged.map(() => ({ kind: 'unchanged' })),
);

/** With a capital, in quotes or after "say", these words are text. */
const noAmount = after(
  lookahead((next) => next?.isCapitalized === false),
  wrapped`[there is|[they] (get|gets|pay|pays)] no ${freeLabel}`,
)
  .filter(({ text }) => AMOUNT_NAME.test(text) || /^(discount|commission|tax)$/.test(text))
  .map(({ text }): Outcome => ({ kind: 'noAmount', text: `no ${text}` }));

export const outcome = choice(
  bareOutcome,
  noAmount,
  wrapped`${VERB} [a|an] ${bareOutcome}`,
  wrapped`${SHOW} ${lowerCaseText}`.map((value): Outcome => ({ kind: 'value', value })).withCost(1),
);

/** For "0 instead of an error" and the like. */
export const fallbackResult = choice<Value>(
  wrapped`[${VERB}] [a|an] ${plainResult}`,
  wrapped`${SHOW} ${lowerCaseText}`.withCost(1),
);
