// Builds the server and exports the iOS and Android bundles, fails if one holds development code, and prints their sizes.
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { type } from '@wind-band/contract/schema';
import { execa } from 'execa';
import { bundleServer } from './server-bundle';

const DEVELOPMENT_SOURCE_PATTERN = /^[./]*(dev|test|bench|scripts)\/|\.test\.tsx?$/;

const SourceMap = type({ sources: 'string[]' });

function requireProductionSources(bundleName: string, sourcePaths: string[]): void {
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
  if (developmentPaths.length > 0) throw new Error(`the ${bundleName} bundle contains ${developmentPaths.join(', ')}`);
  console.log(`${bundleName}: ${sourcePaths.length} modules, none from dev/ or test/`);
}

async function checkPhoneBundle(platform: 'ios' | 'android'): Promise<void> {
  const directory = `app/dist/_expo/static/js/${platform}`;
  const sourceMapName = (await readdir(directory)).find((fileName) => fileName.endsWith('.map'));
  if (sourceMapName === undefined) throw new Error(`directory=${directory} has no source map`);

  const { sources } = SourceMap.assert(JSON.parse(await readFile(path.join(directory, sourceMapName), 'utf8')));
  requireProductionSources(platform, sources);
  const { size } = await stat(path.join(directory, path.basename(sourceMapName, '.map')));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
}

requireProductionSources('server', await bundleServer());

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await execa('expo', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', ...bytecodeOptions], {
  cwd: 'app',
  preferLocal: true,
  stderr: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: 'https://windband.example' },
});
await checkPhoneBundle('ios');
await checkPhoneBundle('android');
