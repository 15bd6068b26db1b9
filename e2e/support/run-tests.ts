// Runs the given end-to-end test files, or all of them. Options such as --test-name-pattern=...
// go to Node's test runner.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { exportApp } from './app-export';

const commandArguments = process.argv.slice(2);
const options = commandArguments.filter((argument) => argument.startsWith('--'));
const selectedFiles = commandArguments.filter((argument) => !argument.startsWith('--'));
const allFiles = readdirSync('e2e')
  .filter((name) => name.endsWith('.test.ts'))
  .map((name) => `e2e/${name}`);

const { status } = spawnSync(
  process.execPath,
  [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=2',
    ...options,
    ...(selectedFiles.length > 0 ? selectedFiles : allFiles),
  ],
  { stdio: 'inherit', env: { ...process.env, GARITA_APP_EXPORT: exportApp() } },
);
process.exitCode = status ?? 1;
