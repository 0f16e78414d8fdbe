import fc from 'fast-check';
import { FAULT_TYPES } from '../support/createFaultInjector';
import { OPERATION_NAMES, runInterruptedScenario } from './runInterruptedScenario';

const NO_VIOLATIONS = {
  unexpectedError: null,
  lostScanCount: 0,
  missingFileCount: 0,
  analyzingCount: 0,
  quotaDifference: 0,
};

const scenarios = fc.array(fc.constantFrom(...OPERATION_NAMES), { minLength: 3, maxLength: 6 });

beforeEach(() => jest.useFakeTimers());

test.each(FAULT_TYPES)(
  'keeps the library and the quota whole after %s at any call',
  async (faultType) => {
    const property = fc.asyncProperty(scenarios, async (operationNames) => {
      const { callCount } = await runInterruptedScenario(operationNames);

      for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
        const { violations } = await runInterruptedScenario(operationNames, {
          faultType,
          faultIndex,
        });
        expect({ faultIndex, ...violations }).toEqual({ faultIndex, ...NO_VIOLATIONS });
      }
    });

    await fc.assert(property, { seed: 20270111, numRuns: 8, examples: [[OPERATION_NAMES]] });
  },
);
