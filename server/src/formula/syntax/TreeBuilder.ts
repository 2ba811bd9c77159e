import { getEnglishName, TABLE_SPECIFIER_NAMES } from '../catalog/localizedNames.ts';
import type { Target } from '../dialect.ts';
import { createBinary, createBoolean, createCall, createCell } from './builders.ts';
import { canStartHeaderName } from './names.ts';
import type {
  BinaryOperator,
  FormulaNode,
  NameNode,
  Qualifier,
  ReferenceOperator,
  SourceRange,
  TableReferenceNode,
  UnaryNode,
} from './nodes.ts';
import { readNumber } from './numberText.ts';
import { createUnexpectedError, ParseError } from './ParseError.ts';
import { getOperatorPrecedence } from './precedence.ts';
import type { Punctuation } from './punctuation.ts';
import { readSheetQualifier } from './qualifierText.ts';
import { canBeReference, isArea, isRange, readRange } from './referenceSyntax.ts';

const MAX_DEPTH = 64;
const FILE_FORMAT_PREFIX_PATTERN = /^(_xl(fn|ws|udf|eta|pm|op)\.)+(?=[\p{L}_])/iu;

interface Affix {
  operator: UnaryNode['operator'] | '%';
  range: SourceRange;
}

interface ArgumentList {
  args: FormulaNode[];
  range: SourceRange;
}

/** The actions of formula.peggy, and the state of one parse. */
export class TreeBuilder {
  readonly canStartHeaderName = canStartHeaderName;
  readonly isArea = isArea;
  readonly createCell = createCell;
  readonly createRange = readRange;
  readonly createSheetQualifier = readSheetQualifier;
  readonly isRange = isRange;

  private depth = 0;
  /** A node's `sourceRange` excludes its parentheses, but the range of its parent includes them. */
  private readonly groupRanges = new Map<FormulaNode, SourceRange>();

  constructor(
    private readonly text: string,
    readonly target: Target,
    readonly punctuation: Punctuation,
  ) {}

  throwUnexpected(offset: number): never {
    throw createUnexpectedError(this.text, offset, this.depth);
  }

  increaseDepth(offset: number): void {
    this.depth += 1;
    if (this.depth <= MAX_DEPTH) return;
    throw new ParseError({
      code: 'nesting_too_deep',
      message: `The formula is nested deeper than ${MAX_DEPTH} levels`,
      parameters: { maxDepth: String(MAX_DEPTH) },
      sourceRange: { start: offset, end: offset + 1 },
    });
  }

  decreaseDepth(): void {
    this.depth -= 1;
  }

  locateNode(node: FormulaNode, { start, end }: SourceRange): FormulaNode {
    node.sourceRange = { start, end };
    return node;
  }

  /** Applies precedence to a flat sequence of operators and operands. */
  foldOperators(head: FormulaNode, tail: [BinaryOperator, FormulaNode][]): FormulaNode {
    let index = 0;
    const foldFrom = (first: FormulaNode, minPrecedence: number): FormulaNode => {
      let left = first;
      for (let next = tail[index]; next; next = tail[index]) {
        const [operator, operand] = next;
        const precedence = getOperatorPrecedence(operator);
        if (precedence < minPrecedence) break;
        index += 1;
        const isRightAssociative = operator === '^' && this.target === 'sheets';
        const right = foldFrom(operand, isRightAssociative ? precedence : precedence + 1);
        left = this.joinOperands(operator, left, right);
      }
      return left;
    };
    return foldFrom(head, 0);
  }

  foldReferences(operator: ReferenceOperator, head: FormulaNode, tail: FormulaNode[]): FormulaNode {
    const isOperand = operator === ' ' ? isArea : canBeReference;
    return tail.reduce((left, right) => {
      if (!isOperand(left) || !isOperand(right)) {
        this.throwUnexpected(this.getOuterRange(left).end);
      }
      return this.joinOperands(operator, left, right);
    }, head);
  }

  createGroup(head: FormulaNode, tail: FormulaNode[], range: SourceRange): FormulaNode {
    const node = this.foldReferences(',', head, tail);
    this.groupRanges.set(node, range);
    return node;
  }

