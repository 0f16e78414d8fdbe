import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const MIN_NODE_VERSION = '20.19.4';
const COMMANDS = [
  { name: 'Java', command: 'java', versionFlag: '-version', minVersion: '11' },
  { name: 'The Firebase CLI', command: 'firebase', versionFlag: '--version', minVersion: '14' },
];
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MAC_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function assertMinVersion(name, version, minVersion) {
  if (version.localeCompare(minVersion, 'en', { numeric: true }) < 0) {
    throw new Error(`${name} ${version} is too old. Install version ${minVersion} or newer.`);
  }
}

function assertCommand({ name, command, versionFlag, minVersion }, environment) {
  const { status, stdout, stderr } = spawnSync(command, [versionFlag], {
    encoding: 'utf8',
    env: { ...environment, NO_UPDATE_NOTIFIER: '1' },
  });
  // Java prints its version to stderr, in quotes, after any notice about its options.
  const version = `${stdout}\n${stderr}`.match(/(?:^|version ")(\d[\d.]*)/m)?.[1];
  if (status !== 0 || !version) {
    throw new Error(`${name} ${minVersion} or newer is missing: "${command}" is not on PATH.`);
  }
  assertMinVersion(name, version, minVersion);
}

/** Returns CHROMIUM_PATH if it is set, otherwise the installed Chromium or Chrome. */
export function findChromiumPath(environment = process.env) {
  const pathsOnPath = environment.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
  );
  const candidatePaths = environment.CHROMIUM_PATH
    ? [environment.CHROMIUM_PATH]
    : [...pathsOnPath, ...MAC_CHROMIUM_PATHS];
  const chromiumPath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!chromiumPath) {
    throw new Error('Chromium is missing: put it on PATH, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

/** Throws a one-line error for the first prerequisite that is missing or too old. */
export function assertPrerequisites(environment = process.env) {
  assertMinVersion('Node', process.versions.node, MIN_NODE_VERSION);
  COMMANDS.forEach((command) => assertCommand(command, environment));
  findChromiumPath(environment);
}
