import { getEnglishName } from '../catalog/localizedNames.ts';
import type { Target } from '../dialect.ts';
import type { Language } from '../notation.ts';
import { createRange } from './builders.ts';
import { getFunctionValues } from './functionValues.ts';
import { isNumbersColumn } from './names.ts';
import type { CallNode, FormulaNode, NameNode } from './nodes.ts';
import { EMPTY_SCOPE, getChildScopes, type Scope } from './scopes.ts';
import { mapChildren, mapTree } from './traverse.ts';

interface Context {
  target: Target;
  language: Language;
}

/**
 * Decides what the grammar cannot without LET and LAMBDA scopes: whether a word is a variable,
 * a boolean or a Numbers column, and whether a call is of a function or of a variable.
 */
export function resolveNames(
  node: FormulaNode,
  context: Context,
  scope: Scope = EMPTY_SCOPE,
): FormulaNode {
  if (node.type === 'name') return resolveWord(node, context, scope);

  const resolved = node.type === 'call' ? resolveCall(node, context, scope) : node;
  const declaresVariables = resolved.type === 'call' && ['LET', 'LAMBDA'].includes(resolved.name);
  const childScopes = declaresVariables ? getChildScopes(resolved, scope) : null;
  return mapChildren(resolved, (child) =>
    resolveNames(child, context, childScopes?.get(child) ?? scope),
  );
}

function resolveCall(call: CallNode, { language }: Context, scope: Scope): FormulaNode {
  const { name, args, sourceRange } = call;
  const englishName = getEnglishName(name, language);
  // A built-in function wins over a variable of the same name: LET(sum,1,SUM(sum)).
  if (englishName !== null || !scope.has(name.toUpperCase())) {
    return resolveFunctionValues(
      { ...call, name: englishName ?? name.toUpperCase() },
      language,
      scope,
    );
  }

  const nameRange = sourceRange && { ...sourceRange, end: sourceRange.start + name.length };
  const callee: NameNode = { type: 'name', name, sourceRange: nameRange };
  return { type: 'invocation', callee, args, sourceRange };
}

/** Gives a function that is passed by name, as in `BYROW(A2:C9,SUM)`, its English name. */
function resolveFunctionValues(call: CallNode, language: Language, scope: Scope): FormulaNode {
  const values: FormulaNode[] = getFunctionValues(call);
  if (values.length === 0) return call;
  return mapTree(call, (node) => {
    if (node.type !== 'name' || !values.includes(node)) return node;
    if (scope.has(node.name.toUpperCase())) return node;
    return { ...node, name: getEnglishName(node.name, language) ?? node.name };
  });
}

function resolveWord(node: NameNode, { target, language }: Context, scope: Scope): FormulaNode {
  const { name, qualifier, isAbsolute, isQuoted, sourceRange } = node;
  if (isQuoted) return node;

  if (!qualifier && !isAbsolute) {
    const englishName = getEnglishName(name, language);
    if (englishName === 'TRUE' || englishName === 'FALSE') {
      return { type: 'boolean', value: englishName === 'TRUE', sourceRange };
    }
    if (scope.has(name.toUpperCase())) return node;
  }

  const isNumbersSyntax = target === 'numbers' || qualifier?.delimiter === '::';
  if (!isNumbersSyntax || !isNumbersColumn(name)) return node;
  const address = isAbsolute ? `$${name}` : name;
  return { ...createRange(address, address), ...(qualifier && { qualifier }), sourceRange };
}
