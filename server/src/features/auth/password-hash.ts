import { hash, verify } from '@node-rs/argon2';

const ARGON2ID_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2 };

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2ID_OPTIONS);
}

/** Takes equally long when `passwordHash` is null, so that the response time does not reveal unknown addresses. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
