import { createBinary, createNumber, createString } from '../../syntax/builders.ts';
import { listOperands } from '../../syntax/literals.ts';
import type { ComparisonOperator, FormulaNode } from '../../syntax/nodes.ts';
import { convertAll, joinChain, splitPairs } from '../engine/operands.ts';
import { buildTree } from '../engine/template.ts';
import { hasWildcards } from './wildcards.ts';

export interface Criterion {
  operator: ComparisonOperator;
  /** The operands that are joined to the compared value; none in `"<>"`. */
  parts: FormulaNode[];
}

const OPERATOR_PATTERN = /^(?:<>|[<>]=?|=)/;
const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;

/** Splits a criterion of SUMIFS and its relatives, such as `">5"`, `"<>"&B1` or `"*a*"`. */
export function readCriterion(criterion: FormulaNode): Criterion {
  const [firstPart, ...otherParts] = listOperands(criterion, '&');
  if (firstPart?.type !== 'string') return { operator: '=', parts: listOperands(criterion, '&') };

  const operator = OPERATOR_PATTERN.exec(firstPart.value)?.[0] as ComparisonOperator | undefined;
  const text = firstPart.value.slice(operator?.length ?? 0);
  const isNumber = otherParts.length === 0 && NUMBER_PATTERN.test(text);
  const literal = isNumber ? createNumber(Number(text)) : createString(text);
  return { operator: operator ?? '=', parts: text ? [literal, ...otherParts] : otherParts };
}

/** SEARCH expands wildcards too; the "|" on both sides makes it match the whole cell. */
function buildWildcardTest(range: FormulaNode, pattern: FormulaNode): FormulaNode {
  const containedText = pattern.type === 'string' && /^\*([^*?~]+)\*$/.exec(pattern.value)?.[1];
  if (containedText) return buildTree`ISNUMBER(SEARCH(${containedText},${range}))`;

  const delimiter = createString('|');
  const wholePattern =
    pattern.type === 'string'
      ? createString(`|${pattern.value}|`)
      : joinChain([delimiter, pattern, delimiter], '&');
  return buildTree`ISNUMBER(SEARCH(${wholePattern},"|"&${range}&"|"))`;
}

function buildCondition([range, criterion]: [FormulaNode, FormulaNode]): FormulaNode | null {
  const { operator, parts } = readCriterion(criterion);
  const value = parts.length > 0 ? joinChain(parts, '&') : createString('');
  const comparison = createBinary(operator, range, value);

  // An operator, unlike a criterion, orders text after numbers and reads an empty cell as 0.
  const isOrdering = operator !== '=' && operator !== '<>';
  if (isOrdering) {
    return value.type === 'string' ? null : buildTree`ISNUMBER(${range})*${comparison}`;
  }
  if (value.type === 'number' && value.value === 0) {
    return createBinary(operator, buildTree`${range}&""`, createString('0'));
  }
  if (!hasWildcards(value)) return comparison;

  const wildcardTest = buildWildcardTest(range, value);
  return operator === '=' ? wildcardTest : buildTree`NOT(${wildcardTest})`;
}

/** Converts the `range, criterion, ...` arguments of SUMIFS and its relatives to array conditions. */
export function convertCriteria(args: FormulaNode[]): FormulaNode[] | null {
  const pairs = splitPairs(args);
  return pairs && convertAll(pairs, buildCondition);
}
