import { createRequire } from 'node:module';
import path from 'node:path';

/** Returns the path of a file in an installed package, as seen from the entry point rather than the working directory. */
export function resolvePackageFile(specifier: string): string {
  return createRequire(path.resolve(process.argv[1] ?? 'package.json')).resolve(specifier);
}
