import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertPrerequisites } from '../../../dev/run/prerequisites.js';

const INSTALLED_COMMANDS = {
  java: `echo 'openjdk version "17.0.15" 2025-04-15' >&2`,
  firebase: 'echo 14.27.0',
  chromium: 'true',
};
let binDirectory;

/** `commands` maps a name to a shell command, or to null for a missing program. */
function createEnvironment(commands) {
  for (const [name, script] of Object.entries({ ...INSTALLED_COMMANDS, ...commands })) {
    if (script) {
      writeFileSync(path.join(binDirectory, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
    }
  }
  return { PATH: binDirectory, CHROMIUM_PATH: path.join(binDirectory, 'chromium') };
}

beforeEach(() => {
  binDirectory = mkdtempSync(path.join(tmpdir(), 'kenlet-bin-'));
});

afterEach(() => rmSync(binDirectory, { recursive: true }));

test('accepts a complete installation', () => {
  expect(() => assertPrerequisites(createEnvironment({}))).not.toThrow();
});

test.each([
  [{ java: null }, /^Java 11 or newer is missing/],
  [{ java: `echo 'java version "1.8.0_392"' >&2` }, /^Java 1.8.0 is too old/],
  [{ firebase: null }, /^The Firebase CLI 14 or newer is missing/],
  [{ firebase: 'echo 9.23.0' }, /^The Firebase CLI 9.23.0 is too old/],
  [{ chromium: null }, /^Chromium is missing/],
])('names the problem of %j', (commands, expectedMessage) => {
  expect(() => assertPrerequisites(createEnvironment(commands))).toThrow(expectedMessage);
});
