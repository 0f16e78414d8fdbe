import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createEmulatorConfig } from './createEmulatorConfig.js';
import { PROJECT_ID } from './ports.js';
import { getExportDirectory } from './restoreSessions.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // Skips the CLI's look-up of the latest firebase-functions version.
  npm_config_offline: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The emulator starts one process for each concurrent call.
  FUNCTIONS_EMULATOR_PARALLEL: '8',
};

function getPersistenceArguments(dataDirectory) {
  if (!dataDirectory) {
    return [];
  }
  const exportDirectory = getExportDirectory(dataDirectory);
  const hasExport = existsSync(path.join(exportDirectory, 'firebase-export-metadata.json'));
  return [
    `--export-on-exit=${exportDirectory}`,
    ...(hasExport ? [`--import=${exportDirectory}`] : []),
  ];
}

function waitUntilReady(cliProcess) {
  return new Promise((resolve, reject) => {
    createInterface({ input: cliProcess.stdout }).on('line', (line) => {
      if (line.includes(READY_MESSAGE)) {
        resolve();
      } else if (line.includes(LOAD_FAILURE_MESSAGE)) {
        reject(new Error(LOAD_FAILURE_MESSAGE));
      }
    });
    cliProcess.once('error', reject);
    cliProcess.once('close', (exitCode) => reject(new Error(`exitCode=${exitCode}`)));
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators. With `dataDirectory`, they load their data
 * from it and save to it in `stop`. Their output goes to `emulators-<hub port>.log`.
 */
export async function startEmulators({ host, ports, dataDirectory, functionsSource, environment }) {
  // The CLI takes ports only from a config file, whose directory becomes the project root.
  const configPath = path.join(ROOT_DIRECTORY, `firebase-${ports.hub}.local`);
  const logPath = path.join(ROOT_DIRECTORY, `emulators-${ports.hub}.log`);
  await writeFile(
    configPath,
    JSON.stringify(createEmulatorConfig({ host, ports, functionsSource })),
  );
  // The CLI finds its hub through one file per project in TMPDIR, which backends must not share.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'kenlet-'));
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
  }

  const cliArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${configPath}`,
    ...getPersistenceArguments(dataDirectory),
  ];
  const cliProcess = spawn('firebase', cliArguments, {
    cwd: temporaryDirectory,
    env: { ...process.env, ...CLI_ENVIRONMENT, ...environment, TMPDIR: temporaryDirectory },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Keeps the terminal's Ctrl-C from the CLI, which skips the export on a second SIGINT.
    detached: true,
  });
  const logStream = createWriteStream(logPath);
  cliProcess.stdout.pipe(logStream, { end: false });
  cliProcess.stderr.pipe(logStream, { end: false });

  async function stop() {
    if (cliProcess.kill('SIGINT')) {
      await once(cliProcess, 'exit');
    }
    await rm(configPath, { force: true });
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  try {
    await waitUntilReady(cliProcess);
  } catch (error) {
    await stop();
    throw new Error(`The emulators did not start (${error.message}). See ${logPath}.`, {
      cause: error,
    });
  }
  return { stop };
}
