/** UTF-16 offsets into the parsed text; `end` is exclusive. */
export interface SourceRange {
  start: number;
  end: number;
}

interface BaseNode {
  /** Present on parsed nodes, absent on constructed ones. */
  sourceRange?: SourceRange;
}

export interface NumberNode extends BaseNode {
  type: 'number';
  /** Never negative: a sign is a unary node. */
  value: number;
  /** The spelling of a parsed number with more than 15 significant digits, which `value` may lose. */
  exactText?: string;
}

export interface StringNode extends BaseNode {
  type: 'string';
  value: string;
}

export interface BooleanNode extends BaseNode {
  type: 'boolean';
  value: boolean;
}

export interface ErrorNode extends BaseNode {
  type: 'error';
  /** For example "#N/A". */
  value: string;
}

/** An omitted argument, such as the fourth of `XLOOKUP(a,b,c,,2)`. */
export interface EmptyNode extends BaseNode {
  type: 'empty';
}

export interface Coordinate {
  /** One-based: column A and row 1 both have index 1. */
  index: number;
  isAbsolute: boolean;
}

/** `B2` has both coordinates; each end of `B:D` has only a column, each end of `2:6` only a row. */
export interface Endpoint {
  column?: Coordinate;
  row?: Coordinate;
}

/** The prefix of a reference: `[Book.xlsx]Jan:Dec!` or, in Numbers, `Sheet 2::Table 1::`. */
export interface Qualifier {
  delimiter: '!' | '::';
  /** The sheet name before "!", or the table name before "::". */
  name: string;
  /** The last sheet of a three-dimensional reference. */
  lastSheetName?: string;
  /** The workbook before "!", with its path if any, or the sheet that holds a Numbers table. */
  containerName?: string;
}

/** A cell (no `end`) or a range. Numbers' `B` is the range `B:B`. */
export interface ReferenceNode extends BaseNode {
  type: 'reference';
  qualifier?: Qualifier;
  start: Endpoint;
  end?: Endpoint;
  /** Excel's `A1.:B9`, `A1:.B9` and `A1.:.B9`. */
  trim?: 'start' | 'end' | 'both';
}

/** A defined name, a LET or LAMBDA variable, or a Numbers header name. */
export interface NameNode extends BaseNode {
  type: 'name';
  qualifier?: Qualifier;
  name: string;
  /** Numbers' `$fruit`. */
  isAbsolute?: boolean;
  /** Numbers' `'Column X & Y'`. The printer adds quotes that a name needs. */
  isQuoted?: boolean;
}

export type TableSpecifier = 'all' | 'data' | 'headers' | 'totals' | 'thisRow';

/** A structured reference, such as `Table1[[#Totals],[Amount]]` or `[@Amount]`. */
export interface TableReferenceNode extends BaseNode {
  type: 'tableReference';
  tableName?: string;
  specifiers: TableSpecifier[];
  /** No name, one name, or the first and last name of a column range. */
  columnNames: string[];
}

export interface ArrayNode extends BaseNode {
  type: 'array';
  rows: FormulaNode[][];
}

export interface CallNode extends BaseNode {
  type: 'call';
  /** The upper-case English name. */
  name: string;
  args: FormulaNode[];
}

/** A call of a computed LAMBDA, or of a LET or LAMBDA variable (a name node as `callee`). */
export interface InvocationNode extends BaseNode {
  type: 'invocation';
  callee: FormulaNode;
  args: FormulaNode[];
}

export interface UnaryNode extends BaseNode {
  type: 'unary';
  operator: '-' | '+' | '@';
  operand: FormulaNode;
}

export interface PostfixNode extends BaseNode {
  type: 'postfix';
  operator: '%' | '#';
  operand: FormulaNode;
}

export type ComparisonOperator = '=' | '<>' | '<' | '>' | '<=' | '>=';
export type ArithmeticOperator = '+' | '-' | '*' | '/' | '^';
/** Range with a computed endpoint, intersection and union. */
export type ReferenceOperator = ':' | ' ' | ',';
export type BinaryOperator = ComparisonOperator | ArithmeticOperator | ReferenceOperator | '&';

export interface BinaryNode extends BaseNode {
  type: 'binary';
  operator: BinaryOperator;
  left: FormulaNode;
  right: FormulaNode;
}

/** Parentheses have no node: the printer derives them from precedence. */
export type FormulaNode =
  | NumberNode
  | StringNode
  | BooleanNode
  | ErrorNode
  | EmptyNode
  | ReferenceNode
  | NameNode
  | TableReferenceNode
  | ArrayNode
  | CallNode
  | InvocationNode
  | UnaryNode
  | PostfixNode
  | BinaryNode;
