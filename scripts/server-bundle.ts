import { readFile } from 'node:fs/promises';
import { type } from '@wind-band/contract/schema';
import { build } from 'esbuild';

const PackageManifest = type({ dependencies: 'object' });

/** Bundles the server's entry points into server/dist. Returns the paths of the bundled source files. */
export async function bundleServer(): Promise<string[]> {
  const { dependencies } = PackageManifest.assert(JSON.parse(await readFile('server/package.json', 'utf8')));
  const { metafile } = await build({
    entryPoints: ['server/src/main.ts', 'server/src/admin.ts', 'server/src/renderers/*.ts'],
    outdir: 'server/dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    charset: 'utf8',
    external: Object.keys(dependencies).filter((name) => name !== '@wind-band/contract'),
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
