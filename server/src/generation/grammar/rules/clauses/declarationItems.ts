import { choice, list } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import type { Area } from '../../semantics/areas.ts';
import { createOption } from '../../semantics/facts.ts';
import { createLabel } from '../../semantics/labels.ts';
import type { Label } from '../../semantics/values.ts';
import { STATUS_TEXTS } from '../../vocabulary/cellTexts.ts';
import { isKnownNoun } from '../../vocabulary/nouns.ts';
import { LOCATED_IN } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { area, cell } from '../references.ts';

export interface Declaration {
  label: Label;
  area: Area;
}

const TIER = '(each|every|that) (tier|band|bracket|grade|level|rate|discount)';

/** "Paid in F" is a condition; in lower case, "paid in D" names a column. */
const name = freeLabel.filter(
  ({ text }) => !/^\p{Lu}/u.test(text) || !STATUS_TEXTS.has(text.toLowerCase()),
);

const noun = choice(
  wrapped`[a|an|all|each|their|its|matching|corresponding|[a] list of] ${name} [column|cell|list|no|#|for ${TIER}|i (want|need)|to (look up|find)|i am looking for]`,
  pattern`[a|an|each] ${name} 's ${name}`.map(([owner, owned]) =>
    createLabel(`${owner.text} ${owned.text}`),
  ),
  wrapped`a (dropdown|drop down) (of|with|for) ${name}`,
  wrapped`(what|how much) (they|i|we) [have] ${freeLabel}`,
  phrase(
    `(lowest|starting) (mark|score|amount|value) [for (grade|band|tier|${TIER})]|where ${TIER} (starts|begins)`,
  ).map(() => createLabel('thresholds')),
);

/** "B is North" is a condition too, so here the noun must be a known one. */
const knownNoun = noun.filter(({ words, isPlural }) => isPlural || words.some(isKnownNoun));

export const ASCENDING =
  '[sorted|in] (ascending [order]|low to high|lowest to highest|(lowest|smallest) (first|at top)|smallest to (largest|biggest)|increasing [order]|upwards)';

const location = choice(
  wrapped`${area} [there]`,
  wrapped`${area} [,] ${ASCENDING}`.withFacts(() => createOption('ascendingKeys')),
);

const sortedNoun = choice(
  noun,
  wrapped`${noun} [,] ${ASCENDING}`.withFacts(() => createOption('ascendingKeys')),
);

const PLACED = `(is|are|'s) [all|listed|stored|kept|over] [(to|on) (left|right)]|sits|sit|lives|live|goes|go|run|runs|repeat|repeats`;

function toDeclaration([label, found]: [Label, Area]): Declaration {
  return { label, area: found };
}

function toReversedDeclaration([found, label]: [Area, Label]): Declaration {
  return { label, area: found };
}

const declaration = choice(
  pattern`${noun} [${PLACED}] (${LOCATED_IN}|on|from|across top [in]|down side [in]) ${location}`.map(
    toDeclaration,
  ),
  pattern`${noun} (is|are|=|:|-) ${location}`.map(toDeclaration),
  pattern`${noun} \( ${location} \)`.map(toDeclaration),
  pattern`${noun} ${location}`.map(toDeclaration).withCost(1),
  pattern`${area} (has|have|holds|hold|lists|list|stores|is for|has got|for|show) ${sortedNoun}`.map(
    toReversedDeclaration,
  ),
  pattern`${area} [is|are|=|:|-|contains|contain|shows] ${knownNoun}`
    .map(toReversedDeclaration)
    .withCost(1),
  pattern`[when|if|whenever] (i|we) [will|want to|(would|should) like to] (type|enter|put|pick|select|choose|scan|write|key|paste) ${noun} [from a (dropdown|drop down)] (in|into) ${cell}`.map(
    toDeclaration,
  ),
  wrapped`(i|we) [only] (type|enter|put) part of ${pattern`${noun} (in|into) ${cell}`}`
    .map(toDeclaration)
    .withFacts(() => createOption('partialMatch')),
  pattern`${noun} (start|starts|begin|begins|starting) (in|at|from) ${cell}`.map(([label, start]) =>
    toDeclaration([label, { ...start, lastRow: null }]),
  ),
  wrapped`(tiers|bands|brackets|grades) (start|begin) [at|from] [amounts|values|numbers] [in] ${location}`.map(
    (found) => toDeclaration([createLabel('thresholds'), found]),
  ),
);

/** "student in I2 (list is A2:A12)" declares a key and the range to find it in. */
const keyWithRange =
  pattern`${declaration} \( [list|headers|names|labels|they|listed] [is|are] [in|down|across] ${area} \)`.map(
    ([found, range]) => [found, { label: found.label, area: range }],
  );

const item = choice(
  declaration.map((found) => [found]),
  keyWithRange,
);

export const declarationList = list(item, wrapped`[,] [and|with|but|&|n] ${item}`).map((items) =>
  items.flat(),
);
