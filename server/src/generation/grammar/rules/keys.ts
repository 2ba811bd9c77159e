import { choice } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import { inCurrentRow } from '../semantics/compileValue.ts';
import type { Key } from '../semantics/keyColumns.ts';
import { createImplicitField, type Field, type Value } from '../semantics/values.ts';
import { isKnownNoun } from '../vocabulary/nouns.ts';
import { toSingular } from '../vocabulary/wordSet.ts';
import { dateLiteral, monthText } from './dates.ts';
import { codeLikeCell } from './equalities.ts';
import { cellField, field, isCellField } from './fields.ts';
import { label } from './labels.ts';
import { number } from './numbers.ts';
import { cellText, letterText } from './texts.ts';

function toFieldKey(source: Field): Key {
  return {
    value: isCellField(source) ? source : inCurrentRow(source),
    source,
    label: source.label,
  };
}

export const cellKey = cellField.map(toFieldKey);

/** "it": the only declared field that nothing else refers to. */
export const DECLARED_KEY: Key = {
  value: inCurrentRow(createImplicitField('unknown')),
  label: null,
};

const literal = choice<Value>(
  cellText.filter(({ value }) => !isKnownNoun(toSingular(value))),
  codeLikeCell,
  number,
  dateLiteral,
  monthText,
);

/** "E2", "the client in B", "Candle", "invoice 1021". */
export const key = choice<Key>(
  wrapped`[each|every|a|this|that] ${field}`.map(toFieldKey),
  phrase('it|that|this|that (value|number|name|code)')
    .map(() => DECLARED_KEY)
    .withCost(2),
  wrapped`[a|an] ${literal}`.map((value) => ({ value, label: null })).withCost(1),
  pattern`${label} [number|called|named|no .|#] ${literal}`
    .withFacts(([name]) => ({ kind: 'mention', label: name, area: null }))
    .map(([name, value]) => ({ value, label: name }))
    .withCost(1),
  pattern`${label.filter(({ words }) => /^(grade|band|zone|class|tier|group|size)$/.test(words.join()))} ${letterText}`
    .map(([name, value]) => ({ value, label: name }))
    .withCost(3),
);
