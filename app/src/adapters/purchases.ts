import type { Purchases } from '../ports/purchases';

export function createNativePurchases(): Purchases {
  return {};
}
