import { io } from 'socket.io-client';
import type { ApiClient } from '../api/client';
import type { Unsubscribe } from '../storage/types';
import type { SyncEngine } from './SyncEngine';

/** Bounds the delay of a remote change whose socket event was lost. */
const POLL_INTERVAL_MS = 25_000;

/** Makes `engine` pull when the server announces a change, and periodically. */
export function watchServer(engine: SyncEngine, api: ApiClient): Unsubscribe {
  let isWatching = true;
  const socket = io(api.baseUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: POLL_INTERVAL_MS,
    auth: sendAuth => {
      api
        .authorize(async token => sendAuth({ token }))
        .catch(() => sendAuth({}));
    },
  });
  socket.on('connect', () => engine.requestPull());
  socket.on('changed', ({ version }: { version: number }) =>
    engine.notifyRemoteChange(version),
  );

  // The pull renews an expired token, which the socket would be refused for.
  async function pullAndConnect(): Promise<void> {
    engine.requestPull();
    await engine.waitUntilIdle();
    if (isWatching && !socket.active) {
      socket.connect();
    }
  }

  void pullAndConnect();
  const timer = setInterval(pullAndConnect, POLL_INTERVAL_MS);
  return () => {
    isWatching = false;
    clearInterval(timer);
    socket.disconnect();
  };
}
