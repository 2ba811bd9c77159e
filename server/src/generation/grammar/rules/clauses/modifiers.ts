import { isKnownFunction } from '../../../../formula/catalog/catalog.ts';
import { EXCEL_VERSIONS } from '../../../../formula/dialect.ts';
import { choice, optional, token } from '../../parser/combinators.ts';
import type { Parser } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { createOption, type Fact } from '../../semantics/facts.ts';
import { isEntityLabel, isKnownNoun } from '../../vocabulary/nouns.ts';
import { EACH_ROW } from '../../vocabulary/phrases.ts';
import { toSingular } from '../../vocabulary/wordSet.ts';
import { INCLUSIVE } from '../conditions/comparisons.ts';
import { createList } from '../equalities.ts';
import { label } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { area } from '../references.ts';
import { resultText } from '../resultTexts.ts';
import { markedText, quotedText } from '../texts.ts';

const DRAG =
  'drag|dragged|dragging|copy|copied|copying|fill|filled|filling|pull|pulled|pulling|autofill';
const DRAG_DOWN = `(${DRAG}) [it|this|formula] [all way] down [column|list|sheet|rows|afterwards|after]|(drag|autofill) [it]`;
const WHEN_DRAGGED = `(when|as|if|while|once) [i|it is|its] (${DRAG_DOWN})`;
const INTENTION = `[it|this|formula] (needs|need|has|must|should) [to] (work|be) [able to]|[i|we] [am] [going|want|need|plan] [to] [be able to]
  |[i|we|it] will [be]|to [be]|so [that] (i|we|it) can [be]|(that|which) i can|i can|for`;

const fillDown = choice<unknown>(
  phrase(`[${INTENTION}] (${DRAG_DOWN}|${WHEN_DRAGGED})`),
  phrase(
    `[one|formula|result] (for|on|in|next to|beside) (${EACH_ROW}|all rows)|[one] per (row|line)|row by row|each row`,
  ),
  wrapped`(for|next to|beside|alongside) (each|every) ${label.filter(isEntityLabel)}`.withCost(2),
  wrapped`(each|every) ${choice<unknown>(label.filter(isEntityLabel), phrase('row'))} 's`,
).withFacts(() => ({ kind: 'fillDown' }));

const FIXED = 'fixed|locked|anchored|absolute|constant|put|same|in place';
const FOR_ALL_ROWS = `[for (all|every|each) (row|rows)|for (everyone|everybody|all)|${WHEN_DRAGGED}]`;
const fixedAreas = createList(area, 'and');

const fixedReference = choice(
  wrapped`${fixedAreas} [(should|must|has to|needs to|need to|have to)] (stays|stay|is|are|be|remains|remain) (${FIXED}) ${FOR_ALL_ROWS}`,
  wrapped`${fixedAreas} (fixed|locked|anchored|(does|should|must|do) not (move|change|shift)|never (moves|changes)) ${FOR_ALL_ROWS}`,
  wrapped`(same|always) ${fixedAreas} (for|on|in) (every|each|all) (row|rows)`,
  wrapped`(keep|keeping|with) ${fixedAreas} (${FIXED}) ${FOR_ALL_ROWS}`,
  wrapped`(lock|anchor|fix|freeze|locking) ${fixedAreas} [in place] ${FOR_ALL_ROWS}`,
).withFacts((areas) => areas.map((found): Fact => ({ kind: 'fixedCell', area: found })));

/** Ranges are always anchored. */
const fixedRange = phrase(
  `((lock|anchor|fix) (table|range|ranges|list|references)|[keep] (table|range|ranges|list) [(should|must|has to)] [stay|stays|be] (${FIXED})
   |(table|range|ranges|list) (should|must) not (move|shift)) ${FOR_ALL_ROWS}`,
);

/** Names that are also everyday words, such as SUM or DATE, count only in capitals. */
const functionName = choice(
  token(({ kind, key, text }) => {
    const name = key.toUpperCase();
    const isDistinctive =
      /lookup$|ifs?$|^(sumproduct|textjoin|arrayformula|xmatch|iferror|datedif|importrange|query|lambda|switch)$/.test(
        key,
      ) && key !== 'if';
    const isName =
      kind === 'word' &&
      (isDistinctive || (text === name && key.length > 1 && !isKnownNoun(toSingular(key))));
    return isName && isKnownFunction(name) ? [name] : null;
  }),
  phrase('index [/|+|and|&|-] match').map(() => ['INDEX', 'MATCH']),
  phrase('filter (function|formula)').map(() => ['FILTER']),
);

const functionNames = wrapped`[a|an] ${createList(functionName, 'or|and|/').map((names) => names.flat())} [function|formula]`;

function withFunctionFacts(
  parser: Parser<string[]>,
  kind: 'requiredFunction' | 'forbiddenFunction',
): Parser<unknown> {
  return parser.withFacts((names) => names.map((name) => ({ kind, name })));
}

const functionChoice = choice(
  withFunctionFacts(
    choice(
      wrapped`(no|not|without [using]|avoid|avoiding|instead of|rather than|[i|we] (do|can) not (use|have|want [to use])|[it|version|excel] (does not have|has no)) ${functionNames} [here|available|at work|(on|in) [this] (version|excel|computer|laptop)]`,
      wrapped`${functionNames} (is not (available|allowed|an option)|does not (work|exist) [here|for me])`,
    ),
    'forbiddenFunction',
  ),
  withFunctionFacts(
    wrapped`[use|using|with|via|as|[i] (want|need|prefer) [to use]|(has to|must) (be|use)] ${functionNames}`.withCost(
      3,
    ),
    'requiredFunction',
  ),
);

