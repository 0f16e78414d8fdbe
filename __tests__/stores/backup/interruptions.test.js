import fc from 'fast-check';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { AppError } from '../../../utils/AppError';
import {
  createFakeCloud,
  describeScans,
  listTitles,
  saveScan,
} from '../../support/createFakeCloud';
import { startStores } from '../../support/startStores';

const SEED = 20270111;
const SETTLE_DURATION_MS = 30_000;
const INTERRUPTIBLE_METHODS = {
  backend: ['getBackupRecord', 'listBackupRecords', 'commitBackupRecord'],
  mediaStorage: ['put', 'get', 'remove'],
  files: ['readFile', 'writeFile', 'getFileSize'],
  keyValueStorage: ['setItem', 'removeItem'],
};
/** A fault strikes before or after its call takes effect; after a kill, no later call does. */
const FAULTS = [
  { name: 'an error', hasEffect: false, isKill: false },
  { name: 'a lost reply', hasEffect: true, isKill: false },
  { name: 'a kill before the call', hasEffect: false, isKill: true },
  { name: 'a kill after the call', hasEffect: true, isKill: true },
];

const settle = () => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);

/** Returns `services` whose call number `callIndex` suffers `fault`. */
function injectFault(services, { fault, callIndex }) {
  const injection = { services: { ...services }, callCount: 0 };

  function wrapMethod(method) {
    return async (...parameters) => {
      const index = injection.callCount++;
      if (index < callIndex || (index > callIndex && !fault.isKill)) {
        return method(...parameters);
      }
      if (index === callIndex && fault.hasEffect) {
        await method(...parameters);
      }
      throw new AppError(ErrorCode.NETWORK_UNAVAILABLE, `Injected ${fault.name}`);
    };
  }

  for (const [serviceName, methodNames] of Object.entries(INTERRUPTIBLE_METHODS)) {
    const service = services[serviceName];
    const methods = methodNames.map((name) => [name, wrapMethod(service[name])]);
    injection.services[serviceName] = { ...service, ...Object.fromEntries(methods) };
  }
  return injection;
}

/** Launches the app on `services`, runs `action`, lets the queue finish and closes the app. */
async function runSession(services, action = () => {}) {
  const phone = await startStores(services);
  await jest.advanceTimersByTimeAsync(0);
  await action(phone);
  await settle();
  phone.stores.stop();
  return phone;
}

/** Makes changes that only a later session uploads. */
async function runOfflineSession(services, action) {
  services.connectivity.setOnline(false);
  await runSession(services, action);
  services.connectivity.setOnline(true);
}

const restore = ({ stores }) => stores.backup.restoreBackup();
const findScanId = ({ stores }, title) =>
  stores.scans.getState().scans.find((scan) => scan.title === title).id;

async function editScan(phone, title, newTitle) {
  const { scans } = phone.stores;
  const scanId = findScanId(phone, title);
  const thumbnailUri = await scans.storeFile(scanId, 'jpg', new TextEncoder().encode(newTitle));
  await scans.updateScan(scanId, () => ({ title: newTitle, thumbnailUri }));
}

/** The phone has a new, an edited, a conflicting and a deleted scan to upload. */
async function arrangePendingUploads() {
  const cloud = createFakeCloud();
  const services = cloud.createPhoneServices();
  await runSession(services, async (phone) => {
    for (const title of ['Edited', 'Shared', 'Deleted']) {
      await saveScan(phone, title);
    }
  });
  await runSession(cloud.createPhoneServices(), async (otherPhone) => {
    await restore(otherPhone);
    await editScan(otherPhone, 'Shared', 'Shared there');
  });
  await runOfflineSession(services, async (phone) => {
    await saveScan(phone, 'New');
    await editScan(phone, 'Edited', 'Edited again');
    await editScan(phone, 'Shared', 'Shared here');
    await phone.stores.scans.deleteScans([findScanId(phone, 'Deleted')]);
  });
  return { cloud, services };
}

async function expectWholeBackup({ cloud, services }) {
  const phone = await runSession(services);
  const newPhone = await runSession(cloud.createPhoneServices(), restore);

  expect(listTitles(phone)).toEqual(['Edited again', 'New', 'Shared here', 'Shared there']);
  expect(describeScans(newPhone)).toEqual(describeScans(phone));
  expect(cloud.listKeys()).toEqual(cloud.listReferencedKeys());
  expect(phone.stores.scans.getState().scans.map((scan) => scan.syncState)).toEqual(
    Array(4).fill('synced'),
  );
}

function expectNoRecordWithoutFiles(cloud) {
  expect(cloud.listKeys()).toEqual(expect.arrayContaining(cloud.listReferencedKeys()));
}

/** Runs `runScenario` with the fault at call 0, 1, 2… until a run makes fewer calls. */
async function interruptEveryCall(fault, runScenario) {
  let callIndex = 0;
  while ((await runScenario({ fault, callIndex })).callCount > callIndex) {
    callIndex += 1;
  }
  return callIndex;
}

beforeEach(() => jest.useFakeTimers());

test.each(FAULTS)('backup loses and duplicates nothing after $name, at any call', async (fault) => {
  const callCount = await interruptEveryCall(fault, async (interruption) => {
    const { cloud, services } = await arrangePendingUploads();
    const injection = injectFault(services, interruption);

    await runSession(injection.services);

    expectNoRecordWithoutFiles(cloud);
    await expectWholeBackup({ cloud, services });
    return injection;
  });

  expect(callCount).toBeGreaterThan(40);
});

test.each(FAULTS)(
  'restore loses and duplicates nothing after $name, at any call',
  async (fault) => {
    const { cloud, services: sourceServices } = await arrangePendingUploads();
    const expectedScans = describeScans(await runSession(sourceServices));

    const callCount = await interruptEveryCall(fault, async (interruption) => {
      const services = cloud.createPhoneServices();
      const injection = injectFault(services, interruption);

      const interruptedPhone = await runSession(injection.services, restore);

      expect(expectedScans).toEqual(expect.arrayContaining(describeScans(interruptedPhone)));
      expect(describeScans(await runSession(services, restore))).toEqual(expectedScans);
      return injection;
    });

    expect(callCount).toBeGreaterThan(30);
  },
);

test('backup loses and duplicates nothing after any sequence of interruptions', async () => {
  const interruption = fc.record({ fault: fc.constantFrom(...FAULTS), callIndex: fc.nat(25) });

  await fc.assert(
    fc.asyncProperty(fc.array(interruption, { minLength: 2 }), async (interruptions) => {
      const { cloud, services } = await arrangePendingUploads();

      for (const nextInterruption of interruptions) {
        await runSession(injectFault(services, nextInterruption).services);
        expectNoRecordWithoutFiles(cloud);
      }

      await expectWholeBackup({ cloud, services });
    }),
    { seed: SEED, numRuns: 60 },
  );
});
