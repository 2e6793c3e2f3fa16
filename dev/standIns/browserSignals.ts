import type {
  AppState,
  Links,
  Network,
  Unsubscribe,
} from '../../src/platform/types';

function listen(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => target.removeEventListener(name, listener));
}

export const browserNetwork: Network = {
  isOnline: () => navigator.onLine,
  subscribe: listener =>
    listen(window, ['online', 'offline'], () => listener(navigator.onLine)),
};

export const browserAppState: AppState = {
  subscribe: listener =>
    listen(document, ['visibilitychange'], () =>
      listener(document.visibilityState === 'hidden' ? 'background' : 'active'),
    ),
};

/** Returns the deep link in the address's fragment and removes it, so that it is delivered once. */
function takeDeepLink(): string | null {
  const fragment = window.location.hash.slice(1);
  if (!fragment.startsWith('sceneway://')) {
    return null;
  }
  window.history.replaceState(null, '', window.location.pathname);
  return fragment;
}

/** A deep link is opened as `http://PREVIEW/#sceneway://…`. */
export const browserLinks: Links = {
  getInitialUrl: async () => takeDeepLink(),
  subscribe: listener =>
    listen(window, ['hashchange'], () => {
      const url = takeDeepLink();
      if (url) {
        listener(url);
      }
    }),
  openUrl: async url => console.info(`A phone would open ${url}`),
  openSettings: async () =>
    console.info('A phone would open the system settings'),
};
