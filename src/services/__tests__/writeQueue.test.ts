import { createWriteQueue } from '../writeQueue';

beforeEach(() => {
  jest.useFakeTimers();
});

/** Each write takes 100 ms, and fails while `disk.isFull` is true. */
function createTestQueue() {
  const disk = { isFull: false, writes: [] as string[] };
  const setItem = jest.fn(async (key: string, text: string) => {
    await new Promise(resolve => setTimeout(resolve, 100));
    if (disk.isFull) throw new Error('Disk full');
    disk.writes.push(`${key}=${text}`);
  });
  const onFailureChange = jest.fn();
  const queue = createWriteQueue({ getItem: async () => null, setItem }, onFailureChange);
  const enqueueText = (key: string, text: string) => queue.enqueue({ key, getText: () => text });
  return { disk, setItem, onFailureChange, queue, enqueueText };
}

test('keys are written one at a time, in order', async () => {
  const { disk, enqueueText } = createTestQueue();
  for (const key of ['b', 'a', 'c']) enqueueText(key, '1');
  await jest.advanceTimersByTimeAsync(200);
  expect(disk.writes).toEqual(['b=1', 'a=1']);
});

test('a superseded write is never serialized', async () => {
  const { queue, enqueueText } = createTestQueue();
  const getText = jest.fn(() => '1');
  queue.enqueue({ key: 'a', getText });
  enqueueText('a', '2');
  await jest.advanceTimersByTimeAsync(1000);
  expect(getText).not.toHaveBeenCalled();
});

test('a change during the write of its key is written afterwards', async () => {
  const { disk, enqueueText } = createTestQueue();
  enqueueText('a', '1');
  await jest.advanceTimersByTimeAsync(50);
  enqueueText('a', '2');
  await jest.advanceTimersByTimeAsync(1000);
  expect(disk.writes).toEqual(['a=1', 'a=2']);
});

describe('after a failed write', () => {
  async function createFailedQueue() {
    const testQueue = createTestQueue();
    testQueue.disk.isFull = true;
    testQueue.enqueueText('a', '1');
    testQueue.enqueueText('b', '1');
    await jest.advanceTimersByTimeAsync(1000);
    return testQueue;
  }

  test('the writes behind it wait', async () => {
    const { setItem } = await createFailedQueue();
    expect(setItem.mock.calls).toEqual([['a', '1']]);
  });

  test('all writes are retried within 5 s', async () => {
    const { disk } = await createFailedQueue();
    disk.isFull = false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(disk.writes).toEqual(['a=1', 'b=1']);
  });

  test('a new change retries at once, with the latest text', async () => {
    const { disk, enqueueText } = await createFailedQueue();
    disk.isFull = false;
    enqueueText('a', '2');
    await jest.advanceTimersByTimeAsync(200);
    expect(disk.writes).toEqual(['a=2', 'b=1']);
  });

  test('the failure and the recovery are each reported once', async () => {
    const { disk, onFailureChange } = await createFailedQueue();
    await jest.advanceTimersByTimeAsync(20_000);
    disk.isFull = false;
    await jest.advanceTimersByTimeAsync(20_000);
    expect(onFailureChange.mock.calls).toEqual([[true], [false]]);
  });

  test('stopRetries cancels the scheduled retry', async () => {
    const { queue } = await createFailedQueue();
    queue.stopRetries();
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('a write that fails after stopRetries is not retried', async () => {
  const { disk, queue, enqueueText } = createTestQueue();
  disk.isFull = true;
  enqueueText('a', '1');
  queue.stopRetries();
  await jest.advanceTimersByTimeAsync(1000);
  expect(jest.getTimerCount()).toBe(0);
});
