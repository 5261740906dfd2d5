/** Bundles src/webview into self-contained HTML pages. `npm ci` runs it. */
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type BuildOptions, buildSync } from 'esbuild';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src/webview');
const OUTPUT_PATH = path.resolve(__dirname, '../src/screens/viewer/webview-pages.generated.json');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

/** The phone's fonts stand in for the other standard PDF fonts. */
function readPdfResources(): Record<string, string> {
  const characterMaps = readdirSync(path.join(PDFJS_DIRECTORY, 'cmaps')).filter((name) =>
    name.endsWith('.bcmap'),
  );
  const resourcePaths = [
    ...characterMaps.map((name) => `cmaps/${name}`),
    'standard_fonts/FoxitDingbats.pfb',
    'standard_fonts/FoxitSymbol.pfb',
    'wasm/jbig2.wasm',
    'wasm/openjpeg.wasm',
  ];
  return Object.fromEntries(
    resourcePaths.map((resourcePath) => [
      path.basename(resourcePath),
      readFileSync(path.join(PDFJS_DIRECTORY, resourcePath), 'base64'),
    ]),
  );
}

function bundleFile(fileName: string, define?: BuildOptions['define']): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(SOURCE_DIRECTORY, fileName)],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    target: ['safari16.4', 'chrome110'],
    loader: { '.ttf': 'dataurl', '.woff2': 'dataurl' },
    define,
  });
  return outputFiles.map((file) => file.text).join('');
}

function buildPage(name: string, define?: BuildOptions['define']): string {
  // After `<!--`, an HTML parser can miss the end tag of the script element.
  const script = bundleFile(`${name}-entry.ts`, define).replaceAll('<!--', '\\x3C!--');
  // Only this script runs, and nothing is loaded from the network.
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>${bundleFile(`${name}.css`)}</style>
</head>
<body><script type="module">${script}</script></body>
</html>`;
}

const pages = {
  document: buildPage('document'),
  pdf: buildPage('pdf', { PDF_RESOURCES: JSON.stringify(readPdfResources()) }),
};
writeFileSync(OUTPUT_PATH, JSON.stringify(pages));
