import { chain, choice, lookahead, optional } from '../../parser/combinators.ts';
import type { Parser } from '../../parser/Parser.ts';
import { after, pattern, startingWith, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import type { Condition } from '../../semantics/conditions.ts';
import type { Fact } from '../../semantics/facts.ts';
import type { Label, Step, Value } from '../../semantics/values.ts';
import { getLabelType, isKnownLabelWord, isMoneyLabel } from '../../vocabulary/nouns.ts';
import { toSingular } from '../../vocabulary/wordSet.ts';
import { freeLabel } from '../labels.ts';
import { condition, remark, request, rowFilter, step } from '../nonterminals.ts';
import { rowNoun } from '../rowFilters.ts';
import { heading } from './headings.ts';

const GREETING =
  'hi [there]|hey [there]|hello|thanks [a lot|so much|in advance]|thank you|thx|ty|cheers|ok|okay|so|help|quick (one|question)|sorry|if possible|for (me|us)';

const ASK = `(can|could|would|will) you [help me [to]]|help me [to]|how (do|can|would|should) (i|you|we)|how to|is there a way to
  |[i|we] [only] (need|want|(would|should) like) [it] [to]|[i am] (trying|looking) (to|for)|(can|could) i (get|have)`;

const FORMULA =
  '[write|make|create|give|build] [me] [a|an|one] [excel|sheets|numbers] (formula|function) [to|that|which|for|:] [will|can]';

const OBTAIN = `what (is|are|was|were|would be)|calculate|calculates|compute|work out|works out|figure out|find [out]|finds|get|gets|give|gives
  |show|shows|display|tell|tells|return|returns|know|see|do|use|provide|make`;

/** What comes before a request and adds nothing to it. */
const OPENING = `[=|to|i mean|ie|i . e .|that is|so] [${ASK}] [${FORMULA}] [(${OBTAIN}) [me|us]] [a|an]`;

/** "Names in A" is far more often a declaration than a request for the name. */
function getRequestCost(found: Value): number {
  return found.kind === 'field' && found.area ? 5 : 0;
}

function createTitleFact([title]: [Label, Value]): Fact {
  return { kind: 'title', label: title };
}

/** "commission = ...": a name for the result. */
const titledRequest = choice(
  pattern`${OPENING} ${freeLabel} [column|formula|per row|for each row] (:|=|-) ${OPENING} ${request}`,
  pattern`${heading} ${OPENING} ${request.filter(({ kind }) => kind !== 'field')}`.withCost(6),
  pattern`${freeLabel} (is|are|should be|equals|costs|cost|pays) ${request}`.withCost(2),
)
  .withFacts(createTitleFact)
  .map(([, found]) => found);

type Clause =
  { kind: 'remark' } | { kind: 'request'; value: Value } | { kind: 'step'; apply: Step };

/** "Weekly pay." names the result in a sentence of its own. */
const titleClause = freeLabel
  .filter((name) => name.words.length > 1 || isMoneyLabel(name))
  .filter(
    (name) =>
      getLabelType(name) === 'number' && name.words.every(isKnownLabelWord) && !name.isPlural,
  )
  .withFacts((name) => ({ kind: 'title', label: name }))
  .withCost(6);

/** Says who asks, and nothing about the calculation. */
const introduction = choice<unknown>(
  pattern`(i|we) (run|own|manage|teach|coach|track|keep|work (in|at|for)|am [a|an]|am (doing|making|building|tracking|planning|working on|running)) [a|an] [list of] ${freeLabel}`,
  pattern`(i|we) have [got] (a|an) [(list|sheet|spreadsheet|log) of] ${freeLabel} [sheet]`,
  phrase(
    '[i am] (new to|bad at|not good (at|with)|useless at) (excel|sheets|numbers|formulas|spreadsheets|this)|[excel|total] (newbie|beginner|noob) here',
  ),
).withCost(4);

/** "..., give me the postage": names the result once more. */
const closingTitle = wrapped`${OPENING} [new|final|total] ${freeLabel} [for each row]`
  .filter(
    (name, { tokens }) =>
      isMoneyLabel(name) &&
      tokens.filter(({ key }) => toSingular(key) === name.words.at(-1)).length > 1,
  )
  .withFacts((name) => ({ kind: 'title', label: name }));

const remarkClause = choice<unknown>(remark, phrase(GREETING)).map((): Clause => ({
  kind: 'remark',
}));

function toFilterClause(parser: Parser<Condition>): Parser<Clause> {
  return parser
    .withFacts((found) => ({ kind: 'filter', condition: found }))
    .map(() => ({ kind: 'remark' }));
}

/** "For North in A, sum B". */
const leadingFilter = toFilterClause(
  startingWith('for|where|if|when|in|of|among|only|excluding', rowFilter),
).withCost(6);

/** "Sum B. Status in F has to be Paid". */
const trailingFilter = toFilterClause(
  choice(
    pattern`[i] [only] (want|need) [only] ${rowNoun} ${rowFilter}`.map(([, found]) => found),
    rowFilter,
    condition.withCost(2),
  ),
).withCost(6);

const clause = choice<Clause>(
  remarkClause,
  choice(wrapped`${OPENING} ${request.withCost(getRequestCost)}`, titledRequest.withCost(2)).map(
    (found) => ({
      kind: 'request',
      value: found,
    }),
  ),
  step.map((apply) => ({ kind: 'step', apply })),
);

const CONJUNCTION = '[and|but|so] [then|also|now]';

/** In "not Void (E)", the column belongs to the words before it and declares nothing for others. */
const notLoneColumn = lookahead(
  (next, afterNext) => !(/^[a-z]$/.test(next?.key ?? '') && afterNext?.key === ')'),
);

const nextClause = choice(
  wrapped`(,|.|:|-) [.] [.] ${CONJUNCTION} ${choice(clause, trailingFilter)}`,
  wrapped`(and|but|so|then|and then) ${clause}`.withCost(1),
  clause.withCost(2),
  wrapped`\( ${after(notLoneColumn, clause)} \)`,
);

interface Progress {
  value?: Value;
}

/** There is one request, and each step applies to what the clauses before it have computed. */
function addClause({ value }: Progress, next: Clause): Progress | null {
  if (next.kind === 'remark') return { value };
  if (next.kind === 'request') return value ? null : { value: next.value };

  const result = value && next.apply(value);
  return result ? { value: result } : null;
}

const preamble = wrapped`${choice<unknown>(titleClause, introduction)} (,|.)`.map((): Clause => ({
  kind: 'remark',
}));

export const clauses = chain(
  choice(clause, leadingFilter, preamble).map((first) => addClause({}, first)),
  nextClause,
  addClause,
);

const end = pattern`[.|,] [.] [.] ${lookahead((next) => next === undefined)}`;

export const description =
  pattern`${clauses} ${optional(wrapped`(.|,) ${closingTitle}`.withCost(4))} ${end}`.map(
    ([{ value }]) => value ?? null,
  );

const asideClause = clause.filter(({ kind }) => kind !== 'request');

/** The content of brackets that can be moved to the end of the description. */
export const aside = pattern`${chain(asideClause, wrapped`[,|.|-] ${CONJUNCTION} ${asideClause}`, (first) => first)} ${end}`;
