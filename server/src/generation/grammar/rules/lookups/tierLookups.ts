import { choice, optional, requireKey } from '../../parser/combinators.ts';
import { after, pattern, wrapped } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { isSingleColumn, isVertical } from '../../semantics/areas.ts';
import { createOption } from '../../semantics/facts.ts';
import { createLabel } from '../../semantics/labels.ts';
import { lookUpTier } from '../../semantics/tierTables.ts';
import type { Field, Value } from '../../semantics/values.ts';
import { isEntityLabel } from '../../vocabulary/nouns.ts';
import { field, rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import { label } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { number } from '../numbers.ts';
import { area } from '../references.ts';
import { matchIn, searchedField } from './lookupSearches.ts';
import { completeLookup, lookUp, returnClause, singularField } from './resultColumns.ts';

const TIER = 'tier|band|bracket|level|grade|range';
const FALLS_IN = '(fall|falls|land|lands|go|belong|belongs) (in|into|under|to)';

const amount = wrapped`[each|a] ${choice<Value>(field, number.withCost(4))}`;
const everyone = wrapped`(each|every) ${label.filter(isEntityLabel)}`;

const table = area
  .filter((found) => !isSingleColumn(found))
  .withFacts((found) => ({ kind: 'table', area: found }));

const resultAndAmount = choice(
  pattern`[look up|assign|matching|right] ${singularField} (for|of|based on|from|that (applies to|goes with)) ${amount}`,
  pattern`(which|what) ${rangeField} (is|does|do) ${amount} [in|${FALLS_IN}|get|earn|qualify for]`,
  pattern`(which|what) ${rangeField} ${amount} (is in|${FALLS_IN}|gets)`,
  pattern`(turn|convert) ${amount} (into|to) [a] ${rangeField}`.map(
    ([found, result]): [Field, Value] => [result, found],
  ),
);

const resultAlone = choice(
  wrapped`(give|assign) ${after(everyone, wrapped`(their|its|a) ${rangeField}`)}`,
  wrapped`(which|what) ${rangeField} (does|do|is) ${everyone} (get|in|earn|${FALLS_IN})`,
  wrapped`${rangeField} ([that] (it|they) ${FALLS_IN}|for (its|their|that) (${TIER}))`,
  wrapped`[look up] ${singularField.filter(({ area: found }) => !found)}`.withCost(6),
);

const tierRequest = choice(
  resultAndAmount.map((parts) => lookUpTier(...parts)),
  resultAlone.map((result) => lookUpTier(result)),
  wrapped`(grade|look up) ${amount} (using|from|in|against|with) ${optional(label)} [table] [in] ${table}`.map(
    (found) => lookUpTier(undefined, found),
  ),
);

/** The wordings above also fit exact lookups, whose parses they would otherwise crowd out. */
const mentioningTiers = requireKey(
  /^(threshold|cut-?off|boundar|break|min$|minimum|max|low|upper|floor|ceiling|tier|slab|band|bracket|ascending|increasing|smallest|approx|next|closest|nearest|start)/,
);

const NOT_ABOVE = `without (going over|exceeding)|[that|which] (is|does) not (over|above|exceed|go over|(more|greater|bigger) than)
  |[that is] (on or before|at or (below|under)|(less|lower|smaller) than or equal to|<=)`;

const BIGGER = 'more|greater|bigger|larger|higher';

const NOT_BELOW = `without going (under|below)
  |[that is] (at or (above|over)|at least|(${BIGGER}) than or equal to|equal [to] or (${BIGGER}) than|>=)`;

const boundField = wrapped`[value|match|one] [in] ${searchedField}`;

/** "the closest value in D2:D5 without going over H2". */
const boundSearch = choice(
  pattern`(closest|nearest|largest|biggest|highest|latest|most recent) ${boundField} ${NOT_ABOVE} ${key}`.withFacts(
    () => createOption('nextSmaller'),
  ),
  pattern`(closest|nearest|smallest|lowest|first) ${boundField} ${NOT_BELOW} ${key}`.withFacts(() =>
    createOption('nextLarger'),
  ),
).map(([place, found]) => matchIn(found, place));

const USE = '[use|using|with|take|pick|i (want|need)] [an|a]';
const BOUND = '[one|value|match|threshold|tier|band|bracket|row|size|weight|amount|score|date]';

const matchMode = phraseTable({
  nextSmaller: `${USE} ((approximate|approx) [match|look up]|next (lower|smaller|lowest) ${BOUND}
    |(closest|nearest) ${BOUND} (below|under|lower|without going over)
    |highest ${BOUND} [that] (it has|its|it|they have) (reached|reaches|passed|meets)
    |(round|rounding) down to (nearest|next) (tier|band|bracket|threshold))`,
  nextLarger: `${USE} (next (higher|larger|bigger|highest) ${BOUND}|next ${BOUND} up
    |(closest|nearest) ${BOUND} (above|over|higher))`,
});

export const tierLookups: Category = {
  operands: [
    after(mentioningTiers, tierRequest).withCost(-3),
    pattern`${boundSearch} ${returnClause}`.map(completeLookup),
    pattern`${rangeField} (for|of|next to) ${boundSearch}`.map(([result, search]) =>
      lookUp(result, search.condition),
    ),
  ],
  remarks: [
    wrapped`(each|every) (${TIER}) (starts|begins) (at|from) [number|value|amount] in ${area.filter(isVertical)}`.withFacts(
      (found) => ({ kind: 'declaration', label: createLabel('threshold'), area: found }),
    ),
    wrapped`${matchMode} [(if|when) [there is] (no|not an) exact match]`.withFacts(createOption),
  ],
};
