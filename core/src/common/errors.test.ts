import { assert, expect, it } from 'vitest';
import { z } from 'zod';

import { createValidationError } from './errors';

it('keeps the first validation message of each field', () => {
  const schema = z.object({
    title: z
      .string()
      .min(3, 'Too short.')
      .regex(/^[A-Z]/, 'Not capitalized.'),
    items: z.array(z.object({ grams: z.int('Not an integer.') })),
  });
  const { error } = schema.safeParse({ title: 'a', items: [{ grams: 1.5 }] });
  assert(error);

  expect(createValidationError(error)).toMatchObject({
    code: 'invalid_request',
    message: 'Too short.',
    details: { fieldErrors: { title: 'Too short.', 'items.0.grams': 'Not an integer.' } },
  });
});
