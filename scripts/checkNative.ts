import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

/** Each pattern captures the method names or selector parts that codegen declares. */
const BILLING_MODULES = [
  {
    generatedPath:
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeStoreBillingSpec.java',
    pattern: /abstract void (\w+\()/g,
    sourcePath: 'android/app/src/main/java/app/masthead/billing/StoreBillingModule.kt',
    prefix: 'override fun ',
  },
  {
    generatedPath: 'build/generated/ios/ReactCodegen/MastheadSpecs/MastheadSpecs.h',
    pattern: /^(?:- \(void\)| +)(?!setEventEmitterCallback)(\w+:\()/gm,
    sourcePath: 'ios/Masthead/Billing/RCTStoreBilling.mm',
    prefix: '',
  },
];

interface AutolinkingConfig {
  project: { android: unknown; ios: unknown };
  dependencies: Record<string, { platforms: { android: unknown; ios: unknown } }>;
}

function runNode(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], { encoding: 'utf8' });
}

function checkCodegen(outputDirectory: string): void {
  runNode(CODEGEN_SCRIPT, ['-p', '.', '-t', 'all', '-s', 'app', '-o', outputDirectory]);

  for (const { generatedPath, pattern, sourcePath, prefix } of BILLING_MODULES) {
    const generated = readFileSync(path.join(outputDirectory, generatedPath), 'utf8');
    const names = [...generated.matchAll(pattern)].map((match) => `${prefix}${match[1]}`);
    if (names.length === 0) throw new Error(`${generatedPath} declares no methods`);

    const source = readFileSync(sourcePath, 'utf8');
    const missingNames = names.filter((name) => !source.includes(name));
    if (missingNames.length > 0) throw new Error(`${sourcePath} lacks ${missingNames.join(', ')}`);
  }
  console.log('Codegen accepts the billing spec, and both modules name each of its methods.');
}

function checkAutolinking(): void {
  const config = JSON.parse(runNode(REACT_NATIVE_CLI, ['config'])) as AutolinkingConfig;
  if (!config.project.android || !config.project.ios) {
    throw new Error(`Autolinking needs both native projects: ${JSON.stringify(config.project)}`);
  }
  const libraries = Object.entries(config.dependencies);
  const unlinkedNames = libraries
    .filter(([, { platforms }]) => !platforms.android || !platforms.ios)
    .map(([name]) => name);
  if (unlinkedNames.length > 0) {
    throw new Error(`Not linked on both platforms: ${unlinkedNames.join(', ')}`);
  }
  console.log(`Autolinking finds ${libraries.length} libraries on both platforms.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'masthead-codegen-'));
try {
  checkCodegen(outputDirectory);
  checkAutolinking();
} finally {
  rmSync(outputDirectory, { recursive: true });
}
