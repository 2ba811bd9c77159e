import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { isSameColumn } from '../../semantics/areas.ts';
import { callFunction, compileValue } from '../../semantics/compileValue.ts';
import { isHigherBetter, UNORDERED_LABELS } from '../../semantics/merit.ts';
import { createRangeScope } from '../../semantics/rangeScope.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { resolveField } from '../../semantics/resolveField.ts';
import { getLabelText } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, computePercent, deferValue } from '../../semantics/templates.ts';
import { createImplicitField, createScalar, type Value } from '../../semantics/values.ts';
import { HIGHEST, LOWEST } from '../aggregates.ts';
import { field, rangeField } from '../fields.ts';
import { integer, ordinal, percentage } from '../numbers.ts';
import { cellField, defineOptions, mergeCategories } from '../operations.ts';
import { toColumn, toWholeRange } from './columns.ts';
import { asNumber } from './numericSteps.ts';
import { createGrowingRange } from './runningTotals.ts';

interface Ranking {
  ranked: Value;
  range?: Value;
  group?: Value;
}

function computeRank({ ranked, range: stated, group }: Ranking, scope: Scope): Value {
  const { reading } = scope;
  const isAscending = reading.takeOption('lowestFirst');
  const isDescending = reading.takeOption('highestFirst');
  assertValid(!(isAscending && isDescending), 'two orders of rank');
  // "Best is 1" does not tell whether the best time is the highest or the lowest.
  const isByMerit = reading.takeOption('bestFirst');
  const labelText = getLabelText(ranked, scope);
  const isHighestFirst = isByMerit ? isHigherBetter(labelText) : !UNORDERED_LABELS.test(labelText);
  assertValid(isAscending || isDescending || isHighestFirst, 'no order of rank');
  assertValid(!labelText.endsWith('name'), 'a rank of names');

  const current = asNumber(resolveField(ranked, scope));
  const column = stated ?? toColumn(current, scope);
  const isOwnColumn = isSameColumn(
    resolveField(column, scope).area,
    resolveField(current, scope).area,
  );
  const groupColumn = group && toColumn(group, scope);
  const rangeScope = createRangeScope(scope, [column, groupColumn ?? []].flat(), 'wholeColumn');
  const toRange = (input: Value): Value =>
    createScalar('number', () => compileValue(input, rangeScope));

  const breaksTies = reading.takeOption('uniqueRanks');
  if (!breaksTies) reading.takeOption('sharedRanks');
  if (group && groupColumn) {
    assertValid(!breaksTies && isOwnColumn, 'unique ranks within a group');
    const operator = isAscending ? '<' : '>';
    return computeNumber`COUNTIFS(${toRange(groupColumn)},${group},${toRange(column)},${operator}&${current})+1`;
  }

  const rank = computeNumber`RANK(${current},${toRange(column)},${Number(isAscending)})`;
  return breaksTies
    ? computeNumber`${rank}+COUNTIF(${createGrowingRange(current)},${current})-1`
    : rank;
}

const RANK =
  '(rank|ranking|ranks|(finishing|league|class|table) (position|place)) [of|for|by|on|based on]';
const AMONG = 'in|within|among|amongst|against|out of|across|compared (to|with)|relative to|vs';
const OTHERS =
  '[all] (others|rest|other (values|rows|scores))|everyone [else]|whole column|its column';

const group = wrapped`[separately] (within|in|inside|per|by|for) (each|its [own]|their [own]|same) ${field}`;

const ranking = choice<Ranking>(
  pattern`(rank|ranking|position) ${group} (by|on|based on) ${field}`.map(([within, ranked]) => ({
    ranked,
    group: within,
  })),
  pattern`${RANK} [each|every|everyone by|each (row|one) by] ${field} [(${AMONG}) (${OTHERS})] ${optional(choice(group, wrapped`(within|per) ${field.filter(({ label }) => label !== null)}`))}`.map(
    ([ranked, within]) => ({ ranked, group: within }),
  ),
  pattern`${RANK} ${cellField} (${AMONG}) [(${OTHERS}) in] ${rangeField}`
    .map(([ranked, range]) => ({ ranked, range }))
    .withCost(-1),
  pattern`where does ${cellField} rank (${AMONG}) ${rangeField}`.map(([ranked, range]) => ({
    ranked,
    range,
  })),
  phrase('rank (them|each one|everyone|each row)').map(() => ({
    ranked: createImplicitField('number'),
  })),
).map((found) => deferValue('number', [], (scope) => computeRank(found, scope)));

