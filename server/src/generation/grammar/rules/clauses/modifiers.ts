import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { createOption, type Fact } from '../../semantics/facts.ts';
import { createTextLiteral } from '../../semantics/values.ts';
import { isEntityLabel } from '../../vocabulary/nouns.ts';
import { EACH_ROW } from '../../vocabulary/phrases.ts';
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

const destination =
  wrapped`((put|show) (it|result|answer) in|(result|answer|formula|it|this) [will|should] (go|goes|going) in|to go in|(result|answer|formula) (in|for)) ${area}`.withFacts(
    (found) => ({ kind: 'destination', area: found }),
  );

const BLANKS = '(blanks|empties|[a|an] (blank|empty|missing) [cell|cells|one|ones])';
const AS_ZERO = 'as [a] (0|zero|zeros)';

const option = phraseTable({
  population: '[whole|entire|(for|it is|its) [a|whole]] population [not [a] sample]',
  blankAsZero: `(count|counting|treat|treating) ${BLANKS} ${AS_ZERO}|${BLANKS} [should] (count|counts) ${AS_ZERO}`,
  singleCell: `[all] (in|as) (one|a single) (cell|number|total|figure)|in total|together|combined
    |[[i] [only] (want|need)] one (number|total|figure|answer)|altogether|overall`,
  inclusive: INCLUSIVE,
  exclusive: 'exclusive|(not including|excluding) (either|both) [end|ends]',
  caseSensitive: `[it is|its|make it|must be] case sensitive|(case|capitals|caps) (matters|matter)
    |exact case|including (case|capitals|caps)`,
}).withFacts(createOption);

const headerRow =
  phrase(`(headers|header|headings) [is|are] (in|on) row 1|row 1 (is|has) (headers|header [row]|headings)
    |[with|has|there is|it has] [a] header row|(with|has) (headers|a header)|first row is [a] (header|headers)
    |(skip|ignore|not|excluding|without|do not count|not counting) header [row]`).withFacts(() => ({
    kind: 'headerRow',
  }));

/** Wishes and circumstances that every formula of the grammar allows for, by subject. */
const alreadyMet = phraseTable({
  letterCase: `[it is|its] (not case sensitive|case insensitive)|(ignore|ignoring|any|regardless of) case
    |(case|capitals|caps) (does|do) not matter|upper or lower case`,
  headers: 'no header [row]',
  blanks: `[${BLANKS}] (should|do|must) not (count|treat) [it|them|those|${BLANKS}] ${AS_ZERO}
    |(some|a few|one|a couple) [cells|rows|of them] (are|is|may be|might be) (blank|empty|missing)
    |[with|there are|it has] [some|a few] (gaps|blanks)`,
  doubleCounting: `(do not|without) (count|counting) [a|any] (row|rows|anyone|them|one) twice
    |(no|without|do not) double (count|counting)|[count] each (row|person|one) [only] once`,
  years: `(does not matter|no matter) (which|what) year|([in|of] any|regardless of) year|all years
    |not other years`,
  lookups: `exact [match|matches] [only]|[reverse|left|simple|(two|2|multi|multiple) (criteria|condition)] look up
    |[it is|its|data is|rows are|they are|table is] (unsorted|not (sorted|in [date|any] order))`,
  form: `([with] no|without [a|any]) helper (column|columns)|[use] absolute (refs|references)
    |to (appear|show up|pop up|come up) [automatically]|automatically|[it is|its] [a] sample [not population]`,
  program: 'in (excel|google sheets|sheets|apple numbers)|on (ipad|iphone|phone|mac)',
});

/** "Acme, not Acme Ltd" stresses that the shorter text must match exactly. */
const exactText =
  pattern`${optional(wrapped`[only|exactly] ${markedText} [,|and|but]`)} (not|(must|should|do) not (pick up|include|count|match)) ${markedText}`.map(
    ([stated, { value: excluded }]) => {
      const text = stated?.value ?? excluded.replace(/\s+\S+$/, '');
      return text !== excluded && excluded.startsWith(text) ? [createTextLiteral(text)] : null;
    },
  );

const quotedTexts = createList(quotedText, 'and|or|/');
const lowerCaseResults = createList(
  resultText.filter(({ value }) => value === value.toLowerCase()),
  'and|or|/',
);
const WORDING =
  '[use|with|return] [those|these] [exact] (text|texts|label|labels|words|wording|message)';

const spelling = choice(
  wrapped`${WORDING} [should (be|say|read)|is|are] [exactly] [:] ${quotedTexts}`,
  wrapped`(spelled|spelt|written|exactly) [as|like] ${quotedTexts}`,
  wrapped`(lowercase|lower case) ${lowerCaseResults}`,
  exactText,
).withFacts((texts) => texts.map(({ value }) => ({ kind: 'spelling', text: value })));

export const modifiers: Category = {
  remarks: [
    fillDown,
    fixedReference,
    fixedRange,
    destination,
    option,
    headerRow,
    alreadyMet,
    spelling,
  ],
};
