/** Bundles an entry module as a release build does, and runs it on the Hermes VM. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Metro from 'metro';

import { type HostData, RESULT_PREFIX } from './protocol';

export interface HermesJob {
  /** A module that calls `runHermesJob` from ./host. */
  entryPath: string;
  /** A JSON value for the entry. */
  input?: unknown;
  /** The files under assets/ that the entry reads. The VM has no file access. */
  assetPaths?: readonly string[];
}

const projectDirectory = path.join(__dirname, '../..');
const VM_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

async function buildBundle(entryPath: string): Promise<string> {
  const config = Metro.mergeConfig(
    await Metro.loadConfig({ cwd: projectDirectory }),
    {
      reporter: { update() {} },
      // React Native's own start-up code needs native modules.
      serializer: { getModulesRunBeforeMainModule: () => [] },
    },
  );
  const { code } = await Metro.runBuild(config, {
    entry: entryPath,
    platform: 'android',
    dev: false,
    minify: false,
  });
  return code;
}

function readAssets(assetPaths: readonly string[]): HostData['assets'] {
  return Object.fromEntries(
    assetPaths.map(assetPath => [
      assetPath,
      readFileSync(path.join(projectDirectory, 'assets', assetPath), 'base64'),
    ]),
  );
}

function runProgram(program: string): string {
  const vmPath = path.join(
    projectDirectory,
    'node_modules/hermes-engine-cli',
    VM_DIRECTORIES[process.platform],
    'hermes',
  );
  const directory = mkdtempSync(path.join(tmpdir(), 'sceneway-hermes-'));
  try {
    const programPath = path.join(directory, 'program.js');
    writeFileSync(programPath, program);
    return execFileSync(vmPath, ['-O', '-w', programPath], {
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Resolves to the JSON value that the entry's job returns. */
export async function runOnHermes<Result>({
  entryPath,
  input = null,
  assetPaths = [],
}: HermesJob): Promise<Result> {
  const hostData: HostData = { input, assets: readAssets(assetPaths) };
  const output = runProgram(
    [
      readFileSync(path.join(__dirname, 'polyfills.js'), 'utf8'),
      `globalThis.hermesHostData = ${JSON.stringify(hostData)};`,
      await buildBundle(entryPath),
    ].join('\n'),
  );
  const resultLine = output
    .split('\n')
    .find(line => line.startsWith(RESULT_PREFIX));
  if (!resultLine) {
    throw new Error(`${entryPath} returned no result on Hermes:\n${output}`);
  }
  return JSON.parse(resultLine.slice(RESULT_PREFIX.length));
}
