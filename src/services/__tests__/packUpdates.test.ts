import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { createFakePackFiles } from '../../../dev/packFiles.fake';
import { createTestPack } from '../../test-utils/createTestPack';
import type { PackFiles } from '../packFiles';
import { createPackUpdates, type PackUpdatesOptions } from '../packUpdates';

type RequestHandler = (response: ServerResponse) => void;

const BUNDLED_VERSION = 1;
const HOUR_MS = 60 * 60 * 1000;
const START_TIME = Date.parse('2027-01-10T12:00:00Z');

let server: Server;
let url: string;
let files: PackFiles;
let requests: IncomingMessage[];
let handleRequest: RequestHandler;

const serializePack = (version: number) => JSON.stringify(createTestPack({ version }));

function servePack(version: number): void {
  handleRequest = response => response.end(serializePack(version));
}

/** Each instance stands for one launch of the app. */
function createUpdates(overrides?: Partial<PackUpdatesOptions>) {
  return createPackUpdates({ url, files, fetch, ...overrides });
}

function checkAtHour(hour: number, updates = createUpdates()): Promise<void> {
  return updates.checkForUpdate(BUNDLED_VERSION, new Date(START_TIME + hour * HOUR_MS));
}

async function loadStoredVersion(): Promise<number | undefined> {
  return (await createUpdates().loadDownloadedPack(BUNDLED_VERSION))?.version;
}

