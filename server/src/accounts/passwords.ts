import { hash, verify } from '@node-rs/argon2';

/** Keyboards encode an accented letter as one code point or as two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses Argon2id with the library's default cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Computes one hash even when `passwordHash` is null, so the duration does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