const percentile = choice(
  wrapped`${ordinal} percentile`.map((percent) => percent / 100),
  wrapped`${integer} percentile`.map((percent) => percent / 100),
  wrapped`${percentage} percentile`.map((literal) => literal.value),
  wrapped`${ordinal} quartile`.map((index) => index / 4),
  phrase('lower quartile').map(() => 0.25),
  phrase('upper quartile').map(() => 0.75),
).filter((fraction) => fraction < 1);

const FIRST = '[rank|ranked|number|#|no .|position] (1|first|1st) [place]';
const MEASURE =
  '[score|value|number|one|time|price|sales|mark|total|amount|paid|seller|salary|points|goals|wins|votes|units|revenue|profit|hours] [in that (group|department|team|class|region)]';

function listOrderPhrases(extreme: string, opposite: string): string {
  return `[with|where] ((${extreme}) ${MEASURE} [is|=|gets|being|as|should be|ranks|comes] (${FIRST}|on top|wins)
    |${FIRST} (is|=|for|being|goes to) (${extreme}) ${MEASURE}|[from] (${extreme}) to (${opposite}))`;
}

const HIGH = `${HIGHEST.replaceAll(/\|(best|top)\b/g, '')}|high|most|higher|bigger|longest`;
const LOW = `${LOWEST.replace('|worst', '')}|low|least|lower|fastest|quickest|shortest|fewest|earliest`;
const TIES = 'ties|tied (scores|values|ones|people)|equal (scores|values)|a tie';

export const ranks = mergeCategories(
  {
    operands: [
      ranking,
      pattern`(scale|normalize|normalise|rescale) ${cellField} (from|to|between) 0 (to|and|-) 1 (using|with|based on|against) [(min|minimum) and (max|maximum) (of|in)] ${rangeField}`.map(
        ([score, column]) => {
          const range = toWholeRange(column);
          return computeNumber`(${score}-MIN(${range}))/(MAX(${range})-MIN(${range}))`;
        },
      ),
      pattern`(z-score|z score|zscore) (of|for) ${cellField} (${AMONG}) ${rangeField} [,] [using|with] ${phraseTable({ STDEV: 'sample', STDEVP: 'population' })} (standard deviation|std dev)`.map(
        ([score, column, name]) => {
          const range = toWholeRange(column);
          return computeNumber`(${score}-AVERAGE(${range}))/${callFunction('number', name, [range])}`;
        },
      ),
      pattern`${percentile} [value] (of|in|for) ${rangeField}`.map(
        ([fraction, range]) => computeNumber`PERCENTILE(${toWholeRange(range)},${fraction})`,
      ),
      pattern`(percentile|percent) rank (of|for) ${cellField} (${AMONG}) ${rangeField}`.map(
        ([ranked, range]) => computePercent`PERCENTRANK(${toWholeRange(range)},${ranked})`,
      ),
    ],
  },
  defineOptions({
    highestFirst: `${listOrderPhrases(HIGH, LOW)}|[in] descending [order]`,
    bestFirst: listOrderPhrases('best|top', 'worst|bottom'),
    lowestFirst: `${listOrderPhrases(LOW, `${HIGH}|slowest`)}|[in] ascending [order]|lower is better`,
    sharedRanks: `(${TIES}) [can|should] (share|get|have) [a|same|better|higher] (rank|place|position|number) [and (next [one|rank|number|place] is skipped|skip next [one|rank])]
      |(${TIES}) (share|are (fine|ok)|allowed)`,
    uniqueRanks:
      'no (ties|(duplicate|shared|repeated) ranks)|(break ties|ties [are] broken) by (row order|(whoever|which|whichever) (comes|is) first)',
  }),
);
