import fc from 'fast-check';
import {
  createFakeCloud,
  describeScans,
  listTitles,
  saveScan,
} from '../../support/createFakeCloud';
import { createFaultInjector, FAULT_TYPES } from '../../support/createFaultInjector';
import { startStores } from '../../support/startStores';

const SEED = 20270111;
const SETTLE_DURATION_MS = 30_000;

const settle = () => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);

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

/** Comes online with `fault` armed. `action` is not awaited, since it never settles after a kill. */
async function runInterruptedSession(services, fault, action = () => {}) {
  const injector = createFaultInjector(services, fault);
  services.connectivity.setOnline(false);
  const phone = await runSession(injector.services, (launchedPhone) => {
    injector.arm();
    services.connectivity.setOnline(true);
    action(launchedPhone);
  });
  return { phone, callCount: injector.state.callCount };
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

/** Runs `runScenario` with the fault at call 0, 1, 2… until it resolves to a lower call count. */
async function interruptEveryCall(faultType, runScenario) {
  let faultIndex = 0;
  while ((await runScenario({ faultType, faultIndex })) > faultIndex) {
    faultIndex += 1;
  }
  return faultIndex;
}

beforeEach(() => jest.useFakeTimers());

test.each(FAULT_TYPES)(
  'backup loses and duplicates nothing after %s at any call',
  async (faultType) => {
    const interruptedCallCount = await interruptEveryCall(faultType, async (fault) => {
      const { cloud, services } = await arrangePendingUploads();

      const { callCount } = await runInterruptedSession(services, fault);

      expectNoRecordWithoutFiles(cloud);
      await expectWholeBackup({ cloud, services });
      return callCount;
    });

    expect(interruptedCallCount).toBeGreaterThan(40);
  },
);

test.each(FAULT_TYPES)(
  'restore loses and duplicates nothing after %s at any call',
  async (faultType) => {
    const { cloud, services: sourceServices } = await arrangePendingUploads();
    const expectedScans = describeScans(await runSession(sourceServices));

    const interruptedCallCount = await interruptEveryCall(faultType, async (fault) => {
      const services = cloud.createPhoneServices();

      const { phone, callCount } = await runInterruptedSession(services, fault, restore);

      expect(expectedScans).toEqual(expect.arrayContaining(describeScans(phone)));
      expect(describeScans(await runSession(services, restore))).toEqual(expectedScans);
      return callCount;
    });

    expect(interruptedCallCount).toBeGreaterThan(30);
  },
);

test('backup loses and duplicates nothing after any sequence of faults', async () => {
  const faultArbitrary = fc.record({
    faultType: fc.constantFrom(...FAULT_TYPES),
    faultIndex: fc.nat(25),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(faultArbitrary, { minLength: 2 }), async (faults) => {
      const { cloud, services } = await arrangePendingUploads();

      for (const fault of faults) {
        await runInterruptedSession(services, fault);
        expectNoRecordWithoutFiles(cloud);
      }

      await expectWholeBackup({ cloud, services });
    }),
    { seed: SEED, numRuns: 60 },
  );
});
