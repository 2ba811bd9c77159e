import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { toColumnLetter } from '../../src/formula/syntax/columnLetters.ts';

export const AI_PROVIDERS = ['openai', 'anthropic', 'openai-compatible'] as const;

/** Any reply can also have `delayMs`. */
export type MockReply = { delayMs?: number } & (
  | { output: object }
  | { text: string }
  | { status: number }
  | { fault: 'refusal' | 'truncation' | 'silence' | 'stall' | 'disconnect' }
);

const TRUNCATED_TEXT = '{"status":"answered","question":"","col';

function inferColumnType(rows, columnIndex) {
  const isDate = rows.some((row) => /^\d{4}-\d\d-\d\d$/.test(row[columnIndex]));
  return isDate ? 'date' : 'number';
}

/** `rows` starts at A1 with a header row; "YYYY-MM-DD" is a date. */
export function createReplySheet(rows, name = null) {
  return {
    name,
    columns: rows[0].map((_, index) => ({
      letter: toColumnLetter(index + 1),
      type: inferColumnType(rows, index),
    })),
    rows: rows.map((values, index) => ({ rowNumber: index + 1, values })),
  };
}

export function createReplyExample(rows, expectedRows, overrides = {}) {
  const sheets = [createReplySheet(rows)];
  return { sheets, hasHeaderRow: true, resultTypes: ['number'], expectedRows, ...overrides };
}

export function createFormulaReply(formula, overrides = {}) {
  const defaults = { status: 'answered', question: '', columns: [], assumptions: [] };
  return {
    output: { ...defaults, placement: 'single', cell: 'Z2', example: null, formula, ...overrides },
  };
}

/** A scripted reply that explains each part that it is asked for. */
export function createExplanationReply({ input }) {
  const steps = input.parts.map(({ partNumber }) => ({ partNumber, text: `Step ${partNumber}.` }));
  return { output: { steps } };
}

function buildOpenAiBody(text, fault) {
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

function buildAnthropicBody(text, fault) {
  return {
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    model: 'mock',
    content: fault === 'refusal' ? [] : [{ type: 'text', text }],
    stop_reason: { refusal: 'refusal', truncation: 'max_tokens' }[fault] ?? 'end_turn',
    stop_sequence: null,
    usage: { input_tokens: 1, output_tokens: 1 },
  };
}

function readCall(request, body) {
  const isAnthropic = request.url.endsWith('/messages');
  const { content } = body.messages.at(-1);
  return {
    isAnthropic,
    headers: request.headers,
    body,
    instructions: isAnthropic ? body.system[0].text : body.messages[0].content,
    input: JSON.parse(isAnthropic ? content[0].text : content),
  };
}

function sendReply(response, call, { output, text, status, fault }) {
  if (fault === 'silence') return;
  if (fault === 'disconnect') return response.destroy();
  response.writeHead(status ?? 200, { 'content-type': 'application/json', 'retry-after-ms': '1' });
  if (fault === 'stall') return response.write('{"id":');

  if (status) {
    // Real providers can quote the request in an error.
    const error = { type: 'api_error', message: JSON.stringify(call.input) };
    return response.end(JSON.stringify({ type: 'error', error }));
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
} = {}) {
  const queuedReplies = [];
  const calls = [];

  const server = createServer(async (request, response) => {
    const call = readCall(request, await json(request));
    if (recordsCalls) calls.push(call);
    const script = queuedReplies.shift() ?? defaultReply;
    const reply = typeof script === 'function' ? await script(call) : script;
    if (reply.delayMs) await setTimeout(reply.delayMs);
    sendReply(response, call, reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;

  return {
    /** Each has `body`, `headers`, `instructions` (the system prompt) and the parsed `input`. */
    calls,
    queueReplies: (...replies) => void queuedReplies.push(...replies),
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
