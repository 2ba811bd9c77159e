import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findNodes } from '../../../formula/syntax/traverse.ts';
import { getLabelType, isNameLabel } from '../vocabulary/nouns.ts';
import { type Area, isCell, isSingleColumn } from './areas.ts';
import { getStatedAreas } from './bindings.ts';
import { BINDING_FACT_KINDS, type FactOfKind } from './facts.ts';
import { assertValid, type Reading } from './Reading.ts';
import type { Label } from './values.ts';

// Checks that a formula accounts for everything that its description says.

function isRead(area: Area, reading: Reading): boolean {
  return reading.usages.some(
    ({ area: used }) =>
      used.firstColumn <= area.lastColumn &&
      used.lastColumn >= area.firstColumn &&
      (area.sheetName === null || used.sheetName === area.sheetName),
  );
}

/** A number or cell that was declared and not read is part of a calculation that was missed. */
function describesLayout({ label, area }: FactOfKind<'declaration'>, reading: Reading): boolean {
  if (label === null || isCell(area)) return false;
  if (area.sheetName !== null) return true;

  // On its own, "B is Service" is more likely a condition than a description of the layout.
  const isLayout =
    label.isPlural || isNameLabel(label) || reading.getFacts('declaration').length > 2;
  return isLayout && ['date', 'text'].includes(getLabelType(label));
}

/** "Count the names in A where ..." counts rows without reading the names. */
function namesRows(label: Label | null, area: Area): boolean {
  return !isSingleColumn(area) || (label !== null && getLabelType(label) !== 'number');
}

function assertFieldsRead(reading: Reading): void {
  for (const declaration of reading.getFacts('declaration')) {
    assertValid(
      isRead(declaration.area, reading) || describesLayout(declaration, reading),
      'a declared field that the formula does not read',
    );
  }
  for (const { label, area } of reading.getFacts('mention')) {
    assertValid(
      !area || isRead(area, reading) || namesRows(label, area),
      'a stated field that the formula does not read',
    );
  }
}

/** "Total the sales" says too little to assume a column; "sum the sales over 100" is enough. */
function assertSpecific(tree: FormulaNode, reading: Reading): void {
  if (reading.columnMappings.filter(({ isAssumed }) => isAssumed).length !== 1) return;

  const hasLiteral = findNodes(tree, 'string').length + findNodes(tree, 'number').length > 0;
  assertValid(
    hasLiteral && getStatedAreas(reading).length === 0,
    'too vague: one noun and nothing else',
  );
}

/** A title such as "total cost" or "how many" promises one number. */
function assertMatchesTitle(reading: Reading): void {
  const words = reading.getFacts('title').flatMap(({ label }) => label.words);
  assertValid(!reading.isSpill || !words.includes('how'), 'a list for a question about a number');

  const asksForTotal =
    reading.takeOption('singleCell') || (words.includes('total') && !words.includes('line'));
  const isPerRowUnasked =
    reading.rowColumns.length > 0 && reading.getFacts('fillDown').length === 0;
  assertValid(!asksForTotal || !isPerRowUnasked, 'a total or a result for each row');
}

export function assertNothingDropped(tree: FormulaNode, reading: Reading): void {
  assertMatchesTitle(reading);
  assertFieldsRead(reading);
  assertSpecific(tree, reading);

  const bindingFacts = reading.facts.filter(({ kind }) => BINDING_FACT_KINDS.includes(kind));
  assertValid(
    bindingFacts.every((fact) => reading.takenFacts.has(fact)),
    'a clause that no rule honoured',
  );
}
