import type { TFunction } from 'i18next';
import type { Conversion, Placement } from '../../services/api/schema';

type Columns = Conversion['columns'];

/** An assumed name is a word of the description, and the example shows it as a header. */
function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Region is column A, Units is B and Sales is C" */
function describeMapping(columns: Columns, translate: TFunction): string {
  const phrases = columns.map(({ name, letter, isAssumed }, index) =>
    translate(index === 0 ? 'result.columns.first' : 'result.columns.next', {
      name: isAssumed ? capitalizeText(name) : name,
      letter,
    }),
  );
  const last = phrases.pop() ?? '';

  // Hermes has no Intl.ListFormat.
  return phrases.length ? translate('common.listEnd', { start: phrases.join(', '), last }) : last;
}

/** Keeps the user's own columns apart from those that the generator assumed. */
export function describeColumns(columns: Columns, translate: TFunction): string {
  const groups = [
    { key: 'result.columns.given', members: columns.filter((column) => !column.isAssumed) },
    { key: 'result.columns.assumed', members: columns.filter((column) => column.isAssumed) },
  ] as const;

  return groups
    .filter(({ members }) => members.length > 0)
    .map(({ key, members }) => translate(key, { mapping: describeMapping(members, translate) }))
    .join(' ');
}

function describeLocation(placement: Placement, translate: TFunction): string {
  const { column, firstRow, excludedColumns } = placement;
  if (column && firstRow !== null) {
    return translate('result.placement.address', { address: `${column}${firstRow}` });
  }

  const anchor = firstRow === null ? 'cell' : 'row';
  if (!excludedColumns) return translate(`result.placement.${anchor}.anywhere`, { row: firstRow });

  const { first, last } = excludedColumns;
  const span = first === last ? 'outsideColumn' : 'outsideColumns';
  return translate(`result.placement.${anchor}.${span}`, { row: firstRow, first, last });
}

export function describePlacement(placement: Placement, translate: TFunction): string {
  const location = describeLocation(placement, translate);
  if (placement.kind === 'single') return location;
  return `${location} ${translate(`result.placement.${placement.kind}`)}`;
}
