import { z } from 'zod';

interface LengthConstraints {
  minLength?: number;
  maxLength: number;
}

/** Returns the schema of a trimmed text field, from the API's generated `constraints`. */
export function createTextSchema(
  { minLength = 0, maxLength }: LengthConstraints,
  emptyMessage?: string,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength, emptyMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Catches typing errors only. The server decides which addresses are valid. */
export const emailSchema = z
  .string()
  .trim()
  .regex(/^\S+@\S+\.\S+$/, 'Enter a valid email address.');
