import {
  MAX_CONSECUTIVE_FAILURES,
  SAMPLING_PAUSE_MS,
  startSamplingLoop,
} from '../../../utils/color/startSamplingLoop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advancePauses = (count) => jest.advanceTimersByTimeAsync(count * SAMPLING_PAUSE_MS);

function startLoop(readSample) {
  const callbacks = { readSample: jest.fn(readSample), onSample: jest.fn(), onError: jest.fn() };
  return { ...callbacks, stopLoop: startSamplingLoop(callbacks) };
}

test('starts no capture while one is pending', async () => {
  const { readSample } = startLoop(() => new Promise(() => {}));

  await advancePauses(10);

  expect(readSample).toHaveBeenCalledTimes(1);
});

test('discards a sample that is pending when it stops', async () => {
  const { onSample, stopLoop } = startLoop(async () => 'sample');

  stopLoop();
  await advancePauses(10);

  expect(onSample).not.toHaveBeenCalled();
});

test('continues through failures that are not consecutive', async () => {
  let callCount = 0;
  const { onSample } = startLoop(async () => {
    callCount += 1;
    if (callCount % 2 === 1) {
      throw new Error('The capture failed');
    }
  });

  await advancePauses(9);

  expect(onSample).toHaveBeenCalledTimes(5);
});

test('ends with one error after MAX_CONSECUTIVE_FAILURES', async () => {
  const { readSample, onError } = startLoop(() => Promise.reject(new Error('The capture failed')));

  await advancePauses(10);

  expect(readSample).toHaveBeenCalledTimes(MAX_CONSECUTIVE_FAILURES);
  expect(onError).toHaveBeenCalledTimes(1);
});