  /** `affixes` are ordered from the innermost to the outermost. */
  applyAffixes(innermost: FormulaNode, affixes: Affix[]): FormulaNode {
    return affixes.reduce((operand, { operator, range }) => {
      const { start, end } = this.getOuterRange(operand);
      return operator === '%'
        ? this.locateNode({ type: 'postfix', operator, operand }, { start, end: range.end })
        : this.locateNode({ type: 'unary', operator, operand }, { start: range.start, end });
    }, innermost);
  }

  applySuffixes(
    primary: FormulaNode,
    argumentLists: ArgumentList[],
    spillMark: string | null,
    range: SourceRange,
  ): FormulaNode {
    let node = primary;
    for (const { args, range: listRange } of argumentLists) {
      // `2(A1+1)` is not a multiplication in any of the programs.
      if (node.type !== 'call' && node.type !== 'invocation') this.throwUnexpected(listRange.start);
      const invocationRange = { start: range.start, end: listRange.end };
      node = this.locateNode({ type: 'invocation', callee: node, args }, invocationRange);
    }
    if (!spillMark) return node;
    if (!canBeReference(node)) this.throwUnexpected(range.end - 1);
    return this.locateNode({ type: 'postfix', operator: '#', operand: node }, range);
  }

  createArgumentList(args: FormulaNode[], range: SourceRange): ArgumentList {
    const isEmpty = args.length === 1 && args[0]?.type === 'empty';
    return { args: isEmpty ? [] : args, range };
  }

  /** Keeps the spelling of `name`: `resolveNames` decides between a function and a variable. */
  createCall(name: string, args: FormulaNode[]): FormulaNode {
    return createCall(name.replace(FILE_FORMAT_PREFIX_PATTERN, ''), args);
  }

  createName(name: string, anchor: string | null, isQuoted: boolean): FormulaNode {
    const node: NameNode = { type: 'name', name: name.replace(FILE_FORMAT_PREFIX_PATTERN, '') };
    if (anchor) node.isAbsolute = true;
    if (isQuoted) node.isQuoted = true;
    return node;
  }

  readBoolean(word: string): FormulaNode | null {
    const name = getEnglishName(word, this.punctuation.language);
    return name === 'TRUE' || name === 'FALSE' ? createBoolean(name === 'TRUE') : null;
  }

  createNumber(text: string, offset: number): FormulaNode {
    return readNumber(text.replace(',', '.')) ?? this.throwUnexpected(offset);
  }

  createError(text: string, offset: number): FormulaNode {
    const value = getEnglishName(text, this.punctuation.language);
    const isLiteral = value !== null && value === value.toUpperCase();
    return isLiteral ? { type: 'error', value } : this.throwUnexpected(offset);
  }

  /** The array column separator of a semicolon notation depends on the region, so all are read. */
  isColumnSeparator(character: string): boolean {
    const { argumentSeparator, decimalMark } = this.punctuation;
    if (argumentSeparator === ',') return character === ',';
    return character !== decimalMark && (character !== '.' || this.target === 'excel');
  }

  createTableQualifier(first: string, second: string | null): Qualifier {
    if (second === null) return { delimiter: '::', name: first };
    return { delimiter: '::', name: second, containerName: first };
  }

  createTableReference(
    tableName: string | null,
    selection: Pick<TableReferenceNode, 'specifiers' | 'columnNames'>,
  ): TableReferenceNode {
    return { type: 'tableReference', ...(tableName && { tableName }), ...selection };
  }

  readSpecifier(text: string, offset: number): string {
    const englishName = getEnglishName(text.trim(), this.punctuation.language);
    const entry = Object.entries(TABLE_SPECIFIER_NAMES).find(([, name]) => name === englishName);
    return entry?.[0] ?? this.throwUnexpected(offset);
  }

  private joinOperands(
    operator: BinaryOperator,
    left: FormulaNode,
    right: FormulaNode,
  ): FormulaNode {
    const range = { start: this.getOuterRange(left).start, end: this.getOuterRange(right).end };
    return this.locateNode(createBinary(operator, left, right), range);
  }

  private getOuterRange(node: FormulaNode): SourceRange {
    const range = this.groupRanges.get(node) ?? node.sourceRange;
    if (!range) throw new Error(`A parsed node of type "${node.type}" has no sourceRange`);
    return range;
  }
}