beforeEach(async () => {
  files = createFakePackFiles();
  requests = [];
  servePack(2);
  server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/pack.json`;
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

describe('the request', () => {
  it('is not made without a URL', async () => {
    const fetchSpy = jest.fn();
    await checkAtHour(0, createUpdates({ url: null, fetch: fetchSpy }));
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('is a GET without query, cookies or added headers', async () => {
    const fetchSpy = jest.fn(fetch);
    await checkAtHour(0, createUpdates({ fetch: fetchSpy }));
    expect(fetchSpy.mock.calls).toEqual([
      [url, { credentials: 'omit', signal: expect.anything() }],
    ]);
  });

  it.each([
    { hour: 23, expectedCount: 1 },
    { hour: 24, expectedCount: 2 },
    { hour: -1, expectedCount: 1 },
    { hour: -24 * 365, expectedCount: 2 },
  ])('count is $expectedCount after a relaunch at hour $hour', async ({ hour, expectedCount }) => {
    await checkAtHour(0);
    await checkAtHour(hour);
    expect(requests).toHaveLength(expectedCount);
  });

  it('is not repeated on the day of a failure', async () => {
    handleRequest = response => response.writeHead(500).end();
    await checkAtHour(0);
    await checkAtHour(1);
    expect(requests).toHaveLength(1);
  });

  it('is made once for concurrent checks', async () => {
    const updates = createUpdates();
    await Promise.all([checkAtHour(0, updates), checkAtHour(0, updates)]);
    expect(requests).toHaveLength(1);
  });

  it('is not made when the attempt cannot be recorded', async () => {
    jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('Disk full'));
    await checkAtHour(0);
    expect(requests).toHaveLength(0);
  });
});

describe('a valid download', () => {
  it('is loaded at the next launch', async () => {
    await checkAtHour(0);
    const pack = await createUpdates().loadDownloadedPack(BUNDLED_VERSION);
    expect(pack).toEqual(createTestPack({ version: 2 }));
  });

  it('keeps a character that is split between chunks', async () => {
    const body = Buffer.from(serializePack(2));
    const splitIndex = body.indexOf('চা') + 1;
    handleRequest = response => {
      response.write(body.subarray(0, splitIndex));
      setTimeout(() => response.end(body.subarray(splitIndex)), 20);
    };
    await checkAtHour(0);
    const pack = await createUpdates().loadDownloadedPack(BUNDLED_VERSION);
    expect(pack?.words[0]?.script).toBe('চা');
  });

  it('is ignored when it is not newer than the active pack', async () => {
    await createUpdates().checkForUpdate(2, new Date(START_TIME));
    expect(await loadStoredVersion()).toBeUndefined();
  });

  it('replaces the previous download', async () => {
    await checkAtHour(0);
    servePack(10);
    await checkAtHour(24);
    expect((await files.listFileNames()).sort()).toEqual(['last-attempt.txt', 'pack-10.json']);
  });
});

describe('with version 2 stored', () => {
  beforeEach(() => checkAtHour(0));

  const failureHandlers: Record<string, RequestHandler> = {
    'status 403': response => response.writeHead(403).end(serializePack(3)),
    'a truncated version 3': response => response.end(serializePack(3).slice(0, -100)),
    'a connection closed mid-body': response =>
      response.write(serializePack(3).slice(0, 100), () => response.destroy()),
    'an HTML page': response => response.end('<html>Sign in to Wi-Fi</html>'),
    'a pack that violates the schema': response => response.end('{"version":3}'),
    'a pack with dangling references': response =>
      response.end(JSON.stringify(createTestPack({ version: 3, words: [] }))),
    'an older pack': response => response.end(serializePack(1)),
    'a different pack of the same version': response =>
      response.end(serializePack(2).replace('Food and drink', 'Changed')),
    'a valid pack over 20 MB': response => response.end(serializePack(3).padEnd(20_000_001)),
  };

  it.each(Object.entries(failureHandlers))('keeps it after %s', async (_name, handler) => {
    handleRequest = handler;
    await checkAtHour(24);
    const pack = await createUpdates().loadDownloadedPack(BUNDLED_VERSION);
    expect(pack).toEqual(createTestPack({ version: 2 }));
  });

  it('keeps it when the connection is refused', async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
    await checkAtHour(24);
    expect(await loadStoredVersion()).toBe(2);
  });

  it('keeps it when version 3 cannot be written', async () => {
    servePack(3);
    jest
      .spyOn(files, 'writeFile')
      .mockResolvedValueOnce()
      .mockRejectedValue(new Error('Disk full'));
    await checkAtHour(24);
    expect(await loadStoredVersion()).toBe(2);
  });

  it('skips it unread when the bundled pack is newer', async () => {
    const readFile = jest.spyOn(files, 'readFile');
    expect(await createUpdates().loadDownloadedPack(3)).toBeNull();
    expect(readFile).not.toHaveBeenCalled();
  });

  it('loads null when it is unreadable', async () => {
    jest.spyOn(files, 'readFile').mockRejectedValue(new Error('I/O error'));
    expect(await createUpdates().loadDownloadedPack(BUNDLED_VERSION)).toBeNull();
  });

  it('downloads it again after it was corrupted', async () => {
    await files.writeFile('pack-2.json', '{"version":');
    expect(await loadStoredVersion()).toBeUndefined();
    await checkAtHour(24);
    expect(await loadStoredVersion()).toBe(2);
  });
});

describe('a response that does not end', () => {
  /** Starts a check on fake timers, and returns after `body` has had time to arrive. */
  async function startPendingCheck(body?: string) {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    handleRequest = response => body && response.write(body);
    const check = checkAtHour(0);
    const [, response] = (await once(server, 'request')) as [IncomingMessage, ServerResponse];
    const closeEvent = once(response, 'close');
    await delay(50);
    return { check, response, closeEvent };
  }

  it.each([
    ['before the headers', undefined],
    ['mid-body', serializePack(2).slice(0, 100)],
  ])('is aborted at 15 s when it stalls %s', async (_name, body) => {
    const { check, closeEvent } = await startPendingCheck(body);
    jest.advanceTimersByTime(15_000);
    await Promise.all([check, closeEvent]);
    expect(await loadStoredVersion()).toBeUndefined();
  });

  it('is accepted when it completes just before 15 s', async () => {
    const { check, response } = await startPendingCheck();
    jest.advanceTimersByTime(14_999);
    response.end(serializePack(2));
    await check;
    expect(await loadStoredVersion()).toBe(2);
  });

  it('is aborted at 20 MB, before the timeout', async () => {
    const { check, closeEvent } = await startPendingCheck(' '.repeat(20_000_001));
    await Promise.all([check, closeEvent]);
    expect(await loadStoredVersion()).toBeUndefined();
  });
});
