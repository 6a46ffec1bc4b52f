import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Exports the Android and iOS bundles to dist/, and fails if either contains a module from dev/.

const OUTPUT_DIRECTORY = 'dist';

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

// Metro caches inlined environment variables, so --clear keeps an earlier build's settings out of this one.
execFileSync(
  'npx',
  ['expo', 'export', '--clear', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

for (const platform of ['android', 'ios']) {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(bundleDirectory, sourceMapName), 'utf8'));
  if (!sources.includes('/src/App.jsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.jsx`);
  }
  const devSources = sources.filter((source) => /^\/(dev|tests|benchmarks)\//.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
