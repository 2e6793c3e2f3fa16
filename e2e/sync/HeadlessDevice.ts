import { ChangeSet } from '@codemirror/state';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import {
  type ApiClient,
  createApiClient,
  type Tokens,
  unwrap,
} from '../../src/api/client';
import { openStorage } from '../../src/storage/openStorage';
import type { ScriptRepository } from '../../src/storage/ScriptRepository';
import { createSyncApi } from '../../src/sync/syncApi';
import { SyncEngine } from '../../src/sync/SyncEngine';
import type { SyncParticipant } from '../../src/sync/types';
import type { Account } from '../support/accounts';

export type Transport = (request: Request) => Promise<Response>;

export interface Login {
  apiUrl: string;
  tokens: Tokens;
}

/**
 * Uses a new connection, because reusing one that the server is just closing
 * would add a fault that the test did not ask for.
 */
export async function sendRequest(request: Request): Promise<Response> {
  request.headers.set('Connection', 'close');
  const response = await fetch(request);
  return new Response(await response.arrayBuffer(), response);
}

export async function signIn(account: Account, apiUrl: string): Promise<Login> {
  const { http } = createApiClient({
    baseUrl: apiUrl,
    tokenStore: { getTokens: () => null, setTokens: () => undefined },
    fetch: sendRequest,
  });
  const tokens = await unwrap(http.POST('/auth/signin', { body: account }));
  return { apiUrl, tokens };
}

/** The app's storage and sync code in Node, with no screens. */
export class HeadlessDevice {
  storage!: ScriptRepository;
  engine!: SyncEngine;
  api!: ApiClient;
  /** Replace this to observe, delay or drop requests. */
  transport: Transport = sendRequest;
  /** The app is killed when this many more storage writes have happened. */
  remainingWriteCount = Infinity;
  clockOffsetMs = 0;
  /** What the engine and the storage reported while the app was running. */
  readonly errors: unknown[] = [];
  readonly entries = new Map<string, string>();
  private readonly blobs = new Map<string, Uint8Array>();
  private process = { isAlive: false };

  constructor(private readonly login: Login) {}

  get isAlive(): boolean {
    return this.process.isAlive;
  }

  /** Starts the app on what the previous launch stored. It starts offline. */
  async launch(
    createParticipants: (device: this) => SyncParticipant[] = () => [],
  ): Promise<this> {
    this.kill();
    const process = { isAlive: true };
    this.process = process;
    this.remainingWriteCount = Infinity;

    const guard =
      <Args extends unknown[], Result>(
        operation: (...args: Args) => Promise<Result>,
        writeCount: number,
      ) =>
      async (...args: Args): Promise<Result> => {
        if (process.isAlive && (this.remainingWriteCount -= writeCount) < 0) {
          this.kill();
        }
        if (!process.isAlive) {
          throw new Error('The app was killed');
        }
        return operation(...args);
      };
    const onError = (error: unknown) => {
      if (process.isAlive) {
        this.errors.push(error);
      }
    };

    const store = createMemoryKeyValueStore(this.entries);
    const files = createMemoryFiles(this.blobs);
    this.storage = await openStorage({
      profileId: 'profile',
      keyValueStore: {
        ...store,
        setMany: guard(store.setMany, 1),
        removeMany: guard(store.removeMany, 1),
      },
      files: {
        ...files,
        writeText: guard(files.writeText, 1),
        writeBytes: guard(files.writeBytes, 1),
      },
      now: () => Date.now() + this.clockOffsetMs,
      onError,
    });
    this.api = createApiClient({
      baseUrl: this.login.apiUrl,
      tokenStore: {
        getTokens: () => this.login.tokens,
        setTokens: tokens => {
          this.login.tokens = tokens ?? this.login.tokens;
        },
      },
      fetch: guard((request: Request) => this.transport(request), 0),
    });
    const { storage } = this;
    this.engine = new SyncEngine({
      storage,
      api: createSyncApi(this.api),
      onError,
    });
    for (const participant of createParticipants(this)) {
      this.engine.registerParticipant(participant);
    }
    this.engine.setOnline(false);
    this.engine.setEnabled(true);
    this.engine.start();
    await this.engine.waitUntilIdle();
    return this;
  }

  /** Ends the app without a save. */
  kill(): void {
    if (this.process.isAlive) {
      this.process.isAlive = false;
      this.engine.stop();
      this.storage.dispose();
    }
  }

  /** Goes online for one attempt, and returns the status that it ended with. */
  async sync(): Promise<string> {
    const { engine } = this;
    engine.setOnline(true);
    await engine.waitUntilIdle();
    const { status } = engine.store.getState();
    engine.setOnline(false);
    return status;
  }

  /** Runs `intercept` for the next push only. */
  interceptNextPush(intercept: Transport): void {
    const { transport } = this;
    this.transport = request => {
      if (request.method !== 'POST') {
        return transport(request);
      }
      this.transport = transport;
      return intercept(request);
    };
  }

  /** Replaces `from..to` and saves. */
  async edit(
    scriptId: string,
    locate: (text: string) => { from: number; to?: number; insert?: string },
  ): Promise<void> {
    const { storage } = this;
    await storage.withDocument(scriptId, document => {
      const text = document.getText();
      const changes = ChangeSet.of(locate(text.toString()), text.length);
      document.applyChanges(changes, 'editor');
    });
    await storage.flush();
  }

  replace(scriptId: string, oldText: string, insert: string): Promise<void> {
    return this.edit(scriptId, text => {
      const from = text.indexOf(oldText);
      return { from, to: from + oldText.length, insert };
    });
  }

  append(scriptId: string, insert: string): Promise<void> {
    return this.edit(scriptId, text => ({ from: text.length, insert }));
  }

  async readText(scriptId: string): Promise<string> {
    return (await this.storage.readText(scriptId)).toString();
  }

  /** Returns every script, deleted or not, in order of id. */
  async readLibrary() {
    const scripts = await Promise.all(
      this.storage.listScripts().map(async ({ id, title, deletedAt }) => ({
        id,
        title,
        isDeleted: deletedAt !== null,
        text: await this.readText(id),
      })),
    );
    return scripts.sort((left, right) => left.id.localeCompare(right.id));
  }
}
