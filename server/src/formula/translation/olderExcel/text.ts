import { isFunctionAvailable } from '../../catalog/catalog.ts';
import { createString } from '../../syntax/builders.ts';
import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { convertAll, joinChain, matchCall, readFlag, readNumber } from '../engine/operands.ts';
import { listCells } from '../engine/ranges.ts';
import {
  compileCallRewrites,
  restrictToMissingFunctions,
  type Rewrite,
} from '../engine/rewrite.ts';
import { isScalar } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import {
  buildOccurrenceCount,
  buildOccurrencePosition,
  TEXT_EXTRACTION_REWRITES,
} from '../common/textExtraction.ts';

const MAX_JOINED_CELL_COUNT = 50;
const MAX_TEXT_LENGTH = 32_767;

interface Split {
  text: FormulaNode;
  delimiter: FormulaNode;
}

function listValues(args: FormulaNode[]): FormulaNode[] | null {
  const valueLists = convertAll(args, (argument) =>
    isScalar(argument) ? [argument] : listCells(argument, MAX_JOINED_CELL_COUNT),
  );
  return valueLists?.flat() ?? null;
}

/** Reads a TEXTSPLIT into columns that keeps empty parts. */
function readSplit(node: FormulaNode): Split | null {
  const [text, delimiter, ...options] = matchCall(node, 'TEXTSPLIT') ?? [];
  if (!text || !delimiter || isOmitted(delimiter) || !isScalar(delimiter)) return null;
  return options.every((option) => readFlag(option, false) === false) ? { text, delimiter } : null;
}

function buildPart({ text, delimiter }: Split, partNumber: FormulaNode): FormulaNode {
  const start = buildOccurrencePosition(buildTree`${delimiter}&${text}`, delimiter, partNumber);
  const end = buildOccurrencePosition(buildTree`${text}&${delimiter}`, delimiter, partNumber);
  return buildTree`MID(${text},${start},${end}-${start})`;
}

const rewriteSplitPart: Rewrite = (node, { dialect }) => {
  const index = matchCall(node, 'INDEX');
  const split = index && readSplit(index[0]);
  if (!split || isFunctionAvailable('TEXTSPLIT', dialect)) return null;

  const [, row, column] = index;
  if (!isOmitted(column) && readNumber(row, 1) !== 1) return null;
  const partNumber = isOmitted(column) ? row : column;
  return readNumber(partNumber, 0) === 0 ? null : buildPart(split, partNumber);
};

const rewriteTextCalls = compileCallRewrites({
  ...TEXT_EXTRACTION_REWRITES,

  TEXTSPLIT(_, { call, dialect }) {
    const split = readSplit(call);
    if (!split || !isFunctionAvailable('SEQUENCE', dialect)) return null;
    const delimiterCount = buildOccurrenceCount(split.text, split.delimiter);
    return buildPart(split, buildTree`SEQUENCE(1,${delimiterCount}+1)`);
  },

  CONCAT(_, { call }) {
    const values = listValues(call.args);
    return values && joinChain(values.length > 1 ? values : [...values, createString('')], '&');
  },

  TEXTJOIN([delimiter, ignoreEmpty], { call }) {
    const values = listValues(call.args.slice(2));
    const ignoresEmpty = readFlag(ignoreEmpty, true);
    if (!values || ignoresEmpty === null || !isScalar(delimiter) || isOmitted(delimiter))
      return null;
    if (!ignoresEmpty && values.length > 1) {
      return joinChain(values.flatMap((value) => [delimiter, value]).slice(1), '&');
    }

    // Each value brings its own delimiter, and MID removes the first one.
    const parts = values.map((value) => buildTree`IF(${value}="","",${delimiter}&${value})`);
    return buildTree`MID(${joinChain(parts, '&')},LEN(${delimiter})+1,${MAX_TEXT_LENGTH})`;
  },
});

export const TEXT_REWRITES = [rewriteSplitPart, restrictToMissingFunctions(rewriteTextCalls)];
