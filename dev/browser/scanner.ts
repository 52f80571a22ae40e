import type { Scanner } from '@wind-band/app/src/ports/scanner';

export function createBrowserScanner(): Scanner {
  return {};
}
