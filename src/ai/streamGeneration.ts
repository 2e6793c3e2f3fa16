import { createParser } from 'eventsource-parser';
import type { ApiClient } from '../api/client';
import { ApiError, NetworkError } from '../api/errors';
import type { GenerationRequest, StreamEnd, StreamOptions } from './types';

/** The server sends a heartbeat twice a second, so a silence this long is a dead connection. */
const STALL_TIMEOUT_MS = 20_000;
/** The status given to an `error` event, which arrives inside a 200 response. */
const BAD_GATEWAY = 502;

function createRefusalError(xhr: XMLHttpRequest): ApiError {
  const isJson = xhr.getResponseHeader('Content-Type')?.includes('json');
  return new ApiError(
    xhr.status,
    isJson ? JSON.parse(xhr.responseText) : null,
    xhr.getResponseHeader('Retry-After'),
  );
}

/** React Native's `fetch` has no body stream; XMLHttpRequest reports a growing `responseText`. */
function sendRequest(
  url: string,
  accessToken: string,
  request: GenerationRequest,
  { signal, onText }: StreamOptions,
): Promise<StreamEnd> {
  const xhr = new XMLHttpRequest();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let readLength = 0;

  return new Promise<StreamEnd>((resolve, reject) => {
    const parser = createParser({
      onEvent({ event, data }) {
        if (event === 'text') {
          onText(JSON.parse(data));
        } else if (event === 'error') {
          reject(new ApiError(BAD_GATEWAY, JSON.parse(data)));
        } else if (event === 'done') {
          resolve(JSON.parse(data).isTruncated ? 'truncated' : 'complete');
        }
      },
    });

    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => reject(new NetworkError()),
        STALL_TIMEOUT_MS,
      );
    }

    function readNewEvents(): void {
      restartStallTimer();
      if (xhr.status === 200) {
        const newText = xhr.responseText.slice(readLength);
        readLength += newText.length;
        parser.feed(newText);
      }
    }

    if (signal.aborted) {
      resolve('stopped');
      return;
    }
    signal.addEventListener('abort', () => resolve('stopped'));
    xhr.open('POST', url);
    xhr.setRequestHeader('Authorization', `Bearer ${accessToken}`);
    xhr.setRequestHeader('Content-Type', 'application/json');
    xhr.onprogress = readNewEvents;
    xhr.onerror = () => reject(new NetworkError());
    xhr.onload = () => {
      readNewEvents();
      // After a `done` or `error` event the promise is settled, and this has no effect.
      reject(xhr.status === 200 ? new NetworkError() : createRefusalError(xhr));
    };
    xhr.send(JSON.stringify(request));
    restartStallTimer();
  }).finally(() => {
    xhr.abort();
    clearTimeout(stallTimer);
  });
}

/** Resolves when the text ends or `signal` aborts. Rejects with `ApiError` or `NetworkError`. */
export function streamGeneration(
  api: ApiClient,
  request: GenerationRequest,
  options: StreamOptions,
): Promise<StreamEnd> {
  const url = `${api.baseUrl}/ai/generate`;
  return api.authorize(accessToken =>
    sendRequest(url, accessToken, request, options),
  );
}
