import {
  APICallError,
  type FlexibleSchema,
  generateText,
  NoObjectGeneratedError,
  Output,
  RetryError,
  wrapLanguageModel,
} from 'ai';
import { GenerationError } from '../GenerationError.ts';
import type { AiCallContext } from '../types.ts';
import type { ProviderModel } from './languageModel.ts';

/** Reasoning tokens count toward this limit. */
const MAX_OUTPUT_TOKEN_COUNT = 8000;
const MAX_RETRY_COUNT = 1;

interface StructuredPrompt<Reply> {
  /** Constant for a target, so that providers can cache it. It holds no user text. */
  instructions: string;
  /** Sent as one JSON document, whose string syntax no user text can escape from. */
  input: object;
  schema: FlexibleSchema<Reply>;
}

/** The SDK's errors hold the request and the reply, so only a name and a status are kept. */
function describeError(error: unknown): string {
  if (RetryError.isInstance(error)) return describeError(error.lastError);
  if (APICallError.isInstance(error)) return `${error.name}, status ${error.statusCode ?? 'none'}`;
  if (NoObjectGeneratedError.isInstance(error)) {
    return `${error.name}, finishReason ${error.finishReason}`;
  }
  return error instanceof Error ? error.name : typeof error;
}

/**
 * Resolves with null if the provider refuses. Throws GenerationError, or the rejection of
 * `reserveAiCall`.
 */
export async function requestStructuredOutput<Reply>(
  model: ProviderModel,
  { instructions, input, schema }: StructuredPrompt<Reply>,
  { abortSignal, reserveAiCall }: AiCallContext,
): Promise<Reply | null> {
  let reservationError: unknown;

  // The SDK's retries pass through the middleware too, so each HTTP call is reserved.
  const limitedModel = wrapLanguageModel({
    model,
    middleware: {
      specificationVersion: 'v3',
      async wrapGenerate({ doGenerate }) {
        abortSignal.throwIfAborted();
        await reserveAiCall().catch((error: unknown) => {
          reservationError = error;
          throw error;
        });
        return doGenerate();
      },
    },
  });

  try {
    const result = await generateText({
      model: limitedModel,
      system: {
        role: 'system',
        content: instructions,
        providerOptions: { anthropic: { cacheControl: { type: 'ephemeral' } } },
      },
      prompt: JSON.stringify(input),
      output: Output.object({ schema }),
      abortSignal,
      maxOutputTokens: MAX_OUTPUT_TOKEN_COUNT,
      maxRetries: MAX_RETRY_COUNT,
      providerOptions: { openai: { store: false } },
    });
    return result.finishReason === 'content-filter' ? null : result.output;
  } catch (error) {
    if (reservationError) throw reservationError;
    if (abortSignal.aborted) {
      throw new GenerationError('generation_timeout', 'The AI call did not end by the deadline');
    }
    if (NoObjectGeneratedError.isInstance(error) && error.finishReason === 'content-filter') {
      return null;
    }
    throw new GenerationError('generation_failed', `The AI call failed: ${describeError(error)}`);
  }
}
