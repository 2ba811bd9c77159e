// The union of the Excel, Sheets and Numbers formula languages. `builder` is a TreeBuilder.
//
// After an opening bracket every failure throws (see Unexpected), so no nested expression is
// parsed twice and the builder's depth count stays exact.

{
  const { builder } = options;
  const { argumentSeparator, decimalMark } = builder.punctuation;
}

Formula
  = _ "{" _ "=" _ @(Expression / Unexpected) _ ("}" / Unexpected) End
  / _ "="? _ @(Expression / Unexpected) End

End = _ (!. / Unexpected)

Unexpected = "" { builder.throwUnexpected(offset()); }

// Operators

Expression = head:Operand tail:(_ @Operator _ @(Operand / Unexpected))*
  { return builder.foldOperators(head, tail); }

Operator
  = "<=" / ">=" / "<>" / [-+*/^&=<>]
  / "×" { return '*'; }
  / "÷" { return '/'; }
  / "−" { return '-'; }
  / "≠" { return '<>'; }
  / "≤" { return '<='; }
  / "≥" { return '>='; }

Operand = prefixes:(@Prefix _)|..8| operand:Intersection percents:(_ @Percent)|..8|
  { return builder.applyAffixes(operand, [...prefixes.reverse(), ...percents]); }

Prefix = operator:([-+@] / "−" { return '-'; }) { return { operator, range: range() }; }

Percent = "%" { return { operator: '%', range: range() }; }

Intersection = head:Range tail:(&{ return builder.isArea(head); } " "+ ![-+] @Range)*
  { return builder.foldReferences(' ', head, tail); }

Range = head:Term tail:(_ ":" _ @(Term / Unexpected))*
  { return builder.foldReferences(':', head, tail); }

Term = primary:Primary invocations:Arguments|..8| spill:"#"?
  { return builder.applySuffixes(primary, invocations, spill, range()); }

Primary = Group / node:Atom { return builder.locateNode(node, range()); }

Group = Open _ head:(Expression / Unexpected) tail:(_ Separator _ @(Expression / Unexpected))* _ Close
  { return builder.createGroup(head, tail, range()); }

Atom
  = String
  / Array
  / Error
  / name:Identifier &"(" list:Arguments { return builder.createCall(name, list.args); }
  / qualifier:Qualifier node:(QualifiedTarget / Unexpected) { return { ...node, qualifier }; }
  / TableReference
  / !HeaderName @Reference
  / Number
  / name:Identifier " "+ list:Arguments { return builder.createCall(name, list.args); }
  / Name

// Calls and arrays

Arguments = Open _ args:Argument|1.., _ Separator _| _ Close
  { return builder.createArgumentList(args, range()); }

Argument = Expression / "" { return builder.locateNode({ type: 'empty' }, range()); }

Separator = character:[,;] &{ return character === argumentSeparator; }

Open = "(" { builder.increaseDepth(offset()); }

Close = (")" / Unexpected) { builder.decreaseDepth(); }

Array = OpenArray _ rows:ArrayRow|1.., _ ";" _| _ CloseArray { return { type: 'array', rows }; }

ArrayRow = (ArrayBoolean / Expression / Unexpected)|1.., _ ColumnSeparator _|

// Where "." separates columns, an identifier would continue across it.
ArrayBoolean = word:$Letter+ &"." &{ return builder.readBoolean(word) !== null; }
  { return builder.locateNode(builder.readBoolean(word), range()); }

ColumnSeparator = character:[,.\\] &{ return builder.isColumnSeparator(character); }

OpenArray = "{" { builder.increaseDepth(offset()); }

CloseArray = ("}" / Unexpected) { builder.decreaseDepth(); }

// Literals

