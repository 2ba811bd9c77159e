import { Nonterminal } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import type { Condition, Predicate } from '../semantics/conditions.ts';
import type { Step, Value } from '../semantics/values.ts';

// Rules refer to each other through these, so no rule file imports a cycle. grammar.ts defines them.

/** A field, a number, a date, or a phrase that reads as one value: "the average of B". */
export const operand = new Nonterminal<Value>();

/** Operands joined by arithmetic. */
export const value = new Nonterminal<Value>();

/** A value or a command such as "add B2 to C2", with its steps: the result of a branch. */
export const calculation = new Nonterminal<Value>();

/** Whatever can be asked for: a value, a conditional, a list. */
export const request = new Nonterminal<Value>();

/** "rounded to 2 decimals". */
export const step = new Nonterminal<Step>();

/** What follows "is": "over 100", "blank", "in March 2026". */
export const complement = new Nonterminal<Predicate>();

/** "B is over 100 and A is not West". */
export const condition = new Nonterminal<Condition>();

/** What selects rows after an aggregate or list: "where B is over 100", "for Acme in March". */
export const rowFilter = new Nonterminal<Condition>();

/** A clause that only attaches facts: a declaration, a wish, a courtesy. */
export const remark = new Nonterminal<unknown>();

/** The rules that one kind of request adds to the grammar. None may start with itself. */
export interface Category {
  /** Can stand wherever a value can, also inside a condition or a calculation. */
  operands?: Parser<Value>[];
  /** Can be the whole request or the result of a branch. */
  requests?: Parser<Value>[];
  /** Can only be the whole request. */
  decisions?: Parser<Value>[];
  steps?: Parser<Step>[];
  complements?: Parser<Predicate>[];
  remarks?: Parser<unknown>[];
}
