import { randomUUID } from 'node:crypto';
import { createRandom } from '../../dev/generateScript';
import { NetworkError } from '../../src/api/errors';
import { HeadlessDevice, type Login, sendRequest } from './HeadlessDevice';

const DEVICE_COUNT = 3;
const STEP_COUNT = 60;
const MAX_SETTLE_ROUND_COUNT = 20;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const WORDS = ['rain', '🎬', '👩🏽‍🚀', 'மழைக்காலம்', 'क्षमा', 'שלום', '===', '𐐷'];
const SEPARATORS = [' ', ' ', '\n', '\n\n'];

export const MARKER_PATTERN = /<\d+>/g;

/** Three devices of one profile that edit and sync under seeded faults. */
export class Simulation {
  readonly devices: HeadlessDevice[];
  /** The markers whose save resolved. */
  readonly savedMarkers: string[] = [];
  private readonly random: () => number;
  private readonly delayedRequests: Request[] = [];
  private readonly sharedScriptId = randomUUID();
  private markerCount = 0;

  constructor(
    seed: number,
    private readonly login: Login,
  ) {
    this.random = createRandom(seed);
    this.devices = Array.from(
      { length: DEVICE_COUNT },
      () => new HeadlessDevice(login),
    );
  }

  /** Failures that no injected fault explains. */
  get unexpectedErrors(): unknown[] {
    return this.devices
      .flatMap(device => device.errors)
      .filter(error => !(error instanceof NetworkError));
  }

