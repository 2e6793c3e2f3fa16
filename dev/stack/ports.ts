import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export async function waitUntil(
  description: string,
  isDone: () => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(
        `Timed out after ${START_TIMEOUT_MS} ms waiting for ${description}.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export function waitForApi(apiUrl: string): Promise<void> {
  return waitUntil(`the API at ${apiUrl}`, () =>
    fetch(`${apiUrl}/health`).then(
      response => response.ok,
      () => false,
    ),
  );
}
