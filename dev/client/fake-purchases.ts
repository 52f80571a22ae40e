import type { Purchases } from '@wind-band/app/src/ports/purchases';

export function createFakePurchases(standInUrl: string): Purchases {
  return {};
}
