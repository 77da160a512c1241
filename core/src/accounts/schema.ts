import { z } from 'zod';

import { idSchema } from '../common';

/** The reply of every route that signs a player in. */
export const sessionSchema = z.object({
  token: z.string(),
  accountId: idSchema,
  /** Null for an account that signs in with Apple. */
  email: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;
