import { z } from 'zod';

import { emailSchema } from '@/utils/validation';

export function splitEmailList(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

/** Addresses separated by commas, semicolons, spaces or line breaks. */
export const emailListSchema = z.string().superRefine((text, context) => {
  const emails = splitEmailList(text);
  const invalidEmail = emails.find((email) => !emailSchema.safeParse(email).success);
  if (emails.length === 0) context.addIssue('Enter at least one email address.');
  if (invalidEmail) context.addIssue(`“${invalidEmail}” isn’t a valid email address.`);
});
