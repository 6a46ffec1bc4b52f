import { once } from 'node:events';
import { copyFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import serveStatic from 'serve-static';
import { LOOPBACK_HOST } from '../profiles.js';
import { ROOT_DIRECTORY, runProcess, SetupError } from './processes.js';

/** Serves the QR decoder locally, so that scanning in the preview needs no internet. */
export function copyScannerDecoder() {
  const decoderPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  copyFileSync(decoderPath, join(ROOT_DIRECTORY, 'dev/public/zxing_reader.wasm'));
}

/** Builds the browser preview once and serves it on the profile's port. */
export async function servePreviewBuild(profile, addCleanup) {
  copyScannerDecoder();
  const outputDirectory = join(ROOT_DIRECTORY, 'dev/.local', `preview-${profile.name}`);
  const exitCode = await runProcess(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: join(ROOT_DIRECTORY, 'dev'), env: { EXPO_OFFLINE: '1' }, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  if (exitCode !== 0) throw new SetupError('The browser preview did not build.');
  const serveFile = serveStatic(outputDirectory);
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(profile.ports.preview, LOOPBACK_HOST), 'listening');
  addCleanup(() => server.close());
}
