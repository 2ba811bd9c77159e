import { type Dialect, EXCEL_VERSIONS } from '../../../formula/dialect.ts';
import type { Notation } from '../../../formula/notation.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findNodes, mapTree } from '../../../formula/syntax/traverse.ts';
import type { NamedColumn } from '../../types.ts';
import { anchorReferences, type PlacedFormula } from './anchorReferences.ts';
import { compileJoin } from './compileLookup.ts';
import { compileValue } from './compileValue.ts';
import { assertNothingDropped } from './completeness.ts';
import type { Fact } from './facts.ts';
import { importRanges } from './imports.ts';
import { assertMeritDirection } from './merit.ts';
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
  settings: {
    description: string;
    dialect: Dialect;
    notation: Notation;
    headerColumns: NamedColumn[];
  },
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

  const placed = spillRows(anchorReferences(tree, reading), reading);
  assertNothingDropped(tree, reading);
  assertExamplesHold(tree, reading);
  assertMeritDirection(tree, settings.description, reading);
  reading.getFacts('note').forEach(({ note }) => reading.addNote(note.code, note.parameters));
  return { ...placed, reading, resultType: getValueType(request, scope) };
}
