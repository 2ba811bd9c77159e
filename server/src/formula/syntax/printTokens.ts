import { isKnownFunction } from '../catalog/catalog.ts';
import { getLocalizedName } from '../catalog/localizedNames.ts';
import type { Target } from '../dialect.ts';
import type { DisplayToken } from '../display/types.ts';
import type { Notation } from '../notation.ts';
import { getFunctionValues } from './functionValues.ts';
import type { BinaryNode, CallNode, FormulaNode } from './nodes.ts';
import { printNumber } from './numberText.ts';
import { getNodePrecedence, isComparison, PRECEDENCE, startsWithPrefix } from './precedence.ts';
import { printName, printReference, printTableReference } from './printReference.ts';
import { getPunctuation, type Punctuation } from './punctuation.ts';
import { getDeclaredNames } from './scopes.ts';

export interface PrintedToken {
  text: string;
  kind: DisplayToken['kind'];
  /** The node that a reference, name or function token stands for. */
  node?: FormulaNode;
}

/** Every notation yields the same number of tokens for one `tree` and `target`. */
export function printTokens(tree: FormulaNode, target: Target, notation: Notation): PrintedToken[] {
  const writer = new TokenWriter(target, getPunctuation(target, notation), getDeclaredNames(tree));
  writer.writeNode(tree);
  return writer.tokens;
}

class TokenWriter {
  readonly tokens: PrintedToken[] = [{ text: '=', kind: 'operator' }];
  private readonly functionValues = new Set<FormulaNode>();

  constructor(
    private readonly target: Target,
    private readonly punctuation: Punctuation,
    private readonly variableNames: ReadonlySet<string>,
  ) {}

  writeNode(node: FormulaNode): void {
    const { target, punctuation, variableNames } = this;
    switch (node.type) {
      case 'empty':
        return;
      case 'number':
        return this.writeToken('number', printNumber(node).replace('.', punctuation.decimalMark));
      case 'string':
        return this.writeToken('string', `"${node.value.replaceAll('"', '""')}"`);
      case 'boolean':
        return this.writeToken('number', this.localizeName(node.value ? 'TRUE' : 'FALSE'));
      case 'error':
        return this.writeToken('number', this.localizeName(node.value));
      case 'reference':
        return this.writeToken('reference', printReference(node, target, variableNames), node);
      case 'tableReference':
        return this.writeToken('reference', printTableReference(node, punctuation), node);
      case 'name':
        return this.functionValues.has(node)
          ? this.writeToken('function', this.localizeName(node.name), node)
          : this.writeToken('name', printName(node, target, variableNames), node);
      case 'array':
        return this.writeArray(node.rows);
      case 'call':
        return this.writeCall(node);
      case 'invocation':
        this.writeNode(node.callee);
        return this.writeList(node.args);
      case 'unary':
        this.writeToken('operator', node.operator);
        return this.writeOperand(node.operand, getNodePrecedence(node.operand) < PRECEDENCE.unary);
      case 'postfix':
        this.writeOperand(node.operand, getNodePrecedence(node.operand) < getNodePrecedence(node));
        return this.writeToken('operator', node.operator);
      case 'binary':
        return this.writeBinary(node);
    }
  }

  private writeToken(kind: PrintedToken['kind'], text: string, node?: FormulaNode): void {
    this.tokens.push({ text, kind, node });
  }

  private localizeName(englishName: string): string {
    return getLocalizedName(englishName, this.punctuation.language) ?? englishName;
  }

  private writeCall(call: CallNode): void {
    for (const value of getFunctionValues(call)) {
      const isBuiltIn = isKnownFunction(value.name) && !this.variableNames.has(value.name);
      if (isBuiltIn && !value.qualifier) this.functionValues.add(value);
    }
    this.writeToken('function', this.localizeName(call.name), call);
    this.writeList(call.args);
  }

  private writeList(nodes: FormulaNode[]): void {
    this.writeToken('open', '(');
    this.writeSeparated(nodes, this.punctuation.argumentSeparator);
    this.writeToken('close', ')');
  }

  private writeSeparated(nodes: FormulaNode[], separator: string): void {
    for (const [index, node] of nodes.entries()) {
      if (index > 0) this.writeToken('separator', separator);
      this.writeNode(node);
    }
  }

  private writeArray(rows: FormulaNode[][]): void {
    this.writeToken('open', '{');
    for (const [index, row] of rows.entries()) {
      if (index > 0) this.writeToken('separator', ';');
      this.writeSeparated(row, this.punctuation.arrayColumnSeparator);
    }
    this.writeToken('close', '}');
  }

  private writeBinary(node: BinaryNode): void {
    if (node.operator === ',') return this.writeList(listUnionMembers(node));
    this.writeOperand(node.left, needsParentheses(node, 'left', this.target));
    this.writeToken('operator', node.operator);
    this.writeOperand(node.right, needsParentheses(node, 'right', this.target));
  }

  private writeOperand(node: FormulaNode, hasParentheses: boolean): void {
    if (hasParentheses) this.writeList([node]);
    else this.writeNode(node);
  }
}

function listUnionMembers(node: FormulaNode): FormulaNode[] {
  const isUnion = node.type === 'binary' && node.operator === ',';
  return isUnion ? [...listUnionMembers(node.left), node.right] : [node];
}

function needsParentheses(parent: BinaryNode, side: 'left' | 'right', target: Target): boolean {
  const operand = parent[side];
  const difference = getNodePrecedence(operand) - getNodePrecedence(parent);

  // The programs disagree, or are undocumented, on `-2^2` and `2^3^2`.
  if (parent.operator === '^') {
    return (
      difference <= 0 || (startsWithPrefix(operand) && (side === 'left' || target === 'numbers'))
    );
  }
  if (parent.operator === ':' && mergesWithColon(parent, side, target)) return true;
  if (isComparison(parent) && isComparison(operand)) return true;
  return side === 'left' ? difference < 0 : difference <= 0;
}

/** True if a name beside ":" would read as a column (`a:b`) or as a sheet (`first:Data!A9`). */
function mergesWithColon(range: BinaryNode, side: 'left' | 'right', target: Target): boolean {
  const operand = range[side];
  if (operand.type !== 'name') return false;
  const columnPattern = target === 'numbers' ? /^([a-z]|[A-Z]{1,3})$/ : /^[A-Za-z]{1,3}$/;
  const isBeforeSheet = 'qualifier' in range.right && range.right.qualifier?.delimiter === '!';
  return columnPattern.test(operand.name) || (side === 'left' && isBeforeSheet);
}
