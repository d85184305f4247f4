import type { z } from 'zod';

/** A mistake in an argument or a file. Its message tells the administrator what to correct. */
export class InputError extends Error {}

/** Parses `input` with `schema`, or throws an `InputError` that names each invalid property. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => [...path, message].join(': '));
  throw new InputError(messages.join('\n'));
}
