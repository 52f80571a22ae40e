import { createHmac, randomInt } from 'node:crypto';

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** The hash is keyed, because a plain hash of six digits is reversed in a million tries. */
export function hashCode(secret: string, challengeId: string, code: string): string {
  return createHmac('sha256', secret).update(`email-code:${challengeId}:${code}`).digest('base64url');
}
