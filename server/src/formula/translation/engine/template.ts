import { createNumber, createString } from '../../syntax/builders.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { parseValidFormula } from '../../syntax/parseFormula.ts';
import { mapChildren } from '../../syntax/traverse.ts';

/** The nodes that replace each name of a template. Only an argument can take several. */
export type Bindings = Map<string, FormulaNode[]>;

type TemplateValue = FormulaNode | FormulaNode[] | number | string;

const parsedTemplates = new WeakMap<TemplateStringsArray, FormulaNode>();

export function parseTemplate(text: string): FormulaNode {
  return parseValidFormula(`=${text}`, 'excel');
}

function expandNode(node: FormulaNode, bindings: Bindings): FormulaNode[] {
  const boundNodes = node.type === 'name' ? bindings.get(node.name) : undefined;
  return boundNodes ?? [fillTemplate(node, bindings)];
}

/** Copies `template` without its source ranges. Bound nodes are inserted, not copied. */
export function fillTemplate(template: FormulaNode, bindings: Bindings): FormulaNode {
  if (template.type === 'call') {
    const args = template.args.flatMap((argument) => expandNode(argument, bindings));
    return { type: 'call', name: template.name, args };
  }
  const boundNode = template.type === 'name' ? bindings.get(template.name)?.[0] : undefined;
  if (boundNode) return boundNode;

  const copy = mapChildren(template, (child) => fillTemplate(child, bindings));
  return { ...copy, sourceRange: undefined };
}

function toNodes(value: TemplateValue): FormulaNode[] {
  if (typeof value === 'number') return [createNumber(value)];
  if (typeof value === 'string') return [createString(value)];
  return Array.isArray(value) ? value : [value];
}

function getPlaceholderName(index: number): string {
  return `placeholder_${index}`;
}

/**
 * Template tag: buildTree`LEFT(${text},${3})`. Values are inserted as nodes after parsing, so they
 * need no parentheses, and a string value always becomes a string literal.
 */
export function buildTree(parts: TemplateStringsArray, ...values: TemplateValue[]): FormulaNode {
  let template = parsedTemplates.get(parts);
  if (!template) {
    const placeholderNames = values.map((_, index) => getPlaceholderName(index));
    template = parseTemplate(String.raw(parts, ...placeholderNames));
    parsedTemplates.set(parts, template);
  }
  const bindings = values.map(
    (value, index) => [getPlaceholderName(index), toNodes(value)] as const,
  );
  return fillTemplate(template, new Map(bindings));
}
