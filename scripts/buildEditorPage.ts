/** Bundles `src/editor/webview/` and its fonts into one HTML string. */
import { buildSync } from 'esbuild';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const editorDirectory = path.join(__dirname, '../src/editor');

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

/** esbuild escapes `</script` and `</style`, so the result can be inlined. */
function bundleFile(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(editorDirectory, 'webview', fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome90'],
    loader: { '.ttf': 'dataurl' },
  });
  return outputFiles[0].text;
}

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${bundleFile('page.css')}</style>
</head>
<body id="page"><script>${bundleFile('main.ts')}</script></body>
</html>`;

writeFileSync(
  path.join(editorDirectory, 'editorPage.generated.ts'),
  `export const editorPageHtml: string = ${JSON.stringify(html)};\n`,
);