String = '"' parts:($[^"]+ / '""' { return '"'; })* '"' { return { type: 'string', value: parts.join('') }; }

Number = ([0-9]+ (DecimalMark [0-9]*)? / DecimalMark [0-9]+) ([eE] [-+]? [0-9]+)?
  { return builder.createNumber(text(), offset()); }

DecimalMark = character:[.,] &{ return character === decimalMark; }

// Older Polish versions end "#N/D" with "!".
Error = name:(@$("#N/"i Letter) "!"? / $("#" [¡¿]? Letter+ ("/0!" / [!?])?))
  { return builder.createError(name, offset()); }

// References

QualifiedTarget = TableReference / !HeaderName @Reference / QualifiedHeaderName / Name

Reference
  = start:Endpoint _ operator:$("."? ":" "."?) _ end:Endpoint Boundary
    &{ return builder.isRange(start, end, builder.target); }
    { return builder.createRange(start, operator, end); }
  / address:Cell Boundary { return builder.createCell(address); }

Endpoint = $(Column Row? / Row)

Cell = $(Column Row)

Column = "$"? [A-Za-z]|1..3|

Row = "$"? [1-9] [0-9]|..8|

Boundary = !(WordCharacter / [([!$] / "." WordCharacter / "::")

Qualifier
  = &[[] "[" workbookName:$[^[\]]+ "]" names:SheetNames? "!"
    { return builder.createSheetQualifier(`[${workbookName}]${names ?? ''}`); }
  / names:(QuotedSheetName / SheetNames) "!" { return builder.createSheetQualifier(names); }
  / first:TablePrefix second:TablePrefix? { return builder.createTableQualifier(first, second); }

// `A1:Data!B2` is a range that ends on another sheet, and `Q1:Q4!B2` spans sheets.
SheetNames = $(!(Cell ":" !(Cell "!")) SheetWord (":" SheetWord)?)

SheetWord = (WordCharacter / ".")+

QuotedSheetName = "'" parts:($[^']+ / "''" { return "'"; })+ "'" { return parts.join(''); }

// Numbers names a copied table "Table 1-1".
TablePrefix = @(QuotedName / $(Words ("-" [0-9]+)?)) " "* "::" " "*

// Names

Name
  = anchor:"$"? name:QuotedName { return builder.createName(name, anchor, true); }
  / anchor:"$"? name:(HeaderName / Identifier) { return builder.createName(name, anchor, false); }

HeaderName = &{ return builder.target === 'numbers'; }
  @$(first:Word &{ return builder.canStartHeaderName(first); } (" " Word)+)

QualifiedHeaderName = name:$(&[0-9] Words) { return builder.createName(name, null, false); }

// Numbers triples an apostrophe inside a name.
QuotedName = "'" parts:($[^']+ / ("'''" / "''") { return "'"; })+ "'" { return parts.join(''); }

Identifier = $((Letter / "_") (WordCharacter / ".")*)

// Bounded, because each word of a long text is tried as the start of a table name.
Words = Word (" " Word)|..15|

Word = $WordCharacter+

WordCharacter = [\p{L}\p{M}0-9_]

Letter = [\p{L}]

// Structured references

TableReference = tableName:Identifier? "[" _ selection:TableSelection _ ("]" / Unexpected)
  { return builder.createTableReference(tableName, selection); }

TableSelection
  = "@" columnNames:(ColumnRange / ColumnName|..1|) { return { specifiers: ['thisRow'], columnNames }; }
  / specifier:Specifier { return { specifiers: [specifier], columnNames: [] }; }
  / specifiers:("[" @Specifier "]")|1..2, _ Separator _| columnNames:(_ Separator _ @ColumnRange)?
    { return { specifiers, columnNames: columnNames ?? [] }; }
  / columnNames:(ColumnRange / ColumnName|..1|) { return { specifiers: [], columnNames }; }

Specifier = "#" [^[\]]+ { return builder.readSpecifier(text(), offset()); }

ColumnRange = ("[" @ColumnName "]")|1..2, _ ":" _|

ColumnName = characters:("'" @[[\]#'@] / [^[\]])+ { return characters.join(''); }

_ = [ \t\r\n\u00A0]*
