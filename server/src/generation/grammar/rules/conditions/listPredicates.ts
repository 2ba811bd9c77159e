import { createCall, createNumber } from '../../../../formula/syntax/builders.ts';
import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { compileRange } from '../../semantics/compileValue.ts';
import { negatePredicate } from '../../semantics/conditions.ts';
import { createScalar, type Field, type Value } from '../../semantics/values.ts';
import { isKnownNoun } from '../../vocabulary/nouns.ts';
import {
  compareWith,
  IS_SEEN_BEFORE,
  isListedIn,
  isRepeatedIn,
  listField,
} from '../complements.ts';
import { integer } from '../numbers.ts';

// Predicates that compare a value with the other values of a list.

const IN_LIST = '[anywhere|somewhere|also|already] (in|on|among|within) [list [in|of|at]]';
const REPEATEDLY = 'more than once|twice or more|multiple times';
const APPEARS = 'appears|appear|exists|exist|occurs|occur|(shows|show|comes|come) up';

/** In "not in bristol (F)", the unknown word is the content of the column, not its name. */
const namedList = listField.filter(({ label }) => label === null || label.words.some(isKnownNoun));

const membership = choice(
  wrapped`[listed|found|present|included] ${IN_LIST} ${namedList}`,
  wrapped`(one|any) of ${listField}`,
).map(isListedIn);

const inList = optional(wrapped`(in|within) ${listField}`);

const rankEnd = phraseTable({
  LARGE: 'top|highest|biggest|largest|best',
  SMALL: 'bottom|lowest|smallest|worst',
});

const rankCount = choice(
  pattern`${rankEnd} ${integer}`,
  pattern`${integer} ${rankEnd}`.map(([count, end]): ['LARGE' | 'SMALL', number] => [end, count]),
);

function aggregateRange(name: string, range: Field, ...parameters: number[]): Value {
  return createScalar('number', (scope) =>
    createCall(name, [compileRange(range, scope, 'wholeColumn'), ...parameters.map(createNumber)]),
  );
}

const extreme = phraseTable({
  MAX: 'highest|biggest|largest|top|max',
  MIN: 'lowest|smallest|cheapest|min',
});

/** "the highest in C2:C12", "in the top 3 of B2:B12". */
const rank = choice(
  pattern`${extreme} [one|value] (in|of) ${listField}`.map(([name, range]) =>
    compareWith('=', aggregateRange(name, range)),
  ),
  pattern`(in|one of|among) ${rankCount} [values|scores] (in|of) ${listField}`.map(
    ([[name, count], range]) =>
      compareWith(name === 'LARGE' ? '>=' : '<=', aggregateRange(name, range, count)),
  ),
);

/** What can follow "is". */
export const listDescription = choice(
  membership,
  rank,
  wrapped`([a] (duplicate|dupe)|duplicated|repeated|duplicates) ${inList}`.map(isRepeatedIn),
  wrapped`(in|on) ${listField} ${REPEATEDLY}`.map(isRepeatedIn),
  phrase(`in there (${REPEATEDLY})`).map(() => isRepeatedIn(undefined)),
  wrapped`unique ${inList}`.map((range) => negatePredicate(isRepeatedIn(range))),
  phrase('a repeat|already (above|listed above|in list above)').map(() => IS_SEEN_BEFORE),
  phrase('first (occurrence|time it appears|instance)').map(() => negatePredicate(IS_SEEN_BEFORE)),
);

export const listVerbPhrase = choice(
  wrapped`(matches|match) (one|any|anything|something) (of|in) ${listField}`.map(isListedIn),
  wrapped`${APPEARS} ${membership}`,
  wrapped`${APPEARS} ${REPEATEDLY} ${inList}`.map(isRepeatedIn),
  phrase(`[has] [already] (appeared|appears|come up|shown up|been (seen|listed|used))
    (above|before|earlier|already|higher up|further up) [in [that|same] (column|list)]`).map(
    () => IS_SEEN_BEFORE,
  ),
  pattern`(${APPEARS}|comes) for first time ${inList}`.map(() => negatePredicate(IS_SEEN_BEFORE)),
);
