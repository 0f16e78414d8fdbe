import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createTemporaryDirectory, PROJECT_DIRECTORY } from './releaseBuild.js';

const PRINT_EXPORTS = "console.log(Object.keys(await import('./index.js')).join())";

test('a copy of functions/ alone installs and loads', () => {
  const directory = createTemporaryDirectory();
  const options = { cwd: directory, encoding: 'utf8', stdio: 'pipe' };
  cpSync(path.join(PROJECT_DIRECTORY, 'functions'), directory, {
    recursive: true,
    filter: (source) => path.basename(source) !== 'node_modules',
  });

  execFileSync('npm', ['install', '--no-audit', '--no-fund', '--prefer-offline'], options);
  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', PRINT_EXPORTS],
    options,
  );

  assert.deepEqual(output.trim().split(','), [
    'analyze',
    'cancelAnalysis',
    'decodeVin',
    'getDeletionStatus',
    'getOrCreateAccount',
    'issueEmailCode',
    'processDeletionRequests',
    'requestDeletion',
    'translate',
    'verifyEmailCode',
    'verifyPurchase',
  ]);
});
