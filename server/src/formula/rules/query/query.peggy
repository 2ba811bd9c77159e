// The Google Visualization query language. Clauses are accepted in any order and an expression is
// a flat list of terms, so that the checks can name what is wrong. The types are in parseQuery.ts.

Query = _ @(@Clause _)*

Clause
  = "select"i End _ items:("*" { return []; } / List) { return { keyword: 'select', items }; }
  / "where"i End _ item:Expression { return { keyword: 'where', items: [item] }; }
  / "group"i _ "by"i End _ items:List { return { keyword: 'group by', items }; }
  / "pivot"i End _ items:List { return { keyword: 'pivot', items }; }
  / "order"i _ "by"i End _ items:(@Expression (_ ("asc"i / "desc"i) End)?)|1.., Comma|
    { return { keyword: 'order by', items }; }
  / keyword:("skipping"i / "limit"i / "offset"i) End _ ([0-9]+ / Placeholder)
    { return { keyword: keyword.toLowerCase(), items: [] }; }
  / keyword:("label"i / "format"i) End _ items:(@Expression _ String)|1.., Comma|
    { return { keyword: keyword.toLowerCase(), items }; }
  / "options"i (_ ("no_format"i / "no_values"i))+ { return { keyword: 'options', items: [] }; }

List = Expression|1.., Comma|

Expression = terms:Operand|1.., _ Operator _| { return { text: text(), terms: terms.flat() }; }

Operand = (("not"i End / "-") _)* @Term (_ "is"i End _ ("not"i End _)? "null"i End)?

Operator
  = "<=" / ">=" / "<>" / "!=" / [-+*/%=<>]
  / ("and"i / "or"i / "contains"i / "matches"i / "like"i / ("starts"i / "ends"i) _ "with"i) End

Term
  = "(" _ expression:Expression _ ")" { return expression.terms; }
  / keyword:("datetime"i / "timestamp"i / "timeofday"i / "date"i) _ value:String
    { return { type: 'typedLiteral', keyword: keyword.toLowerCase(), value, text: text() }; }
  / value:String { return { type: 'string', value, text: text() }; }
  / (Number / ("true"i / "false"i) End / Placeholder) { return { type: 'constant', text: text() }; }
  / !Keyword name:Identifier _ "(" _ args:Expression|.., Comma| _ ")"
    { return { type: 'function', name: name.toLowerCase(), args, text: text() }; }
  / name:(!Keyword @Identifier / "`" @$[^`]+ "`") { return { type: 'column', name, text: name }; }

Keyword
  = ("and"i / "asc"i / "by"i / "desc"i / "format"i / "from"i / "group"i / "label"i / "limit"i
    / "not"i / "offset"i / "options"i / "order"i / "or"i / "pivot"i / "select"i / "where"i) End

Identifier = $([\p{L}_] [\p{L}0-9_\uE000]*)

String = "'" @$[^']* "'" / '"' @$[^"]* '"'

Number = [0-9]+ ("." [0-9]*)? / "." [0-9]+

// Stands for a computed part of the query.
Placeholder = "\uE000"

Comma = _ "," _

End = ![\p{L}0-9_]

_ = [ \t\r\n]*
