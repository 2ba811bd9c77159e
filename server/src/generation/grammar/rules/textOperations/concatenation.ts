import { isSingleColumn, isSingleRow } from '../../semantics/areas.ts';
import { callFunction, compileValue } from '../../semantics/compileValue.ts';
import { compileList, type List } from '../../semantics/lists.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getValueType } from '../../semantics/resolveField.ts';
import { findRole, getLabelText } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeText, deferValue } from '../../semantics/templates.ts';
import { withTrait } from '../../semantics/traits.ts';
import {
  type Calculation,
  createScalar,
  createTextLiteral,
  EMPTY_TEXT,
  type Value,
} from '../../semantics/values.ts';

export const FIRST_NAME_LABELS = /^(first|given)( name)?$|^(firstname|forename)$/;
export const LAST_NAME_LABELS = /^(last|family)( name)?$|^(lastname|surname)$/;

function deferJoin(pieces: Value[], build: (scope: Scope) => Value): Calculation {
  return withTrait(deferValue('text', pieces, build), 'joined');
}

function assertJoinable(piece: Value, scope: Scope): void {
  // It would show as its serial number or fraction.
  const needsFormat =
    ['date', 'time', 'percent'].includes(getValueType(piece, scope)) ||
    /\btime$/.test(getLabelText(piece, scope));
  assertValid(!needsFormat, 'a date or percentage joined without a format');

  const { reading } = scope;
  const isPerRow = reading.getFacts('spill').length + reading.getFacts('fillDown').length > 0;
  const isBoundedRange = piece.kind === 'field' && piece.area?.lastRow && !isSingleRow(piece.area);
  assertValid(!isBoundedRange || isPerRow || scope.rows, 'ranges joined by row or into one cell');
}

function hasSpace(piece: Value): boolean {
  return piece.kind === 'text' && piece.value.includes(' ');
}

/** Neighbouring literals become one. */
function mergeLiterals(pieces: Value[]): Value[] {
  return pieces.reduce<Value[]>((merged, next) => {
    const last = merged.at(-1);
    const areLiterals = last?.kind === 'text' && next.kind === 'text';
    return areLiterals
      ? merged.with(-1, createTextLiteral(last.value + next.value))
      : [...merged, next];
  }, []);
}

export function concatenate(pieces: Value[]): Calculation {
  return deferJoin(pieces, (scope) => {
    if (!pieces.some(hasSpace)) scope.reading.takeOption('noSeparator');
    pieces.forEach((piece) => assertJoinable(piece, scope));
    return mergeLiterals(pieces).reduce((left, right) => computeText`${left}&${right}`);
  });
}

function isName(piece: Value, scope: Scope): boolean {
  const label = getLabelText(piece, scope);
  return FIRST_NAME_LABELS.test(label) || LAST_NAME_LABELS.test(label);
}

function findSeparator(pieces: Value[], isPlain: boolean, scope: Scope): Value | null {
  const separator = findRole('separator', null, scope);
  if (separator || scope.reading.takeOption('noSeparator')) return separator;
  if (pieces.some(({ kind }) => kind === 'text')) return null;
  if (pieces.some((piece) => isName(piece, scope))) {
    const startsWithSurname = pieces[0] && LAST_NAME_LABELS.test(getLabelText(pieces[0], scope));
    assertValid(!startsWithSurname, 'a surname that may need a comma or another position');
    return createTextLiteral(' ');
  }

  assertValid(isPlain, 'a join that may or may not need a separator');
  return null;
}

/** Joins with the separator that any clause states. `isPlain` means that there need be none. */
export function joinPieces(pieces: Value[], isPlain: boolean): Calculation {
  return deferJoin(pieces, (scope) => {
    const separator = findSeparator(pieces, isPlain, scope);
    if (!separator) return concatenate(pieces);
    if (!scope.reading.takeOption('skipsBlanks')) {
      return concatenate(
        pieces.flatMap((piece, index) => (index === 0 ? piece : [separator, piece])),
      );
    }

    pieces.forEach((piece) => assertJoinable(piece, scope));
    return callFunction('text', 'TEXTJOIN', [
      separator,
      { kind: 'boolean', value: true },
      ...pieces,
    ]);
  });
}

/** Joins the cells of a list, or of a range along one row, into one cell. */
export function joinList(list: List): Calculation {
  return deferJoin([], (scope) => {
    const { reading } = scope;
    const [column, ...otherColumns] = list.columns;
    const separator =
      findRole('separator', null, scope) ?? (reading.takeOption('noSeparator') ? EMPTY_TEXT : null);
    assertValid(
      separator && column && otherColumns.length === 0,
      'a list joined without a separator',
    );

    reading.takeOption('skipsBlanks');
    reading.takeOption('singleCell');
    if (!hasSpace(separator)) reading.takeOption('noSeparator');
    if (!list.isDistinct) reading.takeOption('keepsDuplicates');

    const area = column.kind === 'field' ? column.area : null;
    const isRow = area !== null && isSingleRow(area) && !isSingleColumn(area);
    const isRefined = list.condition ?? list.isDistinct ?? list.sortKeys ?? list.limit;
    assertValid(!isRow || !isRefined, 'a refined list along a row');

    const values = createScalar('text', () =>
      isRow ? compileValue(column, { ...scope, rows: area }) : compileList(list, scope, 'joined'),
    );
    return computeText`TEXTJOIN(${separator},TRUE,${values})`;
  });
}
