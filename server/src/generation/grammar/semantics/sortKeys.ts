import { isCell, isSingleColumn } from './areas.ts';
import { getFieldType, isCompatibleType, type ResolvedField } from './bindings.ts';
import { type Condition, getTests } from './conditions.ts';
import { isHigherBetter, UNORDERED_LABELS } from './merit.ts';
import { toColumnScope } from './rangeScope.ts';
import { assertUnambiguous, assertValid } from './Reading.ts';
import { resolveField } from './resolveField.ts';
import { type Scope, withSubject } from './scope.ts';
import { createImplicitField, type Value } from './values.ts';

/** What the words of a direction describe: "highest" a number, "oldest" a date, "best" merit, "top" rank. */
export type Scale = 'number' | 'date' | 'text' | 'merit' | 'rank' | 'length' | 'speed' | 'unknown';

export interface SortKey {
  /** Null if only a direction is stated. */
  key: Value | null;
  /** Null if only a key is stated, which means ascending. */
  direction: { isDescending: boolean; scale: Scale } | null;
}

export interface ResolvedSortKey {
  key: ResolvedField;
  isDescending: boolean;
}

const NAME_PART_LABELS = /\b(first|last) name|surname/i;
const DURATION_LABELS = /\b(time|minute|second|duration|pace)$/;

/** "Under 100, smallest first" sorts by the column that it compares. */
function findComparedColumn(condition: Condition | undefined): Value | null {
  const subjects = (condition ? getTests(condition) : []).flatMap((test) =>
    test.kind === 'comparison' && test.operator !== '=' && test.operator !== '<>'
      ? test.subject
      : [],
  );
  return subjects.length === 1 ? (subjects[0] ?? null) : null;
}

function inferKey(
  scale: Scale,
  columns: ResolvedField[],
  condition: Condition | undefined,
  scope: Scope,
): ResolvedField {
  const type = scale === 'date' || scale === 'text' || scale === 'unknown' ? scale : 'number';
  const [onlyColumn = null] =
    columns.length === 1 ? columns.filter(({ area }) => isSingleColumn(area)) : [];
  const compared = type === 'number' || type === 'date' ? findComparedColumn(condition) : null;

  // In "A where B is over 5, highest first", either column can be meant.
  const isOwnOrder = onlyColumn && isCompatibleType(getFieldType(onlyColumn), type);
  const typedColumns = columns.filter(
    (column) => type !== 'text' && type !== 'unknown' && getFieldType(column) === type,
  );
  const [typedColumn = null] = typedColumns.length === 1 ? typedColumns : [];
  const subject = isOwnOrder ? onlyColumn : (compared ?? typedColumn);
  const key = resolveField(createImplicitField(type), withSubject(scope, subject));

  const isSubject = (field: Value | null): boolean =>
    field !== null && resolveField(field, scope).area.firstColumn === key.area.firstColumn;
  assertValid(
    isSubject(subject) || getFieldType(key) !== 'unknown',
    'an order by a column of unknown type',
  );
  assertValid(
    !compared || isSubject(compared) || getFieldType(key) !== 'unknown',
    'an order by one of two columns',
  );
  return key;
}

export function resolveSortKey(
  { key: stated, direction }: SortKey,
  context: { columns: ResolvedField[]; condition: Condition | undefined },
  outerScope: Scope,
): ResolvedSortKey {
  const scope = toColumnScope({ ...outerScope, subject: null });
  const { isDescending = false, scale = 'unknown' } = direction ?? {};
  const key = stated
    ? resolveField(stated, scope)
    : inferKey(scale, context.columns, context.condition, scope);
  const label = key.label?.words.join(' ') ?? '';
  const isNamePart = stated?.kind === 'field' && NAME_PART_LABELS.test(stated.label?.text ?? '');
  assertValid(!isNamePart || NAME_PART_LABELS.test(label), 'an order by a part of a name');
  assertValid(isSingleColumn(key.area) && !isCell(key.area), 'a sort key that is no column');
  assertValid(
    (scale !== 'number' && scale !== 'rank') ||
      !/\b(priority|name|status|grade|size|rank)$/.test(label),
    'the highest of texts',
  );
  assertValid(
    scale !== 'length' || getFieldType(key) === 'number',
    'the length of a text or of a number',
  );
  assertValid(
    scale !== 'speed' || DURATION_LABELS.test(label),
    'the fastest by something other than time',
  );
  assertUnambiguous(scale !== 'merit' || isHigherBetter(label), 'no order of merit');
  assertUnambiguous(scale !== 'rank' || !UNORDERED_LABELS.test(label), 'no order of rank');

  // The oldest has the earliest date, but the highest age.
  const isAge = scale === 'date' && /\bage$/.test(label);
  assertValid(
    scale !== 'date' || isAge || isCompatibleType(getFieldType(key), 'date'),
    'an order of dates on another type',
  );
  return { key, isDescending: isDescending !== isAge };
}
