import { ChangeSet, type ChangeSpec } from '@codemirror/state';
import { createMemoryFiles } from '../../../dev/standIns/memoryFiles';
import { createMemoryKeyValueStore } from '../../../dev/standIns/memoryKeyValueStore';
import { openStorage } from '../openStorage';
import type { ScriptRepository } from '../ScriptRepository';
import type { ChangeOrigin, ScriptDocument } from '../types';

/** AsyncStorage fails in this way on Android 11 and earlier. */
function assertSqlVariableCount(keys: string[]): void {
  if (keys.length > 999) {
    throw new Error(`too many SQL variables: ${keys.length}`);
  }
}

/** A phone's database and files, which outlive each launch of the app. */
export class TestDevice {
  readonly entries = new Map<string, string>();
  readonly blobs = new Map<string, Uint8Array>();
  readonly errors: unknown[] = [];
  /** The UTF-8 size of each database transaction. */
  readonly transactionSizes: number[] = [];
  readonly readKeys: string[] = [];
  isDatabaseFull = false;
  isDiskFull = false;
  /** The app is killed when this many more writes have been made. */
  remainingWriteCount = Infinity;
  private runningStorage?: ScriptRepository;
  private launchCount = 0;

  /** Kills the running app, without letting it save, and starts it again. */
  async launch(profileId = 'profile'): Promise<ScriptRepository> {
    this.kill();
    this.remainingWriteCount = Infinity;
    const launchNumber = this.launchCount;
    const store = createMemoryKeyValueStore(this.entries);
    const files = createMemoryFiles(this.blobs);
    const guardWrite =
      <Args extends unknown[]>(
        write: (...args: Args) => Promise<void>,
        isFull = () => false,
      ) =>
      async (...args: Args) => {
        this.remainingWriteCount -= launchNumber === this.launchCount ? 1 : 0;
        if (launchNumber !== this.launchCount || this.remainingWriteCount < 0) {
          throw new Error('The process was killed');
        }
        if (isFull()) {
          throw new Error('ENOSPC: no space left on device');
        }
        await write(...args);
      };

    this.runningStorage = await openStorage({
      profileId,
      onError: error => this.errors.push(error),
      keyValueStore: {
        ...store,
        getMany: async keys => {
          assertSqlVariableCount(keys);
          this.readKeys.push(...keys);
          return store.getMany(keys);
        },
        setMany: guardWrite(
          entries => {
            assertSqlVariableCount(Object.keys(entries));
            const content = Object.entries(entries).flat().join('');
            this.transactionSizes.push(Buffer.byteLength(content));
            return store.setMany(entries);
          },
          () => this.isDatabaseFull,
        ),
        removeMany: guardWrite((keys: string[]) => {
          assertSqlVariableCount(keys);
          return store.removeMany(keys);
        }),
      },
      files: {
        ...files,
        writeText: guardWrite(files.writeText, () => this.isDiskFull),
        moveFile: guardWrite(files.moveFile),
        deletePath: guardWrite(files.deletePath),
      },
    });
    return this.runningStorage;
  }

  kill(): void {
    this.runningStorage?.dispose();
    this.launchCount += 1;
  }

  /** Launches the app with one saved script, and opens it. */
  async launchWithScript(text = '') {
    const storage = await this.launch();
    const { id } = storage.createScript({ title: 'The Mill', text });
    const { document, release } = await storage.openDocument(id);
    await storage.suspend();
    return { storage, id, document, release };
  }

  async readTextAfterRelaunch(scriptId: string): Promise<string> {
    const storage = await this.launch();
    return (await storage.readText(scriptId)).toString();
  }

  /** Replaces the first value whose key contains `keyPart`; null removes it. */
  damageEntry(keyPart: string, damage: (value: string) => string | null): void {
    const entry = [...this.entries].find(([key]) => key.includes(keyPart));
    if (!entry) {
      throw new Error(`No key contains ${keyPart}`);
    }
    const value = damage(entry[1]);
    if (value === null) {
      this.entries.delete(entry[0]);
    } else {
      this.entries.set(entry[0], value);
    }
  }
}

export function editText(
  document: ScriptDocument,
  spec: ChangeSpec,
  origin: ChangeOrigin = 'editor',
): void {
  document.applyChanges(ChangeSet.of(spec, document.getText().length), origin);
}

export function appendText(document: ScriptDocument, insert: string): void {
  editText(document, { from: document.getText().length, insert });
}
