import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

// Builds the self-contained page that shows PDFs in a WebView. Metro bundles it as an asset.

const { resolve } = createRequire(import.meta.url);
const OUTPUT_DIRECTORY = new URL('../assets/generated/', import.meta.url);

// Scanners commonly write JBIG2 and CCITT images, and some write JPEG 2000.
const DECODER_FILES = ['jbig2.wasm', 'openjpeg.wasm'];

const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src blob: data:; font-src data:";

function renderScript(path) {
  const source = readFileSync(resolve(path), 'utf8').replace(/<(\/script|!--)/gi, '\\x3C$1');
  return `<script type="module">${source}</script>`;
}

function renderDecoder(fileName) {
  return `<script type="text/plain" id="${fileName}">${readFileSync(resolve(`pdfjs-dist/wasm/${fileName}`), 'base64')}</script>`;
}

const page = `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<style>
body { margin: 0; }
main { box-sizing: border-box; padding: 12px 12px 0; }
section { margin-bottom: 12px; background: white; box-shadow: 0 1px 4px rgba(0, 0, 0, 0.25); }
p { margin: 0; padding: 48px 24px; font: 1rem/1.5 system-ui, sans-serif; text-align: center; }
canvas { display: block; width: 100%; }
</style></head><body><main></main>
${DECODER_FILES.map(renderDecoder).join('\n')}
${renderScript('pdfjs-dist/legacy/build/pdf.worker.min.mjs')}
${renderScript('pdfjs-dist/legacy/build/pdf.min.mjs')}
${renderScript('../src/pdfViewer/viewer.js')}
</body></html>`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(new URL('pdfViewer.html', OUTPUT_DIRECTORY), page);
