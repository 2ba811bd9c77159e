/** `message` is logged, so it never contains a description, a formula or provider output. */
export class GenerationError extends Error {
  override readonly name = 'GenerationError';

  constructor(
    readonly code: 'generation_failed' | 'generation_timeout',
    message: string,
  ) {
    super(message);
  }
}
