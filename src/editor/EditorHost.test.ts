import { undo } from '@codemirror/commands';
import fc from 'fast-check';
import { MAX_SCRIPT_LENGTH } from '../storage/limits';
import { type BridgeSimulation, withBridge } from './testing/BridgeSimulation';

function undoInPage(bridge: BridgeSimulation): void {
  undo({
    state: bridge.state,
    dispatch: transaction => bridge.apply(transaction),
  });
}

test('a keystroke sends only the change', () =>
  withBridge('Rain.\n'.repeat(10_000), bridge => {
    bridge.dispatch({ changes: { from: 0, insert: 'a' } });
    expect(bridge.toHost.join('').length).toBeLessThan(500);
  }));

test('a repeated message is applied once', () =>
  withBridge('One.', bridge => {
    bridge.dispatch({ changes: { from: 4, insert: ' Two.' } });
    bridge.toHost.push(...bridge.toHost);
    bridge.deliverAll();
    expect(bridge.hostText).toBe('One. Two.');
  }));

test('a lost edit is recovered from a snapshot', () =>
  withBridge('One.', bridge => {
    bridge.dispatch({ changes: { from: 4, insert: ' Two.' } });
    bridge.toHost.pop();
    bridge.dispatch({ changes: { from: 9, insert: ' Three.' } });
    bridge.deliverAll();
    expect(bridge.hostText).toBe('One. Two. Three.');
  }));

test('a remote change is mapped over an edit in flight', () =>
  withBridge('Two.', bridge => {
    bridge.dispatch({ changes: { from: 0, insert: 'One. ' } });
    bridge.editOnHost({ from: 4, insert: ' Three.' }, 'remote');
    bridge.deliverAll();
    expect([bridge.pageText, bridge.hostText]).toEqual([
      'One. Two. Three.',
      'One. Two. Three.',
    ]);
  }));

test.each([
  ['command', 'One.'],
  ['remote', 'One. Two.'],
] as const)('undo after a %s change leaves %j', (origin, expected) =>
  withBridge('One.', bridge => {
    bridge.editOnHost({ from: 4, insert: ' Two.' }, origin);
    bridge.deliverAll();
    undoInPage(bridge);
    bridge.deliverAll();
    expect(bridge.hostText).toBe(expected);
  }),
);

test('a restarted page gets the text and the selection back', () =>
  withBridge('One.', bridge => {
    const changes = { from: 4, insert: ' Two.' };
    bridge.dispatch({ changes, selection: { anchor: 5, head: 8 } });
    bridge.deliverAll();
    bridge.restartPage();
    expect(bridge.pageText).toBe('One. Two.');
    expect(bridge.state.selection.main).toMatchObject({ from: 5, to: 8 });
  }));

test('a restart interrupts a stream', async () => {
  let outcome;
  await withBridge('', bridge => {
    ({ outcome } = bridge.host.startStream({
      offset: 0,
      prefix: '',
      suffix: '',
    }));
    bridge.restartPage();
  });
  await expect(outcome).resolves.toBe('interrupted');
});

test('concurrent edits that pass the length limit together are reported', () =>
  withBridge('a'.repeat(MAX_SCRIPT_LENGTH - 1), bridge => {
    const onLimit = jest.fn();
    bridge.host.subscribeToEvent('lengthLimitReached', onLimit);
    bridge.dispatch({ changes: { from: 0, insert: 'b' } });
    bridge.editOnHost({ from: 0, insert: 'c' }, 'remote');
    bridge.deliverAll();
    expect(onLimit).toHaveBeenCalledTimes(1);
    expect(bridge.pageText === bridge.hostText).toBe(true);
  }));

describe('after any edits and deliveries', () => {
  const step = fc.record({
    action: fc.constantFrom(
      ...['type', 'type', 'undo', 'remote', 'command'],
      ...['deliverToHost', 'deliverToPage', 'deliverToHost', 'deliverToPage'],
      ...['repeatToHost', 'repeatToPage', 'loseToHost', 'loseToPage'],
    ),
    position: fc.nat(),
    deletedCount: fc.nat(4),
    insert: fc.string({
      unit: fc.constantFrom('a', 'B', ' ', '\n', '@', 'மீ', '🎬', 'ש'),
      maxLength: 4,
    }),
  });

  function loseChanges(queue: string[]): void {
    if (queue[0]?.includes('"packet"')) {
      queue.shift();
    }
  }

  test('the replica equals the editor', () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), steps =>
        withBridge('INT. MILL - DAY\n\nNILA\nGo.', bridge => {
          for (const { action, position, deletedCount, insert } of steps) {
            const createChange = ({ length }: string) => {
              const from = position % (length + 1);
              const to = Math.min(from + deletedCount, length);
              return { from, to, insert };
            };
            const { toHost, toPage, pageText, hostText } = bridge;
            const actions: Record<string, () => void> = {
              type: () => bridge.dispatch({ changes: createChange(pageText) }),
              undo: () => undoInPage(bridge),
              remote: () => bridge.editOnHost(createChange(hostText), 'remote'),
              command: () =>
                bridge.editOnHost(createChange(hostText), 'command'),
              deliverToHost: () => bridge.deliverToHost(),
              deliverToPage: () => bridge.deliverToPage(),
              repeatToHost: () => toHost.unshift(...toHost.slice(0, 1)),
              repeatToPage: () => toPage.unshift(...toPage.slice(0, 1)),
              loseToHost: () => loseChanges(toHost),
              loseToPage: () => loseChanges(toPage),
            };
            actions[action]();
          }
          // A loss shows when the next change set arrives.
          bridge.deliverAll();
          bridge.dispatch({ changes: { from: 0, insert: '.' } });
          bridge.deliverAll();
          bridge.editOnHost({ from: 0, insert: '.' }, 'remote');
          bridge.deliverAll();
          expect(bridge.hostText).toBe(bridge.pageText);
        }),
      ),
      { seed: 1, numRuns: 200, endOnFailure: true },
    ));
});
