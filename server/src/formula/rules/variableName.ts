import type { Diagnostic } from '../diagnostic.ts';
import { getDeclarations, getDeclaredName } from '../syntax/scopes.ts';
import type { RuleContext } from './ruleContext.ts';

/** A LET or LAMBDA variable needs a name that is unique in its call and is not a cell, like `x1`. */
export function checkVariableNames(context: RuleContext): Diagnostic[] {
  return context.findCalls('LET', 'LAMBDA').flatMap((call) => {
    const declarations = getDeclarations(call);
    const names = declarations.map(getDeclaredName);
    return declarations
      .filter((declaration, index) => {
        const name = names[index] ?? null;
        const isOptionalInLet = call.name === 'LET' && declaration.type !== 'name';
        return (
          name === null || name.includes(' ') || isOptionalInLet || names.indexOf(name) < index
        );
      })
      .map((declaration) =>
        context.createDiagnostic(declaration, {
          code: 'invalid_variable_name',
          message: `a variable of ${call.name} needs a unique one-word name that is not a cell address`,
        }),
      );
  });
}
