import type { Diagnostic } from '../diagnostic.ts';
import { listOperands } from '../syntax/literals.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

const URL_FUNCTIONS = [
  'HYPERLINK',
  'IMAGE',
  'IMPORTDATA',
  'IMPORTFEED',
  'IMPORTHTML',
  'IMPORTXML',
  'WEBSERVICE',
];

/** A UNC path, or a scheme such as "https:" or "file:". One letter before ":" is a drive. */
const NETWORK_PATH_PATTERN = /^\s*'?\[?([\\/]{2}|[a-z][a-z\d+.-]+:[\\/])/i;

/** A URL that is computed from cells would send their values to its host. */
export function checkExternalAccess(context: RuleContext): Diagnostic[] {
  const urlCalls = context.findCalls(...URL_FUNCTIONS, 'IMPORTRANGE');
  return [
    ...urlCalls.flatMap((call) => checkUrl(call, context) ?? []),
    ...context.nodes.flatMap((node) => checkIndirectAccess(node, context) ?? []),
  ];
}

function checkUrl(call: CallNode, context: RuleContext): Diagnostic | null {
  const [argument] = call.args;
  if (!argument) return null;
  const url = context.resolveValue(argument);
  if (call.name === 'HYPERLINK' && isLinkInWorkbook(url)) return null;

  const isCell = url.type === 'reference' && !url.end;
  const isOwnRowCell = url.type === 'tableReference' && context.getShape(url).kind === 'scalar';
  if (!isCell && !isOwnRowCell && url.type !== 'string') {
    return context.createDiagnostic(call, {
      code: 'computed_url',
      message: 'the URL must be one cell reference, or one literal from the description',
    });
  }

  // IMPORTRANGE reaches only Google's spreadsheets, and also takes a bare file id.
  if (url.type === 'string' && !isQuotedFromDescription(url.value, call, context)) {
    return context.createDiagnostic(call, {
      code: 'untrusted_url',
      message:
        'a literal URL must be an http(s) URL from the description; else read it from a cell',
    });
  }
  if (call.name === 'IMPORTRANGE') return null;
  return context.createDiagnostic(call, {
    code: 'contacts_url',
    severity: 'warning',
    message: `${call.name} contacts a URL`,
  });
}

function isQuotedFromDescription(url: string, call: CallNode, context: RuleContext): boolean {
  const description = context.description.toLowerCase();
  if (call.name === 'IMPORTRANGE') return url !== '' && description.includes(url.toLowerCase());

  // People often leave the scheme out.
  const [, address] = /^(?:https?:\/\/|(?=www\.))(.+)$/.exec(url.toLowerCase()) ?? [];
  if (!address) return false;
  const words = description
    .split(/[\s"“”'<>]+/)
    .map((word) => word.replace(/^\(?(https?:\/\/)?/, ''));
  return words.some(
    (word) => word.startsWith(address) && /^[/.,;:!?)]*$/.test(word.slice(address.length)),
  );
}

/** `"#Sheet2!A"&B1` jumps within the workbook, whatever follows the "#". */
function isLinkInWorkbook(url: FormulaNode): boolean {
  if (url.type === 'binary' && url.operator === '&') return isLinkInWorkbook(url.left);
  return url.type === 'string' && url.value.startsWith('#');
}

function checkIndirectAccess(node: FormulaNode, context: RuleContext): Diagnostic | null {
  const isFunctionValue =
    node.type === 'name' &&
    context.target === 'excel' &&
    URL_FUNCTIONS.includes(node.name.toUpperCase()) &&
    !context.variables.has(node);
  if (isFunctionValue) {
    return context.createDiagnostic(node, {
      code: 'computed_url',
      message: 'a function that contacts a URL cannot be passed by name',
    });
  }

  if (!NETWORK_PATH_PATTERN.test(getWorkbookPath(node))) return null;
  return context.createDiagnostic(node, {
    code: 'network_path',
    message: 'a reference to a workbook on a network path or URL is not allowed',
  });
}

function getWorkbookPath(node: FormulaNode): string {
  if (node.type === 'call' && node.name === 'INDIRECT') {
    const [firstPart] = node.args.flatMap((argument) => listOperands(argument, '&'));
    return firstPart?.type === 'string' ? firstPart.value : '';
  }
  const qualifier = 'qualifier' in node ? node.qualifier : undefined;
  return qualifier?.delimiter === '!' ? (qualifier.containerName ?? qualifier.name) : '';
}
