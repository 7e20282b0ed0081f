import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  BYTECODE_BUDGET_MB,
  getBytecodePath,
  getBytecodeSizeMb,
  PLATFORMS,
} from './release/bytecodeSize';
import { findDevelopmentSources } from './release/findDevelopmentSources';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
/** The flags that the Gradle and Xcode release builds pass, with warnings off. */
const HERMESC_FLAGS = ['-w', '-emit-binary', '-O', '-output-source-map'];

function bundleJavaScript(platform: string, bundlePath: string, sourceMapPath: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.ts',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--max-workers': '2',
  };
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export:embed', ...Object.entries(options).flat()],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

function assertReleaseSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const developmentSources = findDevelopmentSources(sources, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code:\n${developmentSources.join('\n')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const executable = HERMESC_BY_HOST[process.platform];
  if (!executable) throw new Error(`hermes-compiler has no hermesc for ${process.platform}`);

  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  execFileSync(
    path.join(packageDirectory, 'hermesc', executable),
    [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

for (const platform of PLATFORMS) {
  const bytecodePath = getBytecodePath(platform);
  const outputDirectory = path.dirname(bytecodePath);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  bundleJavaScript(platform, bundlePath, sourceMapPath);
  assertReleaseSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMb = getBytecodeSizeMb(platform);
  console.log(`${bytecodePath}: ${sizeMb.toFixed(2)} MB (budget ${BYTECODE_BUDGET_MB} MB)`);
  if (sizeMb > BYTECODE_BUDGET_MB) process.exitCode = 1;
}
