import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const READY_PATTERN = /Waiting on http/;

const EXPO_ENVIRONMENT = {
  // No Expo account, version check or download is involved.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_HAS_MODEL_SERVER: String(Boolean(process.env.MODEL_BASE_URL)),
};

function spawnExpo(entryName, cliArguments, { stdio, environment }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: fileURLToPath(new URL(`../${entryName}`, import.meta.url)),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });
}

/**
 * Starts Metro for the dev entry `entryName`. It bundles nothing until a client asks. Its output
 * is shown once it is ready, or if it fails to start. With `lanAddress`, phones can connect.
 */
export async function startMetro(entryName, { port, lanAddress, cliArguments = [] }) {
  const hostArgument = lanAddress ? '--lan' : '--localhost';
  const metro = spawnExpo(entryName, ['start', `--port=${port}`, hostArgument, ...cliArguments], {
    stdio: ['ignore', 'pipe', 'pipe'],
    environment: lanAddress && { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  });
  const exited = once(metro, 'exit');

  await new Promise((resolve, reject) => {
    const startupLines = [];
    let isReady = false;

    function handleLine(line) {
      if (isReady) {
        console.log(`[${entryName}] ${line}`);
      } else if (READY_PATTERN.test(line)) {
        isReady = true;
        resolve();
      } else {
        startupLines.push(line);
      }
    }

    createInterface({ input: metro.stdout }).on('line', handleLine);
    createInterface({ input: metro.stderr }).on('line', handleLine);
    metro.once('close', () => {
      reject(new Error(`Metro did not start for dev/${entryName}:\n${startupLines.join('\n')}`));
    });
  });

  return {
    name: `Metro for dev/${entryName}`,
    exited,
    async stop() {
      metro.kill();
      await exited;
    },
  };
}

export async function exportPreview(outputDirectory) {
  // Development mode keeps React's warnings, on which the flows fail.
  const cliArguments = [
    'export',
    '--platform=web',
    '--dev',
    '--no-minify',
    `--output-dir=${outputDirectory}`,
  ];
  const [exitCode] = await once(spawnExpo('preview', cliArguments, { stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) {
    throw new Error(`The export of dev/preview failed with exitCode=${exitCode}`);
  }
}
