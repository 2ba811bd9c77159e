import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { createLabel } from '../../semantics/labels.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getLabelText } from '../../semantics/roles.ts';
import { deferValue } from '../../semantics/templates.ts';
import type { Field, Value } from '../../semantics/values.ts';
import { field, withMention } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { percentage } from '../numbers.ts';
import { area } from '../references.ts';

export const PERCENT = 'percent|percentage|%|per cent';

const RATE_LABELS = /\b(rate|percent|percentage|apr)$/;

/** "The discount % in C2", "C2 percent". */
const markedRate = withMention(
  pattern`${optional(freeLabel)} % [off] in ${area}`.map(([name, location]): Field => ({
    kind: 'field',
    label: createLabel(`${name?.text ?? ''} percent`.trim()),
    area: location,
    type: 'percent',
  })),
);

/** "The discount in C2" can be an amount, so a field counts as a rate only if it is called one. */
const namedRate = field.map((found) =>
  deferValue('percent', [found], (scope) => {
    const isRate =
      scope.reading.takeOption('typedAsPercent') || RATE_LABELS.test(getLabelText(found, scope));
    assertValid(isRate, 'a field that is not known to hold a percentage');
    return { ...found, type: 'percent' };
  }),
);

/** A percentage, typed or held in a field. */
export const rate = choice<Value>(wrapped`[a|an] ${percentage}`, markedRate, namedRate);
