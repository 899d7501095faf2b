/** Builds the Android and iOS release bundles as Hermes bytecode, and prints their sizes. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const PLATFORMS = ['android', 'ios'];
const NON_RELEASE_SOURCE = /apps\/mobile\/(dev|e2e|test)\//;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1024 / 1024).toFixed(2)} MB`;
}

function inspectBundle(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find(name => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} contains no Hermes bytecode`);

  const bundlePath = path.join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.some(source => source.endsWith('apps/mobile/index.js'))) {
    throw new Error(`The ${platform} source map does not list apps/mobile/index.js`);
  }
  const forbiddenSources = sources.filter(source => NON_RELEASE_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}`);
  }

  const bytecode = readFileSync(bundlePath);
  const sizes = [bytecode, gzipSync(bytecode)].map(content => formatMegabytes(content.length));
  return `| ${platform} | ${sources.length} | ${sizes.join(' | ')} |`;
}

const platformOptions = PLATFORMS.flatMap(platform => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  }
);
console.log('| Platform | Modules | Bytecode | Gzipped |\n| --- | --- | --- | --- |');
console.log(PLATFORMS.map(inspectBundle).join('\n'));
