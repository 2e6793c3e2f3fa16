import { transformAsync } from '@babel/core';
import { context, type BuildOptions, type Plugin } from 'esbuild';
import { cp, readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { projectDirectory } from './paths';

interface PreviewOptions {
  apiUrl: string;
  port: number;
  outputDirectory: string;
  /** `development` rebuilds on each reload; `production` builds once, with React's release build. */
  mode: 'development' | 'production';
}

const ANIMATION_IMPORT =
  /from 'react-native-(reanimated|gesture-handler)'|'worklet'/;

/** Applies the Babel plugin that the phone's bundle also uses for animation code. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  setup(build) {
    build.onLoad({ filter: /\.tsx?$/ }, async ({ path: filename }) => {
      const source = await readFile(filename, 'utf8');
      if (filename.includes('node_modules') || !ANIMATION_IMPORT.test(source)) {
        return undefined;
      }
      const isTSX = filename.endsWith('x');
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        plugins: [
          ['@babel/plugin-syntax-typescript', { isTSX }],
          'react-native-worklets/plugin',
        ],
      });
      return { contents: result?.code ?? source, loader: isTSX ? 'tsx' : 'ts' };
    });
  },
};

function getBuildOptions({
  apiUrl,
  outputDirectory,
  mode,
}: PreviewOptions): BuildOptions {
  return {
    absWorkingDir: projectDirectory,
    entryPoints: ['dev/preview.tsx'],
    outdir: outputDirectory,
    bundle: true,
    sourcemap: mode === 'development',
    logLevel: 'error',
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    // Libraries ship their browser implementation as `.web.js`, some with JSX.
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: { '.js': 'jsx', '.png': 'dataurl' },
    plugins: [workletsPlugin],
    banner: { js: 'globalThis.process = { env: {} };' },
    define: {
      global: 'globalThis',
      __DEV__: String(mode === 'development'),
      'process.env.NODE_ENV': JSON.stringify(mode),
      PREVIEW_API_URL: JSON.stringify(apiUrl),
    },
  };
}

async function copyStaticFiles(outputDirectory: string): Promise<void> {
  const assetDirectory = path.join(projectDirectory, 'assets');
  await cp(path.join(projectDirectory, 'dev/preview'), outputDirectory, {
    recursive: true,
  });
  await cp(assetDirectory, path.join(outputDirectory, 'assets'), {
    recursive: true,
  });

  const assetUrls = (await readdir(assetDirectory, { recursive: true }))
    .filter(name => path.extname(name) !== '')
    .map(name => `/assets/${name}`);
  await writeFile(
    path.join(outputDirectory, 'assets.json'),
    JSON.stringify(assetUrls),
  );
}

/** Serves the preview on loopback. Returns the function that stops it. */
export async function startPreviewServer(
  options: PreviewOptions,
): Promise<() => Promise<void>> {
  await copyStaticFiles(options.outputDirectory);
  let server = await context(getBuildOptions(options));
  await server.rebuild();
  if (options.mode === 'production') {
    // A context with no entry point only serves the files that were just built.
    await server.dispose();
    server = await context({ logLevel: 'error' });
  }
  await server.serve({
    host: '127.0.0.1',
    port: options.port,
    servedir: options.outputDirectory,
  });
  return () => server.dispose();
}
