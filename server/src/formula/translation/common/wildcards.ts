import { createString } from '../../syntax/builders.ts';
import { listOperands } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { joinChain } from '../engine/operands.ts';
import { buildTree } from '../engine/template.ts';

const WILDCARD_PATTERN = /[*?~]/g;

/** Looks at literal text only: the content of a cell is unknown. */
export function hasWildcards(value: FormulaNode): boolean {
  return listOperands(value, '&').some(
    (part) => part.type === 'string' && part.value.search(WILDCARD_PATTERN) >= 0,
  );
}

/** Makes the literal text in `value` match only itself in MATCH, SEARCH and criteria. */
export function escapeWildcards(value: FormulaNode): FormulaNode {
  if (!hasWildcards(value)) return value;
  const parts = listOperands(value, '&').map((part) =>
    part.type === 'string' ? createString(part.value.replace(WILDCARD_PATTERN, '~$&')) : part,
  );
  return joinChain(parts, '&');
}

/** As `escapeWildcards`, for computed text. */
export function escapeCellWildcards(text: FormulaNode): FormulaNode {
  return buildTree`SUBSTITUTE(SUBSTITUTE(SUBSTITUTE(${text},"~","~~"),"*","~*"),"?","~?")`;
}
