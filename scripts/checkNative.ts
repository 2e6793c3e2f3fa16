/** Checks everything about the phone builds that needs neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import packageJson from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type PlatformName = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'build/native';
const TEST_LOGIN_DOMAIN = 'sceneway.test';
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<PlatformName, object | null> } | undefined
  >;
}

function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}

/** Bundles `entryFile` as a release build does and returns the bundle's path. */
function createBundle(entryFile: string, platform: PlatformName): string {
  const bundlePath = path.join(
    OUTPUT_DIRECTORY,
    `${path.parse(entryFile).name}.${platform}.js`,
  );
  runCommand('react-native', [
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function assertNoDevCode(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const devSources = sources.filter(source =>
    source.startsWith(path.resolve('dev') + path.sep),
  );
  if (devSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules: ${devSources.join(', ')}`,
    );
  }
  if (readFileSync(bundlePath, 'utf8').includes(TEST_LOGIN_DOMAIN)) {
    throw new Error(`${bundlePath} contains a test login.`);
  }
}

function compileBytecode(bundlePath: string): void {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`,
  );
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join('node_modules', packageName);
  return (
    existsSync(path.join(directory, 'android')) &&
    readdirSync(directory).some(name => name.endsWith('.podspec'))
  );
}

function assertAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(
    runCommand('react-native', ['config']),
  );
  const nativePackages = Object.keys(packageJson.dependencies).filter(
    hasNativeCode,
  );
  for (const name of nativePackages) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}.`);
      }
    }
  }
  console.log(
    `Autolinked on both platforms: ${nativePackages.length} packages`,
  );
}

function runCodegen(platform: PlatformName): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  console.log(`Generated the native interfaces for ${platform}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
assertAutolinking();
for (const platform of PLATFORMS) {
  runCodegen(platform);
  const bundlePath = createBundle('index.js', platform);
  assertNoDevCode(bundlePath);
  compileBytecode(bundlePath);
}
console.log(
  `Bundled the debug entry point: ${createBundle('dev/phone.tsx', 'android')}`,
);