  async run(): Promise<void> {
    await this.shareScript();
    for (const device of this.devices) {
      device.transport = request => this.sendWithFaults(device, request);
    }
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await this.runStep(this.pick(this.devices));
      await this.relaunchKilledDevices();
    }
    await this.settle();
  }

  stop(): void {
    this.devices.forEach(device => device.kill());
  }

  /** Returns what a new device downloads. */
  async readServerLibrary() {
    const device = await new HeadlessDevice(this.login).launch();
    await device.sync();
    const library = await device.readLibrary();
    device.kill();
    return library;
  }

  private pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.random() * items.length)];
  }

  private async shareScript(): Promise<void> {
    await this.relaunchKilledDevices();
    const text = Array.from(
      { length: 40 },
      () => this.pick(WORDS) + this.pick(SEPARATORS),
    ).join('');
    this.devices[0].storage.createScript({
      id: this.sharedScriptId,
      title: 'Shared',
      text,
    });
    for (const device of this.devices) {
      await device.sync();
      await device.storage.flush();
    }
  }

  private async relaunchKilledDevices(): Promise<void> {
    for (const device of this.devices.filter(({ isAlive }) => !isAlive)) {
      await device.launch();
    }
  }

  private async runStep(device: HeadlessDevice): Promise<void> {
    const { storage, engine } = device;
    const scriptId = this.pickScriptId(device);
    const actions: [weight: number, run: () => unknown][] = [
      [30, () => this.insertMarker(device)],
      [6, () => this.deleteWord(device)],
      [24, () => device.sync()],
      [4, () => Promise.all(this.devices.map(each => each.sync()))],
      [10, () => this.resolveConflicts(device)],
      [2, () => engine.refreshConflict(scriptId)],
      [3, () => storage.renameScript(scriptId, this.pick(WORDS))],
      [2, () => storage.deleteScript(scriptId)],
      [2, () => storage.restoreScript(scriptId)],
      [1, () => storage.duplicateScript(scriptId, 'Duplicate')],
      [1, () => storage.createScript({ title: 'New' })],
      [2, () => device.kill()],
      [6, () => (device.remainingWriteCount = this.pick([0, 1, 2, 3, 4, 6]))],
      [2, () => (device.clockOffsetMs = (this.random() - 0.5) * YEAR_MS)],
      [5, () => this.deliverDelayedRequest()],
    ];
    const run = this.pick(
      actions.flatMap(([weight, action]) =>
        Array.from({ length: weight }, () => action),
      ),
    );
    await ignoreKill(device, run);
  }

  /** Most edits go to the shared script, so that the devices collide. */
  private pickScriptId({ storage }: HeadlessDevice): string {
    return this.random() < 0.75
      ? this.sharedScriptId
      : this.pick(storage.listScripts()).id;
  }

  private async insertMarker(device: HeadlessDevice): Promise<void> {
    const marker = `<${(this.markerCount += 1)}>`;
    const insert = `${marker} ${this.pick(WORDS)}${this.pick(SEPARATORS)}`;
    await device.edit(this.pickScriptId(device), text => {
      const wordStarts = [...text.matchAll(/\s/g)].map(gap => gap.index + 1);
      return { from: this.pick([0, ...wordStarts]), insert };
    });
    if (device.isAlive) {
      this.savedMarkers.push(marker);
    }
  }

  private deleteWord(device: HeadlessDevice): Promise<void> {
    const word = this.pick(WORDS) + this.pick(SEPARATORS);
    return device.edit(this.pickScriptId(device), text => {
      const from = text.indexOf(word, Math.floor(this.random() * text.length));
      return from < 0 ? { from: 0 } : { from, to: from + word.length };
    });
  }

  private resolveConflicts({ engine }: HeadlessDevice): void {
    for (const id of Object.keys(engine.store.getState().conflicts ?? {})) {
      engine.resolveConflict(id, this.pick(['mine', 'theirs'] as const));
    }
  }

  private async sendWithFaults(
    device: HeadlessDevice,
    request: Request,
  ): Promise<Response> {
    const fault = this.pick([
      ...['dropRequest', 'delayRequest', 'dropResponse', 'dropResponse'],
      ...['duplicateNow', 'duplicateLater', 'type', 'type', 'type', 'kill'],
      ...Array.from({ length: 12 }, () => 'none'),
    ]);
    if (fault === 'delayRequest' || fault === 'duplicateLater') {
      this.delayedRequests.push(request.clone());
    }
    if (fault === 'dropRequest' || fault === 'delayRequest') {
      throw new Error('The request was dropped');
    }
    const copies = fault === 'duplicateNow' ? [request.clone()] : [];
    const [response] = await Promise.all([request, ...copies].map(sendRequest));
    if (fault === 'type') {
      await ignoreKill(device, () => this.insertMarker(device));
    } else if (fault === 'kill') {
      device.kill();
    } else if (fault === 'dropResponse') {
      throw new Error('The response was dropped');
    }
    return response;
  }

  private async deliverDelayedRequest(): Promise<void> {
    const index = Math.floor(this.random() * this.delayedRequests.length);
    await Promise.all(this.delayedRequests.splice(index, 1).map(sendRequest));
  }

  /** Ends the faults, restores every script and syncs until nothing changes. */
  private async settle(): Promise<void> {
    for (const device of this.devices) {
      device.transport = sendRequest;
      device.remainingWriteCount = Infinity;
    }
    await this.relaunchKilledDevices();
    let quietRoundCount = 0;
    for (let round = 0; quietRoundCount < 2; round += 1) {
      if (round === MAX_SETTLE_ROUND_COUNT) {
        throw new Error(`No convergence after ${round} rounds`);
      }
      let isQuiet = this.delayedRequests.length === 0;
      await Promise.all(this.delayedRequests.splice(0).map(sendRequest));
      for (const device of this.devices) {
        for (const { id } of device.storage.listScripts()) {
          device.storage.restoreScript(id);
        }
        this.resolveConflicts(device);
        isQuiet &&= !device.engine.hasUnsyncedChanges();
        isQuiet = (await device.sync()) === 'synced' && isQuiet;
      }
      quietRoundCount = isQuiet ? quietRoundCount + 1 : 0;
    }
  }
}

async function ignoreKill(
  device: HeadlessDevice,
  run: () => unknown,
): Promise<void> {
  try {
    await run();
  } catch (error) {
    if (device.isAlive) {
      throw error;
    }
  }
}
