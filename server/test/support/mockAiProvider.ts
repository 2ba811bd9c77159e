import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { toColumnLetter } from '../../src/formula/syntax/columnLetters.ts';
import type {
  FormulaReply,
  ReplyExample,
  ReplyValue,
} from '../../src/generation/ai/replySchemas.ts';

export const AI_PROVIDERS = ['openai', 'anthropic', 'openai-compatible'] as const;

/** Has one of `output`, `text`, `status` and `fault`. */
export interface MockReply {
  output?: object;
  text?: string;
  status?: number;
  fault?: 'refusal' | 'truncation' | 'silence' | 'stall' | 'disconnect';
  delayMs?: number;
}

interface RequestBody {
  system?: { text: string }[];
  messages: { content: string | { text: string }[] }[];
}

interface MockCall {
  isAnthropic: boolean;
  body: RequestBody;
  /** The system prompt. */
  instructions: string;
  /** The parsed user message. */
  input: { description: string; parts: { partNumber: number }[] };
}

type ReplyScript = MockReply | ((call: MockCall) => MockReply | Promise<MockReply>);

export type MockAiProvider = Awaited<ReturnType<typeof startMockAiProvider>>;

const TRUNCATED_TEXT = '{"status":"answered","question":"","col';
const ANTHROPIC_STOP_REASONS = new Map([
  ['refusal', 'refusal'],
  ['truncation', 'max_tokens'],
]);

function inferColumnType(rows: ReplyValue[][], columnIndex: number): 'date' | 'number' {
  const isDate = rows.some((row) => /^\d{4}-\d\d-\d\d$/.test(String(row[columnIndex])));
  return isDate ? 'date' : 'number';
}

/** `rows` starts at A1 with a header row; "YYYY-MM-DD" is a date. */
export function createReplySheet(rows: ReplyValue[][], name: string | null = null) {
  return {
    name,
    columns: (rows[0] ?? []).map((_, index) => ({
      letter: toColumnLetter(index + 1),
      type: inferColumnType(rows, index),
    })),
    rows: rows.map((values, index) => ({ rowNumber: index + 1, values })),
  };
}

export function createReplyExample(
  rows: ReplyValue[][],
  expectedRows: ReplyValue[][],
  overrides: Partial<ReplyExample> = {},
): ReplyExample {
  const sheets = [createReplySheet(rows)];
  return { sheets, hasHeaderRow: true, resultTypes: ['number'], expectedRows, ...overrides };
}

export function createFormulaReply(formula: string, overrides: Partial<FormulaReply> = {}) {
  const defaults = { status: 'answered', question: '', columns: [], assumptions: [] };
  return {
    output: { ...defaults, placement: 'single', cell: 'Z2', example: null, formula, ...overrides },
  };
}

/** A scripted reply that explains each part that it is asked for. */
export function createExplanationReply({ input }: MockCall) {
  const steps = input.parts.map(({ partNumber }) => ({ partNumber, text: `Step ${partNumber}.` }));
  return { output: { steps } };
}

function buildOpenAiBody(text: string, fault: MockReply['fault']): object {
  const message =
    fault === 'refusal' ? { content: null, refusal: 'No.' } : { content: text, refusal: null };
  const finishReason = fault === 'truncation' ? 'length' : 'stop';
  return {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1,
    model: 'mock',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
    ],
    usage: { prompt_tokens: 1, completion_tokens: 1, total_tokens: 2 },
  };
}

function buildAnthropicBody(text: string, fault: MockReply['fault']): object {
  return {
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    model: 'mock',
    content: fault === 'refusal' ? [] : [{ type: 'text', text }],
    stop_reason: ANTHROPIC_STOP_REASONS.get(fault ?? '') ?? 'end_turn',
    stop_sequence: null,
    usage: { input_tokens: 1, output_tokens: 1 },
  };
}

function readText(content: string | { text: string }[] | undefined): string {
  return typeof content === 'string' ? content : (content?.[0]?.text ?? '');
}

async function readCall(request: IncomingMessage): Promise<MockCall> {
  const body = (await json(request)) as RequestBody;
  return {
    isAnthropic: request.url === '/v1/messages',
    body,
    instructions: readText(body.system ?? body.messages[0]?.content),
    input: JSON.parse(readText(body.messages.at(-1)?.content)),
  };
}

function sendReply(
  response: ServerResponse,
  call: MockCall,
  { output, text, status, fault }: MockReply,
): void {
  if (fault === 'silence') return;
  if (fault === 'disconnect') return void response.destroy();
  response.writeHead(status ?? 200, { 'content-type': 'application/json', 'retry-after-ms': '1' });
  if (fault === 'stall') return void response.write('{"id":');

  if (status) {
    // Real providers can quote the request in an error.
    const error = { type: 'api_error', message: JSON.stringify(call.input) };
    return void response.end(JSON.stringify({ type: 'error', error }));
  }
  const content = fault === 'truncation' ? TRUNCATED_TEXT : (text ?? JSON.stringify(output));
  const buildBody = call.isAnthropic ? buildAnthropicBody : buildOpenAiBody;
  response.end(JSON.stringify(buildBody(content, fault)));
}

/**
 * A loopback server that speaks the wire formats of all three providers. A reply is a MockReply,
 * or a function from the call to one. Queued replies are used in order, then `defaultReply`.
 */
export async function startMockAiProvider({
  defaultReply = { status: 400 },
  recordsCalls = true,
}: { defaultReply?: ReplyScript; recordsCalls?: boolean } = {}) {
  const queuedReplies: ReplyScript[] = [];
  const calls: MockCall[] = [];

  const server = createServer(async (request, response) => {
    const call = await readCall(request);
    if (recordsCalls) calls.push(call);
    const script = queuedReplies.shift() ?? defaultReply;
    const reply = typeof script === 'function' ? await script(call) : script;
    if (reply.delayMs) await setTimeout(reply.delayMs);
    sendReply(response, call, reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    calls,
    queueReplies: (...replies: ReplyScript[]) => void queuedReplies.push(...replies),
    /** The variables that `readGeneratorSettings` reads. */
    getEnvironment: (provider = 'openai') => ({
      AI_PROVIDER: provider,
      AI_MODEL: provider === 'anthropic' ? 'claude-haiku-5-5' : 'gpt-6-luna',
      AI_API_KEY: 'mock-key',
      AI_BASE_URL: baseUrl,
      AI_TRAINING_DISABLED: 'true',
    }),
    async stopServer() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
