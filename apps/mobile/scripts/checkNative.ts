/** Runs the steps of a native build that need only Node: autolinking and codegen. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../package.json';

type Platform = 'android' | 'ios';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const PACKAGE_DIRECTORY = path.resolve(APP_DIRECTORY, '../../node_modules');
const LOCAL_MODULES = readdirSync(path.join(APP_DIRECTORY, 'modules'));

function runNodeScript(modulePath: string, ...scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(modulePath), ...scriptArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

function runAutolinking<Output>(command: string, platform: string): Output {
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', command, '--json', '--platform', platform)
  );
}

function listLinkedPackages(platform: Platform): Set<string> {
  const config = runAutolinking<{ dependencies: object }>('react-native-config', platform);
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    expoPlatform
  );
  return new Set([
    ...Object.keys(config.dependencies),
    ...modules.map(module => module.packageName),
  ]);
}

function checkAutolinking(platform: Platform): number {
  const linkedPackages = listLinkedPackages(platform);
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(path.join(PACKAGE_DIRECTORY, name, platform))
  );
  const missingPackages = [...nativePackages, ...LOCAL_MODULES].filter(
    name => !linkedPackages.has(name)
  );
  if (missingPackages.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${missingPackages.join(', ')}`);
  }
  return linkedPackages.size;
}

function checkCodegen(platform: Platform): number {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'octavo-codegen-'));
  try {
    runNodeScript(
      'react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', APP_DIRECTORY, '--targetPlatform', platform, '--outputPath', outputDirectory]
    );
    const fileCount = readdirSync(outputDirectory, { recursive: true }).length;
    if (fileCount === 0) throw new Error(`Codegen for ${platform} wrote no files`);
    return fileCount;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

for (const platform of ['android', 'ios'] as const) {
  const packageCount = checkAutolinking(platform);
  console.log(
    `${platform}: ${packageCount} packages linked, ${checkCodegen(platform)} codegen entries`
  );
}
