import { inspect } from 'node:util';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAiGenerator } from '../../../src/generation/ai/createAiGenerator.ts';
import { readGeneratorSettings } from '../../../src/generation/generatorSettings.ts';
import { createGenerationRequest } from '../../support/generation.ts';
import {
  AI_PROVIDERS,
  createExplanationReply,
  createFormulaReply,
  startMockAiProvider,
} from '../../support/mockAiProvider.ts';

const DESCRIPTION = 'sum B where A is Confidential';
const NO_FEEDBACK = { pastedDiagnostics: [], failedAttempts: [] };
const FORMULA_REPLY = createFormulaReply('=SUM(B:B)');

function listSchemas(schema) {
  const children = [
    ...Object.values(schema.properties ?? {}),
    ...(schema.anyOf ?? []),
    schema.items,
  ];
  return [schema, ...children.filter(Boolean).flatMap(listSchemas)];
}

describe.each(AI_PROVIDERS)('%s', (providerName) => {
  async function startGenerator(...replies) {
    const provider = await startMockAiProvider();
    onTestFinished(provider.stopServer);
    provider.queueReplies(...replies);
    const settings = readGeneratorSettings(provider.getEnvironment(providerName), {
      isProduction: true,
    });
    const generator = createAiGenerator(settings);
    const controller = new AbortController();
    const request = createGenerationRequest({
      description: DESCRIPTION,
      abortSignal: controller.signal,
    });
    return {
      calls: provider.calls,
      request,
      controller,
      generateFormula: () => generator.generateFormula(request, NO_FEEDBACK),
      explainFormula: (formula) =>
        generator.explainFormula({ ...request, formula, language: 'pl' }),
    };
  }

  test('returns the formula after one reserved call', async () => {
    const { generateFormula, request, calls } = await startGenerator(FORMULA_REPLY);
    expect(await generateFormula()).toMatchObject({ status: 'answered', formula: '=SUM(B:B)' });
    expect(calls).toHaveLength(1);
    expect(request.reserveAiCall).toHaveBeenCalledOnce();
  });

  test('sends no user id, storage request or sampling parameter', async () => {
    const { generateFormula, calls } = await startGenerator(FORMULA_REPLY);
    await generateFormula();
    const expectedKeys = {
      openai: ['max_completion_tokens', 'messages', 'model', 'response_format', 'store'],
      anthropic: ['max_tokens', 'messages', 'model', 'output_config', 'system'],
      'openai-compatible': ['max_tokens', 'messages', 'model', 'response_format'],
    };
    expect(Object.keys(calls[0].body).sort()).toEqual(expectedKeys[providerName]);
    expect(calls[0].body.store).toBeFalsy();
  });

  test('sends schemas with no optional key, record or bound', async () => {
    const { generateFormula, explainFormula, calls } = await startGenerator(
      FORMULA_REPLY,
      createExplanationReply,
    );
    await generateFormula();
    await explainFormula('=SUM(B:B)');

    const schemas = calls
      .map(({ body }) => (body.response_format?.json_schema ?? body.output_config.format).schema)
      .flatMap(listSchemas);
    const keywords = [
      '$schema',
      'type',
      'enum',
      'anyOf',
      'items',
      'properties',
      'required',
      'additionalProperties',
    ];
    expect(keywords).toEqual(expect.arrayContaining(schemas.flatMap(Object.keys)));
    for (const schema of schemas.filter(({ type }) => type === 'object')) {
      expect(schema.additionalProperties).toBe(false);
      expect(schema.required).toEqual(Object.keys(schema.properties));
    }
  });

  test("maps the provider's refusal to a refusal", async () => {
    const { generateFormula } = await startGenerator({ fault: 'refusal' });
    expect(await generateFormula()).toEqual({ status: 'refused', details: {} });
  });

  test.each([
    ['truncated output', [{ fault: 'truncation' }]],
    ['output that is not JSON', [{ text: `I cannot ${DESCRIPTION}` }]],
    ['empty output', [{ text: '' }]],
    ['JSON of another shape', [{ output: { formula: DESCRIPTION } }]],
    ['status 401', [{ status: 401 }]],
    ['status 200 with an error body', [{ status: 200 }]],
    ['status 429 twice', [{ status: 429 }, { status: 429 }]],
    ['status 500 and 529', [{ status: 500 }, { status: 529 }]],
  ])('fails on %s with an error that holds no user text', async (_, replies) => {
    const { generateFormula, calls } = await startGenerator(...replies);
    const error = await generateFormula().catch((reason) => reason);
    expect(error).toMatchObject({ name: 'GenerationError', code: 'generation_failed' });
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('Confidential');
    expect(calls).toHaveLength(replies.length);
  });

  test.each([{ status: 429 }, { status: 503 }, { fault: 'disconnect' }])(
    'reserves a call for the retry after %j',
    async (reply) => {
      const { generateFormula, request } = await startGenerator(reply, FORMULA_REPLY);
      expect(await generateFormula()).toMatchObject({ status: 'answered' });
      expect(request.reserveAiCall).toHaveBeenCalledTimes(2);
    },
  );

  test.each([0, 1])(
    'stops with the rejection of reserveAiCall after %i calls',
    async (callCount) => {
      const { generateFormula, request, calls } = await startGenerator(
        { status: 500 },
        FORMULA_REPLY,
      );
      const limitError = new Error('limit reached');
      request.reserveAiCall.mockImplementation(async () => {
        if (calls.length === callCount) throw limitError;
      });
      await expect(generateFormula()).rejects.toBe(limitError);
      expect(calls).toHaveLength(callCount);
    },
  );

  test.each(['silence', 'stall'])('times out on %s', async (fault) => {
    const { generateFormula, controller, calls } = await startGenerator({ fault });
    const result = generateFormula();
    await vi.waitUntil(() => calls.length === 1, 10_000);
    controller.abort();
    await expect(result).rejects.toMatchObject({ code: 'generation_timeout' });
  });

  test('makes no call after the deadline', async () => {
    const { generateFormula, controller, request } = await startGenerator(FORMULA_REPLY);
    controller.abort();
    await expect(generateFormula()).rejects.toMatchObject({ code: 'generation_timeout' });
    expect(request.reserveAiCall).not.toHaveBeenCalled();
  });

  test("explains from the formula alone, in the user's language", async () => {
    const { explainFormula, calls } = await startGenerator(createExplanationReply);
    expect(await explainFormula('=ROUND(SUM(B:B),0)')).toEqual([
      { sourceRange: { start: 7, end: 15 }, text: 'Step 1.' },
      { sourceRange: { start: 1, end: 18 }, text: 'Step 2.' },
    ]);
    expect(calls[0].input).toEqual({
      program: 'Excel',
      language: 'Polish',
      formula: '=ROUND(SUM(B:B),0)',
      parts: [
        { partNumber: 1, text: 'SUM(B:B)' },
        { partNumber: 2, text: 'ROUND(SUM(B:B),0)' },
      ],
    });
  });

  test.each([
    ['a missing step', { output: { steps: [{ partNumber: 2, text: 'Rounds it.' }] } }],
    ['a refusal', { fault: 'refusal' }],
  ])('an explanation fails on %s', async (_, reply) => {
    const { explainFormula } = await startGenerator(reply);
    await expect(explainFormula('=ROUND(SUM(B:B),0)')).rejects.toMatchObject({
      code: 'generation_failed',
    });
  });
});