const version = choice(
  token(({ key }) => EXCEL_VERSIONS.find((name) => name === key) ?? null),
  // Excel 2016 added no function that the grammar uses.
  phrase('2013').map(() => EXCEL_VERSIONS[0]),
);

const ON =
  '[i am|we are] [still|stuck] (on|using|in|with|running)|(i|we) [only] (have|use)|for|(needs to|has to|must|should) work (in|on)';

const excelVersion = choice(
  wrapped`[${ON}] [old] (excel|office|version) [version] [is] ${version} [here|at work|only]`,
  phrase(`[${ON}] [an] (old|older) (excel [version]|version [of excel]) [here|at work]`).map(
    () => EXCEL_VERSIONS[0],
  ),
).withFacts((found) => ({ kind: 'excelVersion', version: found }));

const destination =
  wrapped`((put|show) (it|result|answer) in|(result|answer|formula|it|this) [will|should] (go|goes|going) in|to go in|(result|answer|formula) (in|for)) ${area}`.withFacts(
    (found) => ({ kind: 'destination', area: found }),
  );

function createOptionParser(name: string, source: string): Parser<unknown> {
  return phrase(source).withFacts(() => createOption(name));
}

const BLANKS = '(blanks|empties|[a|an] (blank|empty|missing) [cell|cells|one|ones])';

const options = [
  createOptionParser(
    'population',
    '[whole|entire|for [a|whole]|it is [a|whole]|its [a|whole]] population [not [a] sample]',
  ),
  createOptionParser(
    'blankAsZero',
    `(count|counting|treat|treating) ${BLANKS} as [a] (0|zero|zeros)|${BLANKS} [should] (count|counts) as [a] (0|zero|zeros)`,
  ),
  createOptionParser(
    'singleCell',
    '[all] (in|as) (one|a single) (cell|number|total|figure)|one (number|total|figure)',
  ),
  createOptionParser('inclusive', INCLUSIVE),
  createOptionParser('exclusive', 'exclusive|(not including|excluding) (either|both) [end|ends]'),
  createOptionParser(
    'caseSensitive',
    '[it is|its|make it|must be] case sensitive|(case|capitals|caps) (matters|matter)|exact case|including (case|capitals|caps)',
  ),
];

/** Wishes that every formula of the grammar meets. */
const alreadyMet = phrase(`
  [it is|its] (not case sensitive|case insensitive)|(ignore|ignoring|any|regardless of) case|(case|capitals|caps) (does|do) not matter
  |upper or lower case|[with] no helper (column|columns)|without [a|any] helper (column|columns)
  |exact [match|matches] [only]|(does not matter|no matter) (which|what) year|(any|in any|of any|regardless of) year|all years|(headers|header|headings) [is|are] (in|on) row 1|row 1 (is|has) (headers|header [row]|headings)
  |[with|has|there is|it has] [a] header row|(with|has) headers|first row is [a] (header|headers)|(skip|ignore|not|excluding|without|no|do not count|not counting) header [row]
  |(do not|without) (count|counting) [a|any] (row|rows|anyone|them|one) twice|(no|without|do not) double (count|counting)|[count] each (row|person|one) [only] once
  |in (excel|google sheets|sheets|apple numbers)|on (ipad|iphone|phone|mac)|in total|altogether|overall|to (appear|show up|pop up|come up) [automatically]|automatically|[reverse|left|simple|(two|2|multi|multiple) (criteria|condition)] look up
  |[${BLANKS}] (should not|do not|must not) (count|treat) [it|them|those|${BLANKS}] as [a] (0|zero|zeros)|not other years
  |[it is|its] [a] sample [not population]|[i] [only] (want|need) one (number|answer)|[use] absolute (refs|references)|[it is|its|data is|rows are|they are|table is] (unsorted|not (sorted|in [date|any] order))|(some|a few|one|a couple) [cells|rows|of them] (are|is|may be|might be) (blank|empty|missing)|[with|there are|it has] [some|a few] (gaps|blanks)
`);

/** "Acme, not Acme Ltd" stresses that the match is exact, unless the request searches within text. */
const exactMatchReminder =
  pattern`${optional(wrapped`[only|exactly] ${markedText} [,|and|but]`)} (not|(must|should|do) not (pick up|include|count|match)) ${markedText}`.filter(
    ([, { value: excluded }], { tokens }) =>
      tokens.filter(
        ({ text }) => excluded.length > text.length && text.length > 2 && excluded.startsWith(text),
      ).length > Number(excluded.includes(' ')) &&
      !tokens.some(
        ({ key }) => /^(contain|start|begin|includ|mention)/.test(key) && key !== 'include',
      ),
  );

const spelling = choice(
  wrapped`[use|with|return] [those|these] [exact] (text|texts|label|labels|words|wording|message) [should (be|say|read)|is|are] [exactly] [:] ${createList(quotedText, 'and|or|/')}`,
  wrapped`(spelled|spelt|written|exactly) [as|like] ${createList(quotedText, 'and|or|/')}`,
  wrapped`(lowercase|lower case) ${createList(
    resultText.filter(({ value }) => value === value.toLowerCase()),
    'and|or|/',
  )}`,
).withFacts((texts) => texts.map(({ value }) => ({ kind: 'spelling', text: value })));

export const modifiers: Category = {
  remarks: [
    fillDown,
    fixedReference,
    fixedRange,
    functionChoice,
    excelVersion,
    destination,
    ...options,
    alreadyMet,
    spelling,
    exactMatchReminder,
  ],
};
