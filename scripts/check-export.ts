// Exports the production app for iOS and Android, prints each size, and fails when an export is
// too large or contains development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from './expo-environment';

const OUTPUT_DIRECTORY = '.cache/production-export';
const MAX_EXPORT_BYTES = 7_700_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts)\/|^\/lib\/.*(testing\/|\.test\.)/;
const ENTRY_SOURCE = '/index.ts';

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson(file: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function sumFileSizes(files: Iterable<string>): number {
  return [...files].reduce(
    (sum, file) => sum + statSync(path.join(OUTPUT_DIRECTORY, file)).size,
    0,
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function checkPlatform(platform: string, { bundle, assets }: PlatformFiles): void {
  const bytecodeBytes = sumFileSizes([bundle]);
  const assetBytes = sumFileSizes(new Set(assets.map((asset) => asset.path)));
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(
    `${platform}: ${formatMegabytes(totalBytes)} (bytecode ${formatMegabytes(bytecodeBytes)}, assets ${formatMegabytes(assetBytes)})`,
  );

  const sources: string[] = readJson(`${bundle}.map`).sources;
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `The ${platform} source map lacks ${ENTRY_SOURCE}, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} export contains ${developmentSources.join(', ')}`);
  }
  if (totalBytes > MAX_EXPORT_BYTES) {
    throw new Error(`The ${platform} export exceeds ${formatMegabytes(MAX_EXPORT_BYTES)}`);
  }
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    OUTPUT_DIRECTORY,
    '--source-maps',
  ],
  {
    env: { ...process.env, ...EXPO_ENVIRONMENT, GARITA_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'pipe', 'inherit'],
  },
);

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  checkPlatform(platform, fileMetadata[platform]);
}
