import { getNumberValue, listOperands } from '../../../formula/syntax/literals.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findNodes } from '../../../formula/syntax/traverse.ts';
import { type Estimate, estimateValue } from './estimateValue.ts';
import { assertValid, type Reading } from './Reading.ts';

const TOLERANCE = 1e-9;

/** Null if `text` is no number. Leading zeros are part of a text. */
function parseNumber(text: string): number | null {
  const [, digits, percentSign] = /^[$€£]?(-?(?:0|[1-9][\d,]*)(?:\.\d+)?)(%?)$/.exec(text) ?? [];
  return digits ? Number(digits.replaceAll(',', '')) / (percentSign ? 100 : 1) : null;
}

export function readsOneCell(tree: FormulaNode): boolean {
  const references = findNodes(tree, 'reference');
  const addresses = new Set(references.map(({ start }) => JSON.stringify(start)));
  return addresses.size === 1 && references.every(({ end }) => !end);
}

/** The result of `tree` if the only cell that it reads holds `input`. */
function runOnInput(tree: FormulaNode, input: string): Estimate {
  return readsOneCell(tree) ? estimateValue(tree, () => parseNumber(input) ?? input) : undefined;
}

function isExpected(result: Estimate, output: string): boolean {
  const expectedNumber = parseNumber(output);
  if (typeof result !== 'number' || expectedNumber === null) return result === output;
  return Math.abs(result - expectedNumber) < TOLERANCE;
}

/** A regular expression for the texts that one operand of "&" can yield. */
function describePiece(node: FormulaNode): string {
  if (node.type === 'string') return node.value.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  if (node.type === 'reference') return '[\\p{L}\\d]+(?:[+-](?!\\w))?';

  const length =
    node.type === 'call' && /^(LEFT|RIGHT)$/.test(node.name) ? getNumberValue(node.args[1]) : null;
  assertValid(length !== null, 'a result whose form is unknown');
  return `[\\p{L}\\d]{${length}}`;
}

/** Without an input, only the literals and lengths of a joined text can be compared. */
function hasFormOf(tree: FormulaNode, output: string): boolean {
  const pieces = listOperands(tree, '&');
  return (
    pieces.length > 1 && new RegExp(`^${pieces.map(describePiece).join('')}$`, 'u').test(output)
  );
}

/** An example in a description is a clause like any other: the formula must agree with it. */
export function assertExamplesHold(tree: FormulaNode, reading: Reading): void {
  const samples = reading.getFacts('sample').map(({ text }) => text);

  for (const { input, output } of reading.getFacts('workedExample')) {
    const [onlySample] = samples.length === 1 ? samples : [];
    const stated = input ?? onlySample;
    const holds =
      stated === undefined ? hasFormOf(tree, output) : isExpected(runOnInput(tree, stated), output);
    assertValid(holds, 'contradicts its worked example');
  }

  const splitsText = findNodes(tree, 'call').some(({ name }) => /^TEXT(BEFORE|AFTER)$/.test(name));
  assertValid(
    !splitsText || samples.every((text) => runOnInput(tree, text) !== undefined),
    'fails on its sample',
  );
}
