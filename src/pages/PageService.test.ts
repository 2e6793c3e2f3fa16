import { ChangeSet } from '@codemirror/state';

import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { FontLibrary } from '../pagination/fonts/FontLibrary';
import { openStorage } from '../storage/openStorage';
import { IDLE_DELAY_MS } from './IdleTask';
import { PageService } from './PageService';

const NEW_PAGE = '\n\n===\n\nDust.';

let storage;
let service;
let onError;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = await openStorage({
    profileId: 'profile',
    keyValueStore: createMemoryKeyValueStore(),
    files: createMemoryFiles(),
  });
  onError = jest.fn();
  const fonts = new FontLibrary(() => Promise.reject(new Error('Read failed')));
  service = new PageService({ storage, fonts, paperSize: 'letter', onError });
});

afterEach(() => {
  storage.dispose();
  jest.useRealTimers();
});

function createScript(text = 'Dust.') {
  return storage.createScript({ title: 'Salt', text }).id;
}

function appendText(document, insert, origin = 'editor') {
  const { length } = document.getText();
  document.applyChanges(ChangeSet.of({ from: length, insert }, length), origin);
}

function waitUntilIdle() {
  return jest.advanceTimersByTimeAsync(2 * IDLE_DELAY_MS);
}

function getPageCount(scriptId) {
  return storage.getScript(scriptId).pageCount;
}

describe('a closed script', () => {
  it('is counted when it has no page count at launch', async () => {
    const scriptId = createScript();

    service.startCounting();
    await waitUntilIdle();

    expect(getPageCount(scriptId)).toBe(1);
  });

  it('is counted after it is imported', async () => {
    service.startCounting();

    const scriptId = createScript(`One.${NEW_PAGE}`);
    await waitUntilIdle();

    expect(getPageCount(scriptId)).toBe(2);
  });

  it('is counted again after a remote edit', async () => {
    service.startCounting();
    const scriptId = createScript();
    await waitUntilIdle();

    await storage.withDocument(scriptId, document =>
      appendText(document, NEW_PAGE, 'remote'),
    );
    await waitUntilIdle();

    expect(getPageCount(scriptId)).toBe(2);
  });

  it('is counted although another script fails', async () => {
    service.startCounting();

    createScript('மீரா');
    const scriptId = createScript();
    await waitUntilIdle();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(getPageCount(scriptId)).toBe(1);
  });
});

describe('an open script', () => {
  let document;
  let listener;
  let unsubscribe;

  beforeEach(async () => {
    service.startCounting();
    ({ document } = await storage.openDocument(createScript()));
    listener = jest.fn();
    unsubscribe = service.subscribe(document, listener);
    await waitUntilIdle();
    listener.mockClear();
  });

  it('is not paginated while typing continues', async () => {
    for (let count = 0; count < 10; count++) {
      appendText(document, 'x');
      await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS / 2);
    }

    expect(listener).not.toHaveBeenCalled();
  });

  it('gets new pages and a stored count after a pause', async () => {
    appendText(document, NEW_PAGE);
    await waitUntilIdle();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(service.getPageMap(document).pageCount).toBe(2);
    expect(getPageCount(document.scriptId)).toBe(2);
  });

  it('is counted when it closes before the pause', async () => {
    appendText(document, NEW_PAGE);
    unsubscribe();
    await waitUntilIdle();

    expect(getPageCount(document.scriptId)).toBe(2);
  });

  it('is paginated again after a failure', async () => {
    appendText(document, ' மீரா');
    await waitUntilIdle();

    const { length } = document.getText();
    document.applyChanges(
      ChangeSet.of({ from: 5, to: length, insert: NEW_PAGE }, length),
      'editor',
    );
    await waitUntilIdle();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(service.getPageMap(document).pageCount).toBe(2);
  });
});
