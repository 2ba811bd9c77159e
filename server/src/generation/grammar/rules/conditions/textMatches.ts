import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import {
  joinPredicates,
  type Junction,
  type Predicate,
  type TextMatch,
} from '../../semantics/conditions.ts';
import { createTextLiteral, type Value } from '../../semantics/values.ts';
import { createList } from '../equalities.ts';
import { cellField } from '../fields.ts';
import {
  cellText,
  digitsText,
  judgementText,
  letterText,
  prefixText,
  symbolText,
} from '../texts.ts';

const ANYWHERE = '(anywhere|somewhere) [in (it|them|text|cell)]|in (it|them) [anywhere|somewhere]';

const fragmentValue = choice<Value>(
  cellText,
  judgementText,
  letterText,
  digitsText,
  prefixText,
  symbolText,
  cellField,
  phrase('space').map(() => createTextLiteral(' ')),
);

const fragment = wrapped`[word|text|letter|letters|phrase|string|number|digit|digits|prefix|a|an] ${fragmentValue}`;
const fragments = createList(fragment, 'or');

function matchFragments(
  position: TextMatch['position'],
  operands: Value[],
  kind: Junction['kind'] = 'or',
): Predicate {
  const predicates = operands.map((operand): Predicate => ({
    type: 'text',
    apply: (subject) => ({ kind: 'textMatch', subject, position, operand }),
  }));
  return joinPredicates(kind, predicates);
}

const textPosition = phraseTable({
  anywhere: 'contains|contain|containing|includes|include|mentions|mention|mentioning',
  start: '(starts|start|starting|begins|begin|beginning) with',
  end: '(ends|end|ending|finish|finishes|finishing) (with|in)',
});

/** The fragments alone, for word orders that put the verb elsewhere. */
export const containsAny = fragments.map((operands) => matchFragments('anywhere', operands));

/** "contains uber or lyft", "starts with INV-". */
export const textMatch = choice(
  pattern`${textPosition} [either] ${fragments} [${ANYWHERE}]`.map(([position, operands]) =>
    matchFragments(position, operands),
  ),
  pattern`(contains|contain|containing) [both] ${fragment} and ${fragment}`.map((operands) =>
    matchFragments('anywhere', operands, 'and'),
  ),
  wrapped`(has|have|with|having|say|says) ${containsAny} ${ANYWHERE}`,
  wrapped`(has|have) word ${containsAny}`,
);
