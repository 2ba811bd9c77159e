import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { createArgument, getRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, deferValue } from '../../semantics/templates.ts';
import { withTrait } from '../../semantics/traits.ts';
import { createImplicitField, type Value } from '../../semantics/values.ts';
import { field } from '../fields.ts';
import { number, UNIT } from '../numbers.ts';
import { cellField, defineOptions, mergeCategories, requireWord } from '../operations.ts';
import { asNumber } from './numericSteps.ts';

// A quantity divided into boxes, tables or other containers of one size.

const PACK =
  'box|pack|case|carton|crate|pallet|bag|tray|table|bus|coach|car|truck|room|van|batch|bundle|roll|tin|team|group';
const PACKS =
  'boxes|packs|cases|cartons|crates|pallets|bags|trays|tables|buses|coaches|cars|trucks|rooms|vans|batches|bundles|rolls|tins|teams|groups';
const HOLD = 'hold|holds|seat|seats|fit|fits|take|takes|contain|contains|come in';

const size = wrapped`${choice<Value>(
  number.filter(({ value, isPercent }) => value > 1 && !isPercent),
  cellField,
)} [${UNIT}]`;

function withSize(parser: typeof size): typeof size {
  return parser.withFacts((found) => createArgument('packSize', found));
}

const sizeRemark = withSize(
  choice(
    wrapped`[if|when] ([a|each|one|every] (${PACK})|(${PACKS})) (${HOLD}) ${size} [each]`,
    wrapped`[at|with|if] ${size} [fit|go] (per|to a|in a|in each|to each|a) (${PACK})`,
  ),
);

const sizeSuffix = optional(withSize(wrapped`of ${size}`));
const quantity = choice<Value>(
  field,
  phrase('').map(() => createImplicitField('unknown')),
);

const result = choice(
  wrapped`(how many|number of) (full|whole|complete) (${PACKS}) ${sizeSuffix.map(() => 'full' as const)} [(can i|i can) (make|fill|pack|get)|are there] [from|in|out of|with|for]`,
  wrapped`[how many|number of] (${PACKS}) ${sizeSuffix.map(() => 'needed' as const)} ([do|will] (i|we) need|[are] (needed|required)) [for|to (hold|pack|fit|seat|ship)]`,
  requireWord(
    /^up$/,
    wrapped`(how many|number of) (${PACKS}) ${sizeSuffix.map(() => 'needed' as const)} for`,
  ),
  wrapped`how many [${UNIT}] [are] ${phraseTable({ left: 'left over' })} [from|in|out of]`,
);

function countPacks(kind: 'full' | 'needed' | 'left', amount: Value, scope: Scope): Value {
  const packSize = getRole('packSize', null, scope);
  if (kind === 'left') return computeNumber`MOD(${amount},${packSize})`;
  if (kind === 'full') return computeNumber`INT(${amount}/${packSize})`;

  scope.reading.takeOption('countsPartialPack');
  return computeNumber`ROUNDUP(${amount}/${packSize},0)`;
}

const packCount = pattern`${result} ${quantity}`.map(([kind, input]) =>
  withTrait(
    deferValue('number', [], (scope) => countPacks(kind, asNumber(input), scope)),
    kind === 'needed' ? 'roundedUp' : 'roundedDown',
  ),
);

export const packs = mergeCategories(
  { decisions: [packCount], remarks: [sizeRemark] },
  defineOptions({
    countsPartialPack: `[a] (part|partial|part-filled|half full|half empty) (${PACK}|${PACKS}) [still] (counts|count) [as (one|1|a (whole|full) (one|${PACK}))]`,
  }),
);
