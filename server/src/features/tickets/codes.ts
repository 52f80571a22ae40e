import { randomBytes } from 'node:crypto';
import { SecretCode } from '@wind-band/contract/tickets';

export function generateSecretCode(): string {
  return randomBytes(16).toString('hex');
}

/** Returns the code in a ticket's URL or a bare code, and null for any other text. */
export function parseTicketCode(scannedText: string): string | null {
  const code = scannedText.split('/tickets/').at(-1);
  return SecretCode.allows(code) ? code : null;
}
