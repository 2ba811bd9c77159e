import type { Diagnostic } from '../diagnostic.ts';
import type { RuleContext } from './ruleContext.ts';

/** An unquoted range refers to this file, not to the imported one. One cell can hold the text. */
export function checkImportRanges(context: RuleContext): Diagnostic[] {
  return context
    .findCalls('IMPORTRANGE')
    .flatMap((call) => call.args.slice(1, 2))
    .filter((range) => context.getShape(range).kind === 'range')
    .map((range) =>
      context.createDiagnostic(range, {
        code: 'import_range_not_text',
        message: 'the range of IMPORTRANGE must be a string, such as "Data!A1:B9"',
      }),
    );
}
