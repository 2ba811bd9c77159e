import type { Diagnostic } from '../diagnostic.ts';
import type { RuleContext } from './ruleContext.ts';

const COMMAND_FUNCTIONS = new Set(
  `CALL DDE EVALUATE EXEC EXECUTE FCLOSE FOPEN FREAD FREADLN FWRITE FWRITELN GET.CELL GET.DOCUMENT
  GET.WORKSPACE PY REGISTER REGISTER.ID RTD SQL.REQUEST`.split(/\s+/),
);

/** Also refuses the bare names, which Excel can pass to MAP. A DDE link ("|") never parses. */
export function checkCommandExecution(context: RuleContext): Diagnostic[] {
  return context.nodes.flatMap((node) => {
    const isName =
      node.type === 'name' && context.target === 'excel' && !context.variables.has(node);
    if (node.type !== 'call' && !isName) return [];

    const functionName = node.name.toUpperCase();
    if (!COMMAND_FUNCTIONS.has(functionName)) return [];
    return context.createDiagnostic(node, {
      code: 'runs_commands',
      message: `${functionName} runs programs or macros, which is not allowed`,
    });
  });
}
