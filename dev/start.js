import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { assertPortsAvailable } from './backend/assertPortsAvailable.js';
import { getPorts, LOOPBACK_HOST } from './backend/ports.js';
import { startBackend } from './backend/startBackend.js';
import { copyBrowserLibraries } from './run/copyBrowserLibraries.js';
import { startMetro } from './run/expoCli.js';
import { findLanAddress } from './run/findLanAddress.js';
import { assertPrerequisites } from './run/prerequisites.js';
import { runServers } from './run/runServers.js';
import { startPrintServer } from './run/startPrintServer.js';

const ALL_INTERFACES_HOST = '0.0.0.0';
const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../.dev-data', import.meta.url));

const ports = getPorts();
let options;

function readOptions() {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean' },
      'data-directory': { type: 'string', default: DEFAULT_DATA_DIRECTORY },
    },
  });
  return {
    host: values.lan ? ALL_INTERFACES_HOST : LOOPBACK_HOST,
    lanAddress: values.lan ? findLanAddress() : undefined,
    dataDirectory: values['data-directory'],
  };
}

async function prepareStart() {
  options = readOptions();
  assertPrerequisites();
  await assertPortsAvailable(options.host, ports);
  await copyBrowserLibraries();
  console.log('Starting the emulators, the stand-in servers and Metro…');
}

function printInstructions() {
  const phoneInstruction = options.lanAddress
    ? `enter http://${options.lanAddress}:${ports.phone} in the development build`
    : 'restart with `npm run dev -- --lan`, then enter the address it prints in the development build';
  console.log(`
Kenlet is running. The first load takes a minute, while Metro bundles the app.

  Preview         http://${LOOPBACK_HOST}:${ports.preview}
  Control panel   click the note at the top of the preview; on a phone, shake it and choose Control panel
  Phone           ${phoneInstruction}
                  (docs/running-on-a-phone.md)
  AI answers      ${process.env.MODEL_BASE_URL ?? 'samples from the stand-in model; set MODEL_BASE_URL for a real one'}

Ctrl-C saves the emulators' data in ${options.dataDirectory} and stops everything.
`);
}

await runServers([
  prepareStart,
  () => startBackend({ host: options.host, dataDirectory: options.dataDirectory }),
  () => startPrintServer(ports.printer),
  () => startMetro('preview', { port: ports.preview }),
  () =>
    startMetro('phone', {
      port: ports.phone,
      lanAddress: options.lanAddress,
      cliArguments: ['--dev-client'],
    }),
  printInstructions,
]);
