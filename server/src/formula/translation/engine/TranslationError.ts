import type { FormulaNode } from '../../syntax/nodes.ts';

/** Aborts a translation; translateFormula.ts converts it to a diagnostic. */
export class TranslationError extends Error {
  override readonly name = 'TranslationError';

  constructor(
    readonly reason: 'untranslatable' | 'too_long',
    readonly node: FormulaNode,
  ) {
    super(`Translation of a "${node.type}" node failed with reason "${reason}"`);
  }
}

/** Reports that `node` has no equal form in the destination dialect. */
export function rejectNode(node: FormulaNode): never {
  throw new TranslationError('untranslatable', node);
}
