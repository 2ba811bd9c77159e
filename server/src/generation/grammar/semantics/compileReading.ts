import { type Dialect, EXCEL_VERSIONS } from '../../../formula/dialect.ts';
import type { Notation } from '../../../formula/notation.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findNodes, mapTree } from '../../../formula/syntax/traverse.ts';
import type { NamedColumn } from '../../types.ts';
import { getLabelType, isNameLabel } from '../vocabulary/nouns.ts';
import { anchorReferences, type PlacedFormula } from './anchorReferences.ts';
import { type Area, isCell, isSingleColumn } from './areas.ts';
import { compileJoin } from './compileLookup.ts';
import { compileValue } from './compileValue.ts';
import { BINDING_FACT_KINDS, type Fact, type FactOfKind } from './facts.ts';
import { importRanges } from './imports.ts';
import { assertValid, Reading } from './Reading.ts';
import { getValueType } from './resolveField.ts';
import type { Scope } from './scope.ts';
import { spillRows } from './spillRows.ts';
import type { Value, ValueType } from './values.ts';
import { assertExamplesHold } from './workedExamples.ts';

export interface CompiledReading extends PlacedFormula {
  reading: Reading;
  resultType: ValueType;
}

/** "I am on Excel 2016" overrides the version in the user's settings if it is older. */
function getStatedDialect(facts: readonly Fact[], dialect: Dialect): Dialect {
  const statedVersions = facts.flatMap((fact) =>
    fact.kind === 'excelVersion' ? fact.version : [],
  );
  const versions = [dialect.excelVersion, ...statedVersions];
  const excelVersion = EXCEL_VERSIONS.find((version) => versions.includes(version));
  return { ...dialect, excelVersion: excelVersion ?? dialect.excelVersion };
}

function isRead(area: Area, reading: Reading): boolean {
  return reading.usages.some(
    ({ area: used }) =>
      used.firstColumn <= area.lastColumn &&
      used.lastColumn >= area.firstColumn &&
      (area.sheetName === null || used.sheetName === area.sheetName),
  );
}

/** A number or cell that was declared and not read is part of a calculation that was missed. */
function isHarmlessIfUnread({ label, area }: FactOfKind<'declaration'>, reading: Reading): boolean {
  if (label === null || isCell(area)) return false;
  if (area.sheetName !== null) return true;

  // On its own, "B is Service" is more likely a condition than a description of the layout.
  const isLayout =
    label.isPlural || isNameLabel(label) || reading.getFacts('declaration').length > 2;
  return isLayout && ['date', 'text'].includes(getLabelType(label));
}

function assertNothingDropped(tree: FormulaNode, reading: Reading): void {
  assertValid(
    reading.facts.every(
      (fact) => !BINDING_FACT_KINDS.includes(fact.kind) || reading.takenFacts.has(fact),
    ),
    'a clause that no rule honoured',
  );
  assertValid(
    reading
      .getFacts('declaration')
      .every((fact) => isRead(fact.area, reading) || isHarmlessIfUnread(fact, reading)),
    'a declared field that the formula does not read',
  );

  assertValid(
    // "Count the names in A where ..." counts rows without reading the names.
    reading
      .getFacts('mention')
      .every(
        ({ label, area }) =>
          !area ||
          isRead(area, reading) ||
          (label && getLabelType(label) !== 'number') ||
          !isSingleColumn(area),
      ),
    'a stated field that the formula does not read',
  );

  const assumedCount = reading.columnMappings.filter(({ isAssumed }) => isAssumed).length;
  const hasLiteral = findNodes(tree, 'string').length + findNodes(tree, 'number').length > 0;
  assertValid(
    assumedCount !== 1 ||
      (hasLiteral &&
        reading.usages.every(({ area }) => !isCell(area) || reading.rowColumns.includes(area))),
    'too vague: one noun and nothing else',
  );
}

/** 'The text should be "Call home"' gives the exact spelling of a result. */
function applySpellings(tree: FormulaNode, reading: Reading): FormulaNode {
  return reading.getFacts('spelling').reduce((current, { text }) => {
    const isSpelledText = (node: FormulaNode): boolean =>
      node.type === 'string' && node.value.toLowerCase() === text.toLowerCase();
    assertValid(findNodes(current, 'string').some(isSpelledText), 'a text that the formula lacks');
    return mapTree(current, (node) =>
      isSpelledText(node) ? { type: 'string', value: text } : node,
    );
  }, tree);
}

/** Throws InvalidReadingError or AmbiguousReadingError. The tree is in the canonical dialect. */
export function compileReading(
  request: Value,
  facts: readonly Fact[],
  settings: { dialect: Dialect; notation: Notation; headerColumns: NamedColumn[] },
): CompiledReading {
  const reading = new Reading(
    facts,
    getStatedDialect(facts, settings.dialect),
    settings.headerColumns,
    settings.notation,
  );
  const plainScope: Scope = { reading, rows: null, subject: null };
  const scope: Scope = { ...plainScope, readFoundRow: (column) => compileJoin(column, plainScope) };

  const tree = applySpellings(importRanges(compileValue(request, scope), scope), reading);
  const readsOtherSheet = tree.type === 'reference' && tree.qualifier && !tree.end;
  assertValid(
    tree.type === 'call' || tree.type === 'binary' || tree.type === 'unary' || readsOtherSheet,
    'nothing to calculate',
  );
  const isSingleCell =
    reading.takeOption('singleCell') ||
    reading
      .getFacts('title')
      .some(({ label }) => label.words.includes('total') && !label.words.includes('line'));
  assertValid(
    !isSingleCell || reading.rowColumns.length === 0 || reading.getFacts('fillDown').length > 0,
    'a total or a result for each row',
  );
  const placed = spillRows(anchorReferences(tree, reading), reading);
  assertNothingDropped(tree, reading);
  assertExamplesHold(tree, reading);
  reading.getFacts('note').forEach(({ note }) => reading.addNote(note.code, note.parameters));
  return { ...placed, reading, resultType: getValueType(request, scope) };
}
