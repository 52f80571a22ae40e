import type { Scanner } from '../ports/scanner';

export function createNativeScanner(): Scanner {
  return {};
}
