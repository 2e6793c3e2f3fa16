import { unwrap, type ApiClient } from '../api/client';
import { ApiError, NetworkError, getErrorCode } from '../api/errors';
import type { Recorder } from '../platform/recorder';
import type { MemoApi, RemoteMemo, UploadOptions } from './types';

/** A slow connection can need many minutes, so only a lack of progress ends an upload. */
const STALL_TIMEOUT_MS = 60_000;
const ACCEPTED = 202;

/** `fetch` reports no upload progress; XMLHttpRequest does. */
function postForm(
  url: string,
  accessToken: string,
  form: FormData,
  { signal, onProgress }: UploadOptions,
): Promise<RemoteMemo> {
  const xhr = new XMLHttpRequest();
  const abort = (): void => xhr.abort();
  let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);

  return new Promise<RemoteMemo>((resolve, reject) => {
    if (signal.aborted) {
      reject(new NetworkError());
      return;
    }
    signal.addEventListener('abort', abort);
    xhr.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
      onProgress(total > 0 ? loaded / total : 0);
    };
    xhr.onerror =
      xhr.onabort =
      xhr.ontimeout =
        () => reject(new NetworkError());
    xhr.onload = () =>
      xhr.status === ACCEPTED && xhr.response
        ? resolve(xhr.response)
        : reject(new ApiError(xhr.status, xhr.response));
    xhr.open('POST', url);
    xhr.responseType = 'json';
    xhr.setRequestHeader('Authorization', `Bearer ${accessToken}`);
    xhr.send(form);
  }).finally(() => clearTimeout(stallTimer));
}

function ignoreMissingMemo(error: unknown): null {
  if (getErrorCode(error) !== 'memo_not_found') {
    throw error;
  }
  return null;
}

function getMemoParams(memoId: string) {
  return { params: { path: { memo_id: memoId } } };
}

export function createMemoApi(api: ApiClient, recorder: Recorder): MemoApi {
  const { http } = api;
  const uploadUrl = `${api.baseUrl.replace(/\/$/, '')}/memos`;

  return {
    async uploadMemo(memo, audioPath, options) {
      const form = new FormData();
      form.append('id', memo.id);
      form.append('scriptId', memo.scriptId);
      form.append('language', memo.language);
      form.append('createdAt', new Date(memo.createdAt).toISOString());
      form.append('retryCount', String(memo.retryCount));
      await recorder.appendAudio(form, 'audio', audioPath);
      return api.authorize(token => postForm(uploadUrl, token, form, options));
    },

    fetchMemo: memoId =>
      unwrap(http.GET('/memos/{memo_id}', getMemoParams(memoId))).catch(
        ignoreMissingMemo,
      ),

    async downloadAudio(memoId) {
      const buffer = await unwrap(
        http.GET('/memos/{memo_id}/audio', {
          ...getMemoParams(memoId),
          parseAs: 'arrayBuffer',
        }),
      );
      return new Uint8Array(buffer);
    },

    async deleteMemo(memoId) {
      await unwrap(
        http.DELETE('/memos/{memo_id}', getMemoParams(memoId)),
      ).catch(ignoreMissingMemo);
    },

    listLanguages: async () =>
      (await unwrap(http.GET('/memos/languages'))).languages,
  };
}
