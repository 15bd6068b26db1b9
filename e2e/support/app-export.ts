import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from '../../scripts/expo-environment';

const EXPORTS_DIRECTORY = path.resolve('.cache/web-exports');
const SOURCE_DIRECTORIES = ['app', 'assets', 'dev', 'lib', 'modules'];
const CONFIG_FILES = ['app.json', 'babel.config.js', 'package-lock.json'];
const IGNORED_FILE_PATTERN = /\.test\.tsx?$|\/\.expo\/|\/testing\//;

function hashSources(): string {
  const sourceFiles = SOURCE_DIRECTORIES.filter((directory) => existsSync(directory))
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => !IGNORED_FILE_PATTERN.test(file));
  const hash = createHash('sha256');
  for (const file of [...CONFIG_FILES, ...sourceFiles.sort()]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Exports the dev entry for the web unless its sources are unchanged, and returns the directory. */
export function exportApp(): string {
  const outputDirectory = path.join(EXPORTS_DIRECTORY, hashSources());
  if (!existsSync(outputDirectory)) {
    console.log('Exporting the app for the browser...');
    rmSync(EXPORTS_DIRECTORY, { recursive: true, force: true });
    const partialDirectory = `${outputDirectory}-partial`;
    execFileSync(
      'npx',
      ['expo', 'export', '--platform=web', '--no-minify', '--output-dir', partialDirectory, 'dev'],
      { env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio: ['ignore', 'pipe', 'inherit'] },
    );
    renameSync(partialDirectory, outputDirectory);
  }
  return outputDirectory;
}
